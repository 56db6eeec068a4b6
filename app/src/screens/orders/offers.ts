import {
  type Action,
  actionsFor,
  type Actor,
  isCall,
  LIFECYCLE,
  mayAnswer,
  mayDo,
  mayReassign,
  type Order,
  type ShiftAction,
  stands,
  wasReported,
} from '@mmt/domain';

export type Offer = Action | ShiftAction | 'reassign' | 'answer';

export interface Offers {
  /** This person's next step. */
  next?: Offer;
  /** The buttons at the foot, which end with `next`. */
  pinned: Offer[];
  /** Those that are rarely wanted, at the end of the page. */
  rest: Offer[];
}

const MOST_PINNED = 3;

export function offerLabel(offer: Offer): string {
  switch (offer) {
    case 'reassign':
      return 'Reassign';
    case 'answer':
      return 'On my way';
    case 'take':
      return 'Take this job';
    case 'cancel':
      return 'Cancel order';
    default:
      return LIFECYCLE[offer].label;
  }
}

/** Chooses among what the rules allow this person, and puts it in order. */
export function offersFor(order: Order, me: Actor): Offers {
  const own = stands(order, me, 'assignee');
  const overseeing = me.role === 'manager' && !own;
  const handover = order.activity.filter(({detail}) => detail.kind === 'handedOver').at(-1);
  const leaving = order.handedOver && handover?.byUserId === me.id;
  const takes = mayDo(order, me, 'take') && !(own && order.handedOver);
  const answers =
    mayAnswer(order, me) && !takes && !leaving && (wasReported(order) || isCall(order));
  const actions = actionsFor(order, me);

  const first: (Offer | false | undefined)[] = [
    takes && !overseeing && 'take',
    answers && isCall(order) && 'answer',
    actions.find(action => LIFECYCLE[action].forward),
  ];
  const next = first.find(Boolean) || undefined;
  const candidates: (Offer | false)[] = [
    actions.includes('cancel') && 'cancel',
    order.status !== 'open' && mayReassign(order, me) && 'reassign',
    takes && 'take',
    mayDo(order, me, 'handover') && !order.handedOver && 'handover',
    answers && 'answer',
    ...actions,
  ];
  const all = [...new Set(candidates)]
    .filter(offer => offer !== false)
    .sort((a, b) => Number(a === next) - Number(b === next));

  const crowded = overseeing || all.length > MOST_PINNED;
  // Pinned, a requester's Cancel would lie under the finger that has just pressed Submit.
  const rest = all.filter(offer =>
    offer === 'cancel'
      ? me.role !== 'manager'
      : crowded && offer !== next && (offer === 'take' || offer === 'handover'),
  );
  return {next, rest, pinned: all.filter(offer => !rest.includes(offer))};
}
