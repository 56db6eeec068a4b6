import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {IconButton} from '@/components/ui/Buttons';
import {ChevronLeft, ChevronRight} from '@/components/ui/icons';
import {PhotoPager} from '@/device/PhotoPager';
import {colors} from '@/theme/tokens';
import {FullScreen} from './FullScreen';

interface PhotoViewerProps extends ComponentProps<typeof PhotoPager> {
  /** Undefined closes it. */
  onIndex(index?: number): void;
  /** A button for the photo in view. */
  action?: ReactNode;
}

export function PhotoViewer({action, ...pager}: PhotoViewerProps): ReactElement {
  const {count, index, onIndex} = pager;
  const arrow = (by: 1 | -1): ReactNode =>
    count > 1 && (
      <IconButton
        bare
        label={by > 0 ? 'Next photo' : 'Previous photo'}
        icon={by > 0 ? ChevronRight : ChevronLeft}
        color={colors.white}
        onPress={() => onIndex((index + by + count) % count)}
      />
    );
  return (
    <FullScreen
      title={`Photo ${index + 1} of ${count}`}
      onClose={() => onIndex(undefined)}
      controls={
        <>
          {arrow(-1)}
          {action}
          {arrow(1)}
        </>
      }
    >
      <PhotoPager {...pager} />
    </FullScreen>
  );
}
