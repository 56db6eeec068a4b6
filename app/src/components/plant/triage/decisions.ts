import {
  type Actor,
  type Change,
  mayDo,
  mayMarkDuplicate,
  mayReassign,
  type OrderRow,
} from '@mmt/domain';
import {failureOf} from '@/data/failures';
import {useQueued, useSubmit} from '@/data/queueHooks';
import {counted, orderName} from '@/format/words';

const DECISIONS = ['assign', 'priority', 'duplicate', 'decline', 'close'] as const;
export type Decision = (typeof DECISIONS)[number];

const APPLIES: Record<Decision, (order: OrderRow, actor: Actor) => boolean> = {
  assign: mayReassign,
  priority: mayReassign,
  duplicate: mayMarkDuplicate,
  decline: (order, actor) => mayDo(order, actor, 'cancel'),
  close: (order, actor) => mayDo(order, actor, 'close'),
};

/** What can be decided for at least one of these orders. */
export const decisionsFor = (orders: readonly OrderRow[], actor: Actor): Decision[] =>
  DECISIONS.filter(
    decision =>
      orders.some(order => APPLIES[decision](order, actor)) &&
      (decision !== 'duplicate' || new Set(orders.map(order => order.assetId)).size === 1),
  );

/** "#12", or "3 orders". */
export const ordersName = (orders: readonly OrderRow[]): string =>
  orders[0] && orders.length === 1 ? orderName(orders[0]) : counted(orders.length, 'order');

export interface DecisionResult {
  /** What was done to them, such as "declined". */
  past: string;
  queued: OrderRow[];
  refused: {order: OrderRow; reason: string}[];
  /** What the queue held before, whose refusals are not this decision's. */
  earlierEntryIds: string[];
}

export interface DecisionSheetProps {
  /** As the manager saw them, so that nothing that happened since is undone unseen. */
  orders: readonly OrderRow[];
  /** Takes the place of `onClose` after a decision. */
  onDecided?(result: DecisionResult): void;
  onClose(): void;
}

type Decide = (
  orders: readonly OrderRow[],
  past: string,
  changeOf: (order: OrderRow) => Change,
) => Promise<DecisionResult>;

/** Queues one ordinary change for each order. It throws only if every one of them is refused. */
export function useDecide(): Decide {
  const submit = useSubmit();
  const earlierEntryIds = useQueued().map(entry => entry.id);
  return async (orders, past, changeOf) => {
    const outcomes = await Promise.allSettled(
      orders.map(async order => submit(order.id, changeOf(order))),
    );
    const result: DecisionResult = {past, queued: [], refused: [], earlierEntryIds};
    orders.forEach((order, place) => {
      const outcome = outcomes[place];
      if (outcome?.status === 'rejected') {
        const {reason, message} = failureOf(outcome.reason);
        result.refused.push({order, reason: reason ?? message});
      } else {
        result.queued.push(order);
      }
    });
    if (result.queued.length === 0) {
      throw new Error(
        result.refused.map(({order, reason}) => `${orderName(order)}: ${reason}`).join('\n'),
      );
    }
    return result;
  };
}
