import type {ComponentProps, ReactElement} from 'react';
import {Button} from '@/components/ui/Buttons';
import {useAsyncAction} from '@/data/useAsyncAction';

interface AsyncButtonProps extends Omit<ComponentProps<typeof Button>, 'busy'> {
  /** The title of the toast that shows a failure. */
  failedTitle: string;
  onPress(): Promise<unknown>;
}

/** A button that is busy until its work is done. */
export function AsyncButton({failedTitle, onPress, ...button}: AsyncButtonProps): ReactElement {
  const {busy, run} = useAsyncAction();
  return <Button {...button} busy={busy} onPress={() => run(failedTitle, onPress)} />;
}
