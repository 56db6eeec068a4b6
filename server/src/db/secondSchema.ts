import type {Engine} from './engine';

const ACTIVE = `status in ('open', 'assigned', 'in_progress', 'on_hold')`;

const FOR_SQLITE = [
  'create virtual table "orderWords" using fts5vocab("orderSearch", instance)',
  // Left to guess, SQLite takes an organization to have ten orders, and reads them all to check a
  // foreign key whenever an asset is deleted. Analyzing the schema's own table makes the table of
  // statistics, and then has it read.
  'analyze sqlite_schema',
  `delete from sqlite_stat1 where tbl = 'orders'`,
  `insert into sqlite_stat1 values ('orders', 'orders', '1000000 1000 1')`,
  'analyze sqlite_schema',
];

/** Indexes and counts that keep lists and Home as quick with a million orders as with few. */
export function secondSchema({kind, ddl}: Engine): string[] {
  const text = `${ddl.text} not null`;
  return [
    'create index orders_priority on orders ("orgId", status, priority, number, "createdAt")',
    'drop index orders_due',
    `create index orders_due on orders ("orgId", status, "dueKey", number, "urgencyKey", priority)`,
    'drop index orders_asset',
    `create index orders_asset on orders
       ("orgId", "assetId", status, number, "machineDown", "dueKey", "urgencyKey")`,
    ...(kind === 'sqlite' ? FOR_SQLITE : []),

    `create table "homeCounts" ("orgId" ${text} references organizations on delete cascade,
       kind ${text}, key ${text}, count integer not null, primary key ("orgId", kind, key))
       ${ddl.tableOptions}`,
    `insert into "homeCounts" select "orgId", 'status', status, count from "orderCounts"`,
    `insert into "homeCounts" select "orgId", 'assignee', "userId", count from workloads`,
    `insert into "homeCounts" select "orgId", 'due', substr("dueAt", 1, 10), count(*) from orders
       where ${ACTIVE} and "dueAt" is not null group by "orgId", substr("dueAt", 1, 10)`,
    'drop table "orderCounts"',
    'drop table workloads',
  ];
}
