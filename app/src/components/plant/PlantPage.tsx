import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {FloatingButton} from '../ui/Buttons';
import {PageFrame, type PageFrameProps} from '../ui/PageFrame';
import {SyncStrip} from './SyncStrip';

export interface PlantPageProps extends Omit<PageFrameProps, 'floating' | 'onBack'> {
  /** What is done here needs the server, and the offline notice says so. */
  needsConnection?: boolean;
  /** The floating plus button. */
  add?: {label: string; onPress(): void};
}

/** Every signed-in screen: the frame, a back button if it was pushed, and the offline notice. */
export function PlantPage({needsConnection, add, ...frame}: PlantPageProps): ReactElement {
  const navigation = useNavigation();
  const pushed = navigation.getState()?.type === 'stack';
  return (
    <PageFrame
      onBack={pushed ? navigation.goBack : undefined}
      strip={<SyncStrip needsConnection={needsConnection} />}
      floating={add && <FloatingButton {...add} />}
      {...frame}
    />
  );
}
