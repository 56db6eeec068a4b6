import {type ReactElement, useState} from 'react';
import {failureText} from '@/data/failures';
import {Banner} from '@/components/ui/Banner';
import {ConfirmSheet} from '@/components/ui/Sheet';
import {useOutcome} from './useOutcome';

interface ConfirmActionProps {
  title: string;
  message: string;
  /** The red button. */
  label: string;
  /** The sheet closes once this is done, and shows why if it fails. */
  call(): Promise<unknown>;
  /** Navigates afterwards, unless the sheet was closed meanwhile. */
  onDone?(): void;
  onClose(): void;
}

/** Asks before something destructive that needs the server. */
export function ConfirmAction({label, call, onDone, ...sheet}: ConfirmActionProps): ReactElement {
  const outcome = useOutcome();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  function finish(): void {
    sheet.onClose();
    onDone?.();
  }
  function confirm(): void {
    setBusy(true);
    setProblem(undefined);
    call().then(
      () => outcome.whenInFront(finish),
      error => {
        outcome.tellIfAway(`${label} did not go through`, error);
        setBusy(false);
        setProblem(failureText(error));
      },
    );
  }
  return (
    <ConfirmSheet {...sheet} confirm={{label, look: 'danger', busy, onPress: confirm}}>
      {problem && <Banner tone="red" title={problem} />}
    </ConfirmSheet>
  );
}
