import {updateAnalytics} from '@/features/analytics/tallies';
import {toOrder, wholeOrders} from '@/features/orders/orderEntries';
import {big, index, int, type Upgrade} from '@/migrations/ddl';

const ORDERS_A_PAGE = 200;

export const analytics: Upgrade = {
  // prettier-ignore
  statements: ({text, maybeText, owned}) => [
    'drop table "periodTallies"',
    'drop table "assetTallies"',
    owned('periodTallies', 'period, status, priority', {
      period: text, status: text, priority: text, count: int, resolved: int,
      resolutionMinutes: big, answered: int, answerSeconds: big,
    }),
    owned('assetTallies', 'period, assetId', {
      period: text, assetId: text, count: int, cents: big, stops: int, time: big, repair: big,
      hold: big, waiting: big,
    }),
    owned('costEntries', 'at, number', {at: text, number: int, cents: big}),
    owned('stops', 'end, assetId', {
      end: big, assetId: text, start: big, month: maybeText, repair: big, hold: big, waiting: big,
      spans: text,
    }),
    index('stops', 'asset', 'orgId, assetId, end, start, month'),
    'drop index "orders_preventive"',
    index('orders', 'preventive', 'orgId, dueAt, number, resolvedAt, status, assetId, planId', 'where "planId" is not null'),
  ],

  async fill(org) {
    for (let last: number | undefined = 0; last !== undefined;) {
      const rows = await wholeOrders(org.db)
        .where('orders.number', '>', last)
        .orderBy('orders.number')
        .limit(ORDERS_A_PAGE)
        .execute();
      await updateAnalytics(org, [], rows.map(toOrder));
      last = rows.at(-1)?.number;
    }
  },
};
