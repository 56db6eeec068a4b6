import {big, type Ddl, decimal, flag, index, int, ofAsset, ofOrder, unique} from './ddl';

const FOR_SQLITE = [
  'create virtual table "orderWords" using fts5vocab("orderSearch", instance)',
  // Left to guess, SQLite takes an organization to have ten orders, and reads them all to check a
  // foreign key whenever an asset is deleted. Analyzing the schema's own table makes the table of
  // statistics, and then has it read.
  'analyze sqlite_schema',
  `insert into sqlite_stat1 values ('orders', 'orders', '1000000 1000 1')`,
  'analyze sqlite_schema',
];

/**
 * Every key of an organization's table starts with `orgId`. Times are ISO 8601 text in UTC, which
 * sorts as time does.
 */
// prettier-ignore
export function schema2({kind, text, maybeText, table, owned, searchTable}: Ddl): string[] {
  const entries = (name: string, columns: Record<string, string>): string =>
    table(name, 'orgId, number, position', {orgId: text, number: int, position: int, id: text, ...columns}, ofOrder);
  const happening = {byUserId: text, at: text, receivedAt: text, step: int};

  return [
    table('organizations', 'orgId', {
      orgId: text, slot: `${int} unique`, name: text, currency: text, timeZone: text,
      createdAt: text, lastNumber: int, assetRevision: int,
    }),
    table('users', 'id', {
      id: text, orgId: `${maybeText} references organizations`, authId: text,
      email: `${text} unique`, name: text, named: flag, sortKey: text, role: text,
      hourlyRate: decimal, active: flag, hasHistory: flag, pushToken: maybeText, mutedNotices: text,
    }),
    index('users', 'role', 'orgId, role'),
    table('signInCodes', 'email, position', {
      email: text, position: int, salt: text, hash: text, createdAt: text, triesLeft: int,
    }),
    table('sessions', 'tokenHash', {tokenHash: text, userId: `${text} references users`, usedAt: text}),
    // Its rows are large and its keys random, which a clustered table takes badly.
    `create table answers ("userId" ${text}, key ${text}, status ${int}, body text, at ${text},
       primary key ("userId", key))`,

    owned('invites', 'id', {
      id: text, email: text, sortKey: text, role: text, hourlyRate: decimal, createdAt: text,
      acceptedAt: maybeText,
    }),
    unique('invites', 'pending', 'email, orgId', 'where "acceptedAt" is null'),

    owned('assets', 'id', {
      id: text, name: text, tag: text, tagKey: text, location: text, model: maybeText,
      serial: maybeText, status: text, hasActiveOrder: flag, meterHours: 'numeric', revision: int,
      createdAt: text, sortKey: text, words: text,
    }),
    unique('assets', 'tag', 'orgId, tagKey'),
    index('assets', 'name', 'orgId, sortKey, id'),
    index('assets', 'revision', 'orgId, revision'),
    owned('deletedAssets', 'revision', {id: text, revision: int}),

    owned('parts', 'id', {
      id: text, name: text, partNumber: maybeText, unit: text, unitCost: decimal, deleted: flag,
      sortKey: text, words: text,
    }),
    index('parts', 'name', 'orgId, sortKey, id'),

    owned('plans', 'id', {
      id: text, assetId: text, title: text, checklist: text, intervalDays: 'integer',
      nextDueAt: maybeText, intervalHours: 'numeric', nextDueHours: 'numeric',
      technicianId: maybeText, priority: text, leadDays: int, active: flag,
      lastGeneratedAt: maybeText, createdById: text, sortKey: text,
    }, `${ofAsset} on delete cascade`),
    index('plans', 'due', 'orgId, sortKey, id'),
    index('plans', 'asset', 'orgId, assetId, sortKey, id'),

    owned('orders', 'number', {
      number: int, id: text, version: int, assetId: text, status: text, priority: text,
      dueKey: big, urgencyKey: big, createdAt: text, title: text, category: text,
      machineDown: flag, statusAt: text, reopens: int, source: text, planId: maybeText,
      requesterId: text, assigneeIds: text, dueAt: maybeText, assetVerifiedAt: maybeText,
      assetVerifiedById: maybeText, assetVerifiedMethod: maybeText, startedAt: maybeText,
      resolvedAt: maybeText, closedAt: maybeText, updatedAt: text, minutes: int, labourCents: big,
      partsCents: big, totalCents: big, resolutionMinutes: 'integer', holdNote: maybeText,
      resolutionNote: maybeText, description: maybeText, checklist: text,
    }, ofAsset),
    unique('orders', 'id', 'orgId, id'),
    index('orders', 'status', 'orgId, status, number, priority, createdAt'),
    index('orders', 'priority', 'orgId, status, priority, number, createdAt'),
    index('orders', 'due', 'orgId, status, dueKey, number, urgencyKey, priority'),
    index('orders', 'urgency', 'orgId, status, urgencyKey, number'),
    index('orders', 'asset', 'orgId, assetId, status, number, machineDown, dueKey, urgencyKey'),
    index('orders', 'assetCost', 'orgId, assetId, createdAt, totalCents'),
    index('orders', 'preventive', 'orgId, dueAt, resolvedAt, assetId, planId', 'where "planId" is not null'),
    index('orders', 'plan', 'orgId, planId, status', 'where "planId" is not null'),
    table('orderPeople', 'orgId, status, userId, number', {
      orgId: text, status: text, userId: text, number: int, assigned: flag, requested: flag,
      dueKey: big, urgencyKey: big,
    }, ofOrder),
    owned('homeCounts', 'kind, key', {kind: text, key: text, count: int}),
    owned('periodTallies', 'period, status, priority', {
      period: text, status: text, priority: text, count: int, cents: big, resolved: int,
      resolutionMinutes: big,
    }),
    owned('assetTallies', 'assetId, month', {assetId: text, month: text, count: int, cents: big}),
    owned('orderDays', 'day', {day: text, first: int, last: int}),
    ...searchTable,
    ...(kind === 'sqlite' ? FOR_SQLITE : []),

    entries('statusEvents', {...happening, from: maybeText, to: text, note: maybeText}),
    entries('activity', {...happening, detail: text}),
    entries('workLogs', {
      technicianId: text, minutes: int, rateSnapshot: decimal, note: maybeText, loggedAt: text,
    }),
    entries('partUsages', {
      partId: maybeText, nameSnapshot: text, unitSnapshot: maybeText, quantity: decimal,
      unitCostSnapshot: decimal, addedById: text, addedAt: text,
    }),
    entries('attachments', {
      kind: text, storageKey: maybeText, width: 'integer', height: 'integer', uploadState: text,
      addedById: text, createdAt: text,
    }),

    owned('notices', 'userId, position', {
      userId: text, position: int, id: text, kind: text, number: 'integer', at: text, read: flag,
      byUserId: maybeText, text: maybeText,
    }),
    index('notices', 'unread', 'orgId, userId, read, kind, number'),
  ];
}
