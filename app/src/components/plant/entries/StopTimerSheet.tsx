import {type Change, type LogInput, timerMinutes} from '@mmt/domain';
import type {ReactElement} from 'react';
import {type RunningTimer, useTimedSpan, useTimer} from '@/data/timerHooks';
import {useAsyncAction} from '@/data/useAsyncAction';
import {useSubmitSpent} from '@/data/queueHooks';
import {newId} from '@/device/ids';
import {whenText} from '@/format/dates';
import {showToast} from '@/components/ui/toasts';
import {TwoStepButton} from '@/components/ui/TwoStepButton';
import {Caption} from '@/components/ui/AppText';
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
  const submitSpent = useSubmitSpent();
  const {timer: running, clear} = useTimer();
  const {run} = useAsyncAction();
  const {since, now} = useTimedSpan(timer);
  const minutes = timerMinutes(since, now);

  async function save(logs: LogInput[]): Promise<void> {
    if (running?.startedAt !== timer.startedAt) {
      showToast({tone: 'info', title: 'This timer was already stopped in another tab'});
      return;
    }
    const changes = logs.map((log): Change => ({type: 'addLog', body: {...log, id: newId()}}));
    await submitSpent(timer, ...changes);
    await clear();
  }

  return (
    <LogSheet
      title="Save your timer"
      initial={{minutes}}
      onSave={log => save([log])}
      onSplit={logs => run('The time was not saved', () => save(logs).then(onStopped))}
      onDone={onStopped}
      onClose={onClose}
      dismiss={onKeepRunning && {label: 'Keep running', onPress: onKeepRunning}}
    >
      <Caption>
        {timer.subject}, timed since {whenText(since, now)}.
      </Caption>
      <TwoStepButton
        label="Discard this timer"
        sureLabel="Yes, discard the time"
        onSure={() => run('The timer is still running', () => clear().then(onStopped))}
      />
    </LogSheet>
  );
}
