import {type Action, type Change, LIFECYCLE, type OrderRow, type StatusInput} from '@mmt/domain';

/**
 * A status change names its action and the reopens, hold and assignees that its author knew of, so
 * that one which arrives late is never taken for another.
 */
export const statusChange = (
  order: Pick<OrderRow, 'reopens' | 'holdId' | 'assigneeIds'>,
  action: Action,
  more: Partial<StatusInput> = {},
): Change => ({
  type: 'status',
  body: {
    ...more,
    to: LIFECYCLE[action].to,
    action,
    reopens: order.reopens,
    holdId: order.holdId ?? undefined,
    crew: order.assigneeIds,
  },
});
