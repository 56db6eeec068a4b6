import type {Activity, OrderRow, Progress} from './schemas';

export function progressOf({
  status,
  statusAt,
  seenAt,
  answeredAt,
}: Pick<OrderRow, 'status' | 'statusAt' | 'seenAt' | 'answeredAt'>): Progress {
  if (status === 'assigned' && answeredAt) {
    return {stage: 'answered', since: answeredAt};
  }
  return status === 'open' && seenAt
    ? {stage: 'seen', since: seenAt}
    : {stage: status, since: statusAt};
}

/** A name that the order itself carries. Guests are on no list of users, and get none. */
export const nameOnOrder = (order: OrderRow, userId: string): string | null =>
  (userId === order.requesterId ? order.reporterName : null) ??
  (userId === order.answeredById ? order.answeredByName : null) ??
  (userId === order.seenById ? order.seenByName : null);

/** A plan raises and assigns its order in one instant, under the id of the plan's author. */
export const isByPlan = (
  order: Pick<OrderRow, 'source' | 'createdAt'>,
  entry: Pick<Activity, 'receivedAt' | 'step'>,
): boolean =>
  order.source === 'preventive' && entry.step <= 2 && entry.receivedAt === order.createdAt;
