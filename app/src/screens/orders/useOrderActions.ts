import {type Action, actionsFor, LIFECYCLE, mayReassign} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {statusChange} from '@/data/statusChange';
import {useTimer} from '@/data/timerHooks';
import {useAsyncAction} from '@/data/useAsyncAction';
import {useMe, useUserSession} from '@/data/sessionHooks';
import type {RunningTimer} from '@/redux/draftsSlice';
import type {ShownOrder} from '@/sync/replay';

export type Offer = Action | 'reassign';

export interface OrderActions {
  offered: Offer[];
  /** The action whose sheet is open, and the timer that is offered for saving before it. */
  asking?: {action: Offer; timer?: RunningTimer};
  /** A press on a button: asks whatever the action needs first. */
  begin(action: Offer): void;
  /** Goes on with an action once its timer is dealt with. */
  proceed(action: Offer): void;
  /** Queues the change. It rejects with the rule's refusal. */
  perform(action: Action, note?: string): Promise<void>;
  /** The same, with a refusal shown as a toast. */
  attempt(action: Action): void;
  dismiss(): void;
}

export function useOrderActions(order: ShownOrder): OrderActions {
  const navigation = useNavigation();
  const {queue} = useUserSession();
  const me = useMe();
  const {timer} = useTimer();
  const {run} = useAsyncAction();
  const [asking, setAsking] = useState<OrderActions['asking']>();
  const dismiss = (): void => setAsking(undefined);

  async function perform(action: Action, note?: string): Promise<void> {
    await queue.submit(order.id, statusChange(order, action, {note}));
    dismiss();
  }

  const attempt = (action: Action): void =>
    void run(`${LIFECYCLE[action].label} did not go through`, () =>
      perform(action).finally(dismiss),
    );

  function proceed(action: Offer): void {
    dismiss();
    if (action === 'assign' || action === 'reassign') {
      navigation.navigate('Assign', {id: order.id});
    } else if (action === 'resolve') {
      navigation.navigate('Resolve', {id: order.id});
    } else if (action === 'resume' || (action === 'start' && order.assetVerifiedById === me.id)) {
      attempt(action);
    } else {
      setAsking({action});
    }
  }

  function begin(action: Offer): void {
    const endsWork = action === 'hold' || action === 'resolve';
    return endsWork && timer?.orderId === order.id ? setAsking({action, timer}) : proceed(action);
  }

  const reassign: Offer[] = order.status !== 'open' && mayReassign(order, me) ? ['reassign'] : [];
  return {
    offered: [...reassign, ...actionsFor(order, me)],
    asking,
    begin,
    proceed,
    perform,
    attempt,
    dismiss,
  };
}
