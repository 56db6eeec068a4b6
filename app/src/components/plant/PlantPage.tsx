import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button, FloatingButton} from '@/components/ui/Buttons';
import {useWide} from '@/components/ui/Flex';
import {Plus} from '@/components/ui/icons';
import {PageFrame, type PageFrameProps} from '@/components/ui/PageFrame';
import {SyncStrip} from './SyncStrip';

export interface PlantPageProps extends Omit<PageFrameProps, 'floating' | 'onBack'> {
  /** What is done here needs the server, and the offline notice says so. */
  needsConnection?: boolean;
  /** The floating plus button. */
  add?: {label: string; onPress(): void};
  /** On a wide screen `add` is a button with words, beside the title. */
  addInHeader?: boolean;
}

/** Every signed-in screen: the frame, a back button if it was pushed, and the offline notice. */
export function PlantPage({
  needsConnection,
  add,
  addInHeader,
  actions,
  ...frame
}: PlantPageProps): ReactElement {
  const navigation = useNavigation();
  const pushed = navigation.getState()?.type === 'stack';
  const headed = useWide() && addInHeader && add;
  return (
    <PageFrame
      onBack={pushed ? navigation.goBack : undefined}
      strip={<SyncStrip needsConnection={needsConnection} />}
      floating={add && !headed && <FloatingButton {...add} />}
      actions={
        headed ? (
          <>
            {actions}
            <Button icon={Plus} {...add} />
          </>
        ) : (
          actions
        )
      }
      {...frame}
    />
  );
}
