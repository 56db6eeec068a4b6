import {stands} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {StopTimerSheet} from '@/components/plant/entries/StopTimerSheet';
import {Stopwatch} from '@/components/plant/Stopwatch';
import {Button} from '@/components/ui/Buttons';
import {Row} from '@/components/ui/Flex';
import {Play, Square} from '@/components/ui/icons';
import {type RunningTimer, useTimer} from '@/data/timerHooks';
import {useAsyncAction} from '@/data/useAsyncAction';
import {useMe} from '@/data/sessionHooks';
import type {ShownOrder} from '@/data/orderHooks';

/** A person has one timer, so starting it here first asks to save one that runs elsewhere. */
export function TimerControl({order}: {order: ShownOrder}): ReactElement {
  const {timer, start} = useTimer();
  const {run, busy} = useAsyncAction();
  const working = stands(order, useMe(), 'assignee') && order.status === 'in_progress';
  // It shows as running only once it is on disk.
  const here = timer?.orderId === order.id && !busy;
  const [stopping, setStopping] = useState<RunningTimer>();
  const close = (): void => setStopping(undefined);
  const begin = (): Promise<void> => run('The timer did not start', () => start(order));
  return (
    <>
      {(here || working) && (
        <Row wrap spread>
          {here && <Stopwatch timer={timer} />}
          <Button
            look="tinted"
            grow={!here}
            busy={busy}
            label={here ? 'Stop timer' : 'Start timer'}
            icon={here ? Square : Play}
            onPress={() => (timer ? setStopping(timer) : begin())}
          />
        </Row>
      )}
      {stopping && (
        <StopTimerSheet
          timer={stopping}
          onClose={close}
          onKeepRunning={close}
          onStopped={() => {
            close();
            if (stopping.orderId !== order.id) {
              void begin();
            }
          }}
        />
      )}
    </>
  );
}
