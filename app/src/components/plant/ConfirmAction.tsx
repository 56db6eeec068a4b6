import {type ReactElement, useState} from 'react';
import {failureText} from '@/api/ApiClient';
import {Banner} from '@/components/ui/Banner';
import {ConfirmSheet} from '@/components/ui/Sheet';

interface AskThenCallProps {
  title: string;
  message: string;
  /** The red button. */
  label: string;
  /** The sheet closes once this is done, and shows why if it fails. */
  call(): Promise<unknown>;
  onClose(): void;
}

/** Asks before something destructive that needs the server. */
export function ConfirmAction({label, call, ...sheet}: AskThenCallProps): ReactElement {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  function confirm(): void {
    setBusy(true);
    setProblem(undefined);
    call().then(sheet.onClose, error => {
      setBusy(false);
      setProblem(failureText(error));
    });
  }
  return (
    <ConfirmSheet {...sheet} confirm={{label, look: 'danger', busy, onPress: confirm}}>
      {problem && <Banner tone="red" title={problem} />}
    </ConfirmSheet>
  );
}
