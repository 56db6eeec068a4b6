import {type Change, missingFor} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useCommentDraft} from '@/data/draftHooks';
import type {ShownOrder} from '@/data/orderHooks';
import {useSubmit} from '@/data/queueHooks';
import {useMe} from '@/data/sessionHooks';
import {statusChange} from '@/data/statusChange';
import {type RunningTimer, useTimer} from '@/data/timerHooks';
import {useAsyncAction} from '@/data/useAsyncAction';
import {type Offer, offerLabel, type Offers, offersFor} from './offers';

/** An offer that is one change, and no screen of its own. */
type DirectAction = Exclude<Offer, 'assign' | 'reassign' | 'resolve'>;

interface Asking {
  action: Offer;
  /** The order as it was when the button was pressed. */
  seen: ShownOrder;
  /** A timer that is offered for saving first. */
  timer?: RunningTimer;
  /** A comment is half typed, and could not be sent afterwards. */
  comment?: boolean;
}

export interface OrderActions extends Offers {
  /** Given while an action's sheet is open. */
  asking?: Asking;
  /** Why Start must wait for a scan, if it must. */
  scanNeeded?: string;
  /** A press on a button: asks whatever the action needs first. */
  begin(action: Offer): void;
  /** Goes on with an action once its timer or comment is dealt with. */
  proceed(action: Offer): void;
  /** Queues the change. It rejects with the rule's refusal. */
  perform(action: DirectAction, note?: string): Promise<void>;
  /** The same, and then closes the sheet. A refusal is shown as a toast. */
  attempt(action: DirectAction): void;
  dismiss(): void;
}

function changeFor(order: ShownOrder, action: DirectAction, note?: string): Change {
  switch (action) {
    case 'take':
    case 'answer':
      return {type: action, body: {}};
    case 'handover':
      return {type: action, body: {note}};
    default:
      return statusChange(order, action, {note});
  }
}

export function useOrderActions(order: ShownOrder): OrderActions {
  const navigation = useNavigation();
  const submit = useSubmit();
  const me = useMe();
  const {timer} = useTimer();
  const commentDraft = useCommentDraft(order.id);
  const {run} = useAsyncAction();
  const [asking, setAsking] = useState<Asking>();
  const dismiss = (): void => setAsking(undefined);
  const scanNeeded = missingFor('start', order, {}, me.settings).verification;

  const perform = (action: DirectAction, note?: string): Promise<void> =>
    submit(order.id, changeFor(asking?.seen ?? order, action, note));

  const attempt = (action: DirectAction): void =>
    void run(`“${offerLabel(action)}” did not go through`, () => perform(action).finally(dismiss));

  function proceed(action: Offer): void {
    dismiss();
    const verified = order.assetVerifiedById === me.id && !scanNeeded;
    if (action === 'assign' || action === 'reassign') {
      navigation.navigate('Assign', {id: order.id});
    } else if (action === 'resolve') {
      navigation.navigate('Resolve', {id: order.id});
    } else if (['resume', 'take', 'answer'].includes(action) || (action === 'start' && verified)) {
      attempt(action);
    } else {
      setAsking({action, seen: order});
    }
  }

  function begin(action: Offer): void {
    if (['hold', 'handover', 'resolve'].includes(action) && timer?.orderId === order.id) {
      setAsking({action, seen: order, timer});
    } else if (['close', 'cancel'].includes(action) && commentDraft.read()) {
      setAsking({action, seen: order, comment: true});
    } else {
      proceed(action);
    }
  }

  return {...offersFor(order, me), asking, scanNeeded, begin, proceed, perform, attempt, dismiss};
}
