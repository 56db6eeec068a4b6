import {useRef, useState} from 'react';
import {failureText} from '@/api/ApiClient';
import {showToast} from '@/components/ui/toasts';

export interface AsyncAction {
  busy: boolean;
  /** Runs work behind a button, once at a time. A failure is toasted under `failedTitle`. */
  run(failedTitle: string, work: () => Promise<unknown>): Promise<void>;
}

export function useAsyncAction(): AsyncAction {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  async function run(failedTitle: string, work: () => Promise<unknown>): Promise<void> {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    try {
      await work();
    } catch (error) {
      showToast({tone: 'error', title: failedTitle, message: failureText(error)});
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return {busy, run};
}
