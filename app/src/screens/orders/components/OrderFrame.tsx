import type {ReactElement} from 'react';
import {PlantPage} from '@/components/plant/PlantPage';
import {PageFrame, type PageFrameProps} from '@/components/ui/PageFrame';

type OrderFrameProps = Pick<
  PageFrameProps,
  'title' | 'actions' | 'footer' | 'onRefresh' | 'children'
> & {onClose?(): void};

/** A screen of its own or, with `onClose`, a pane beside a list. */
export function OrderFrame({onClose, ...frame}: OrderFrameProps): ReactElement {
  return onClose ? <PageFrame pane onBack={onClose} {...frame} /> : <PlantPage {...frame} />;
}
