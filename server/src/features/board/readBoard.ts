import {ACTIVE_STATUSES, type Board, type BoardEntry, type OrderRow, progressOf} from '@mmt/domain';
import type {OrgContext} from '@/db/orgContext';
import {usersById} from '@/db/users';
import {storedOrders, toOrderRow} from '@/features/orders/orderRows';

/** Of a machine's orders the board shows a call, or else the one that has got furthest. */
const weightOf = ({calledAt, status}: OrderRow): number =>
  calledAt ? 0 : 1 + ['in_progress', 'on_hold', 'assigned', 'open'].indexOf(status);

export async function readBoard(org: OrgContext, now: string): Promise<Board> {
  const rows = await storedOrders(org.db)
    .select('assets.downSince')
    .where('orders.status', 'in', ACTIVE_STATUSES)
    .where(eb => eb('orders.machineDown', '=', 1).or('orders.calledAt', 'is not', null))
    .execute();
  const orders = rows
    .map(row => ({...toOrderRow(row), downSince: row.downSince}))
    .sort((one, other) => weightOf(one) - weightOf(other) || one.number - other.number);
  const users = await usersById(
    org,
    orders.flatMap(order => order.assigneeIds),
  );

  const byMachine = new Map<string, BoardEntry>();
  for (const order of orders) {
    const {number, title, asset, priority, calledAt, handedOver, downSince} = order;
    if (!byMachine.has(order.assetId)) {
      byMachine.set(order.assetId, {
        number,
        title,
        asset,
        priority,
        calledAt,
        handedOver,
        machineDown: downSince !== null,
        since: downSince ?? calledAt ?? order.createdAt,
        stage: progressOf(order).stage,
        names: order.assigneeIds.flatMap(id => users.get(id)?.name ?? []),
      });
    }
  }
  const items = [...byMachine.values()].sort(
    (one, other) =>
      Number(!one.calledAt) - Number(!other.calledAt) || one.since.localeCompare(other.since),
  );
  const {name} = await org.db.selectFrom('organizations').select('name').executeTakeFirstOrThrow();
  return {organization: {name, timeZone: org.timeZone, phone: org.settings.phone}, now, items};
}
