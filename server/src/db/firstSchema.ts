import type {Engine} from './engine';

const quoted = (names: string): string => names.replace(/\w+/g, '"$&"');

const index = (table: string, name: string, columns: string, where = ''): string =>
  `create index "${table}_${name}" on "${table}" (${quoted(columns)}) ${where}`;

const unique = (...parts: Parameters<typeof index>): string =>
  index(...parts).replace('create', 'create unique');

/**
 * Every key of an organization's table starts with `orgId`. Times are ISO 8601 text in UTC, which
 * sorts as time does.
 */
// prettier-ignore
export function firstSchema({ddl}: Engine): string[] {
  const maybeText = ddl.text;
  const text = `${maybeText} not null`;
  const int = 'integer not null';
  const big = 'bigint not null';
  const decimal = 'numeric not null';
  const flag = 'smallint not null';
  const ofOrder = 'foreign key ("orgId", number) references orders ("orgId", number)';
  const ofAsset = 'foreign key ("orgId", "assetId") references assets ("orgId", id)';

  const table = (name: string, key: string, columns: Record<string, string>, ...rules: string[]): string => {
    const fields = Object.entries(columns).map(([column, type]) => `"${column}" ${type}`);
    const parts = [...fields, `primary key (${quoted(key)})`, ...rules];
    return `create table "${name}" (${parts.join(', ')}) ${ddl.tableOptions}`;
  };
  const owned = (name: string, key: string, columns: Record<string, string>, ...rules: string[]): string =>
    table(name, `orgId, ${key}`, {orgId: `${text} references organizations on delete cascade`, ...columns}, ...rules);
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
    index('orders', 'due', 'orgId, status, dueKey, number'),
    index('orders', 'urgency', 'orgId, status, urgencyKey, number'),
    index('orders', 'asset', 'orgId, assetId, status, number, machineDown'),
    index('orders', 'assetCost', 'orgId, assetId, createdAt, totalCents'),
    index('orders', 'preventive', 'orgId, dueAt, resolvedAt, assetId, planId', 'where "planId" is not null'),
    index('orders', 'plan', 'orgId, planId, status', 'where "planId" is not null'),
    table('orderPeople', 'orgId, status, userId, number', {
      orgId: text, status: text, userId: text, number: int, assigned: flag, requested: flag,
      dueKey: big, urgencyKey: big,
    }, ofOrder),
    owned('orderCounts', 'status', {status: text, count: int}),
    owned('workloads', 'userId', {userId: text, count: int}),
    owned('periodTallies', 'period, status, priority', {
      period: text, status: text, priority: text, count: int, cents: big, resolved: int,
      resolutionMinutes: big,
    }),
    owned('assetTallies', 'assetId, month', {assetId: text, month: text, count: int, cents: big}),
    owned('orderDays', 'day', {day: text, first: int, last: int}),
    ...ddl.searchTable,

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
