import {
  logCost,
  type OrderQuery,
  orderQuery,
  type OrderRow,
  STATUS_NAMES,
  usageCost,
} from '@mmt/domain';
import type {Row} from '@/db/tables';
import {usersById} from '@/db/users';
import {groupBy} from '@/features/imports/importers/importer';
import {listOrders, spanOf} from '@/features/orderLists/listOrders';
import {
  capitalized,
  type ExportColumn,
  type PageReader,
  exporter,
  MACHINE_COLUMNS,
  yesOrNo,
} from './exporter';

export const orderExport = exporter({
  query: orderQuery,
  async page(org, query, {actor, now}) {
    const {items, nextCursor} = await listOrders(org, actor, {...query, full: false}, now);
    const users = await usersById(
      org,
      items.flatMap(order => [order.requesterId, ...order.assigneeIds]),
    );
    const nameOf = (id: string): string | undefined => users.get(id)?.name;
    return {nextCursor, items: items.map(order => Object.assign(order, {nameOf}))};
  },
  columns: [
    {heading: 'Number', cell: order => order.number},
    ...MACHINE_COLUMNS,
    {heading: 'Title', cell: order => order.title},
    {heading: 'Description', cell: order => order.description},
    {heading: 'Created', cell: order => order.createdAt, time: true},
    {heading: 'Resolved', cell: order => order.resolvedAt, time: true},
    {heading: 'Resolution note', cell: order => order.resolutionNote},
    {heading: 'Cost', cell: order => order.totals.total},
    {heading: 'Machine down', cell: order => yesOrNo(order.machineDown)},
    {heading: 'Reference', cell: order => order.reference},
    {heading: 'Status', cell: order => STATUS_NAMES[order.status]},
    {heading: 'Priority', cell: order => capitalized(order.priority)},
    {heading: 'Category', cell: order => capitalized(order.category)},
    {heading: 'Source', cell: order => (order.imported ? 'Imported' : capitalized(order.source))},
    {heading: 'Raised by', cell: order => order.reporterName ?? order.nameOf(order.requesterId)},
    {heading: 'Assignees', cell: order => order.assigneeIds.map(order.nameOf).join(', ')},
    {heading: 'Due', cell: order => order.dueAt, time: true},
    {heading: 'Started', cell: order => order.startedAt, time: true},
    {heading: 'Minutes worked', cell: order => order.totals.minutes},
    {heading: 'Labour cost', cell: order => order.totals.labour},
    {heading: 'Parts cost', cell: order => order.totals.parts},
  ],
});

type OfOrder = Pick<OrderRow, 'number' | 'title' | 'asset'>;

interface Entry {
  at: string;
  userId: string;
}

/** The entries of the orders that a filter lists. Its `from` and `to` are about the entries' own days. */
const entryPage =
  <Table extends 'workLogs' | 'partUsages'>(
    table: Table,
    entryOf: (row: Row<Table>) => Entry,
  ): PageReader<OrderQuery, Row<Table> & OfOrder & {userName?: string}> =>
  async (org, {from, to, ...query}, {actor, now}) => {
    const {items, nextCursor} = await listOrders(org, actor, {...query, to, full: false}, now);
    const rows = (await org.db
      .selectFrom(table as 'workLogs')
      .selectAll()
      .where('number', 'in', [0, ...items.map(order => order.number)])
      .orderBy('number')
      .orderBy('position')
      .execute()) as (Row<'workLogs'> & Row<Table>)[];
    const span = spanOf(org, from, to);
    const inRange = rows.filter(
      row => !span || (entryOf(row).at >= span.start && entryOf(row).at < span.end),
    );
    const users = await usersById(
      org,
      inRange.map(row => entryOf(row).userId),
    );
    const ofOrder = groupBy(inRange, row => String(row.number));
    return {
      nextCursor,
      items: items.flatMap(({number, title, asset}) =>
        ofOrder(String(number)).map(row =>
          Object.assign(row, {title, asset, userName: users.get(entryOf(row).userId)?.name}),
        ),
      ),
    };
  };

const OF_ORDER: ExportColumn<OfOrder>[] = [
  {heading: 'Number', cell: order => order.number},
  {heading: 'Title', cell: order => order.title},
  ...MACHINE_COLUMNS,
];

const logPage = entryPage('workLogs', log => ({at: log.loggedAt, userId: log.technicianId}));
const usagePage = entryPage('partUsages', used => ({at: used.addedAt, userId: used.addedById}));

export const logExport = exporter({
  query: orderQuery,
  page: logPage,
  columns: [
    ...OF_ORDER,
    {heading: 'Logged', cell: log => log.loggedAt, time: true},
    {heading: 'Technician', cell: log => log.userName},
    {heading: 'Minutes', cell: log => log.minutes},
    {heading: 'Hourly rate', cell: log => log.rateSnapshot},
    {heading: 'Cost', cell: log => logCost(log)},
    {heading: 'Note', cell: log => log.note},
  ],
});

export const usageExport = exporter({
  query: orderQuery,
  page: usagePage,
  columns: [
    ...OF_ORDER,
    {heading: 'Added', cell: used => used.addedAt, time: true},
    {heading: 'Added by', cell: used => used.userName},
    {heading: 'Part', cell: used => used.nameSnapshot},
    {heading: 'Quantity', cell: used => used.quantity},
    {heading: 'Unit', cell: used => used.unitSnapshot},
    {heading: 'Unit cost', cell: used => used.unitCostSnapshot},
    {heading: 'Cost', cell: used => usageCost(used)},
  ],
});
