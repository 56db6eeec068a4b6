import {type Change, type LogInput, Refusal, timerMinutes} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {failureText} from '../../../api/Http';
import {useTimer} from '../../../data/timerHooks';
import {useAttempt} from '../../../data/useAttempt';
import {useWorkspace} from '../../../data/workspaceHooks';
import {newId} from '../../../device/ids';
import {whenText} from '../../../format/dates';
import type {RunningTimer} from '../../../redux/draftsSlice';
import {Button} from '../../ui/Buttons';
import {showToast} from '../../ui/toasts';
import {Txt} from '../../ui/Txt';
import {LogSheet} from './LogSheet';

interface StopTimerSheetProps {
  timer: RunningTimer;
  /** The timer was saved or discarded. */
  onStopped(): void;
  /** The person goes on with the timer running. */
  onKeepRunning(): void;
  onClose(): void;
}

export function StopTimerSheet({
  timer,
  onStopped,
  onKeepRunning,
  onClose,
}: StopTimerSheetProps): ReactElement {
  const {queue} = useWorkspace();
  const {clear} = useTimer();
  const {run} = useAttempt();
  const [minutes] = useState(() => timerMinutes(timer.startedAt, new Date().toISOString()));

  async function stop(): Promise<void> {
    await clear();
    onStopped();
  }

  async function save(logs: LogInput[]): Promise<void> {
    const changes = logs.map((log): Change => ({type: 'addLog', body: {...log, id: newId()}}));
    try {
      await queue.submit(timer.orderId, ...changes);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      // The order moved on while the timer ran. The time was still worked, so it is kept.
      for (const change of changes) {
        await queue.setAside(timer, change, failureText(error));
      }
      showToast({
        tone: 'error',
        title: 'Kept under “Not sent”',
        message: `${failureText(error)} You can send the time to a manager from there.`,
      });
    }
    await stop();
  }

  return (
    <LogSheet
      title="Save your timer"
      initial={{minutes}}
      onSave={log => save([log])}
      onSplit={logs => run('The time was not saved', () => save(logs))}
      onClose={onClose}
      dismiss={{label: 'Keep running', onPress: onKeepRunning}}
    >
      <Txt kind="meta" quiet>
        {timer.subject}, timed since {whenText(timer.startedAt)}.
      </Txt>
      <Button
        look="link"
        label="Discard this timer"
        onPress={() => run('The timer is still running', stop)}
      />
    </LogSheet>
  );
}
