import {refillSearch} from '@/features/orderLists/refillSearch';
import {addColumns, index, int, type Upgrade} from '@/migrations/ddl';

/** The indexes that lists walk also hold these, so that filtering by them reads no order. */
const FACETS = 'source, category, assetId';

/** What an asset's state is made from, beside its orders' statuses. */
const ASSET_STATE = 'source, machineDown, statusAt, seenAt, answeredAt';

export const orderLists: Upgrade = {
  statements: ({text, owned}) => [
    ...['status', 'due', 'urgency', 'asset'].map(name => `drop index "orders_${name}"`),
    index('orders', 'status', `orgId, status, number, priority, createdAt, dueKey, ${FACETS}`),
    index('orders', 'due', `orgId, status, dueKey, number, urgencyKey, priority, ${FACETS}`),
    index('orders', 'urgency', `orgId, status, urgencyKey, number, dueKey, ${FACETS}`),
    index(
      'orders',
      'asset',
      `orgId, assetId, status, number, dueKey, urgencyKey, category, ${ASSET_STATE}`,
    ),
    index('orders', 'kind', 'orgId, source, category, number'),
    index('orders', 'handedOver', 'orgId, status, handedOver, number', 'where "handedOver" = 1'),
    ...addColumns('orderPeople', {
      source: `${text} default ''`,
      category: `${text} default ''`,
      assetId: `${text} default ''`,
    }),
    `update "orderPeople" set (source, category, "assetId") = (select source, category, "assetId"
       from orders where orders."orgId" = "orderPeople"."orgId" and orders.number = "orderPeople".number)`,
    owned('dueDays', 'day', {day: text, first: int, last: int}),
    `insert into "dueDays" ("orgId", day, first, last)
       select "orgId", substr("dueAt", 1, 10), min(number), max(number) from orders
       where "dueAt" is not null group by "orgId", substr("dueAt", 1, 10)`,
    'delete from "orderSearch"',
  ],
  fill: refillSearch,
};
