import {type Change, type LogInput, timerMinutes} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {useTimer} from '@/data/timerHooks';
import {useAsyncAction} from '@/data/useAsyncAction';
import {useUserSession} from '@/data/sessionHooks';
import {newId} from '@/device/ids';
import {whenText} from '@/format/dates';
import type {RunningTimer} from '@/redux/draftsSlice';
import {showToast} from '@/components/ui/toasts';
import {TwoStepButton} from '@/components/ui/TwoStepButton';
import {AppText} from '@/components/ui/AppText';
import {LogSheet} from './LogSheet';

interface StopTimerSheetProps {
  timer: RunningTimer;
  /** The timer was saved or discarded. */
  onStopped(): void;
  /** The person goes on with the timer running. */
  onKeepRunning?(): void;
  onClose(): void;
}

export function StopTimerSheet({
  timer,
  onStopped,
  onKeepRunning,
  onClose,
}: StopTimerSheetProps): ReactElement {
  const {queue} = useUserSession();
  const {timer: running, clear} = useTimer();
  const {run} = useAsyncAction();
  const [minutes] = useState(() => timerMinutes(timer.startedAt, new Date().toISOString()));

  async function stop(): Promise<void> {
    await clear();
    onStopped();
  }

  async function save(logs: LogInput[]): Promise<void> {
    if (running?.startedAt !== timer.startedAt) {
      showToast({tone: 'info', title: 'This timer was already stopped in another tab'});
      return onStopped();
    }
    const changes = logs.map((log): Change => ({type: 'addLog', body: {...log, id: newId()}}));
    await queue.submitSpent(timer, ...changes);
    await stop();
  }

  return (
    <LogSheet
      title="Save your timer"
      initial={{minutes}}
      onSave={log => save([log])}
      onSplit={logs => run('The time was not saved', () => save(logs))}
      onClose={onClose}
      dismiss={onKeepRunning && {label: 'Keep running', onPress: onKeepRunning}}
    >
      <AppText kind="meta" quiet>
        {timer.subject}, timed since {whenText(timer.startedAt)}.
      </AppText>
      <TwoStepButton
        label="Discard this timer"
        sureLabel="Yes, discard the time"
        onSure={() => run('The timer is still running', stop)}
      />
    </LogSheet>
  );
}
