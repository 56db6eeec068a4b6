import {index, int, type Upgrade} from '@/migrations/ddl';

// Left to guess, SQLite takes an organization to have ten rows in a table, and reads them all to
// match each batch of a file.
const FOR_SQLITE = [
  ...['parts', 'plans'].map(
    table => `insert into sqlite_stat1 values ('${table}', '${table}', '100000 1000 1')`,
  ),
  `insert into sqlite_stat1 values ('orders', 'orders_reference', '1000000 1000 1'),
     ('orders', 'orders_plan', '1000000 1000 10 5'),
     ('parts', 'parts_match', '100000 1000 1'), ('plans', 'plans_asset', '100000 1000 2 1 1')`,
  'analyze sqlite_schema',
];

export const imports: Upgrade = {
  // prettier-ignore
  statements({kind, text, maybeText, owned}) {
    // Their rows are large, which a clustered table takes badly.
    const listOfImport = (name: string, columns: string): string =>
      `create table "${name}" ("orgId" ${text}, "importId" ${text}, position ${int}, ${columns},
         primary key ("orgId", "importId", position),
         foreign key ("orgId", "importId") references imports ("orgId", id) on delete cascade)`;
    return [
      owned('imports', 'id', {
        id: text, kind: text, state: text, counts: text, done: int, total: int, userId: text,
        failure: maybeText, createdAt: text, layout: text, firstRows: text,
      }),
      listOfImport('importBatches', `"rows" ${text}`),
      listOfImport('importProblems', `"column" ${text}, message ${text}, cells ${text}`),
      index('orders', 'reference', 'orgId, reference', 'where reference is not null'),
      owned('importKeys', 'key', {key: text, recordId: text}),
      ...(kind === 'sqlite' ? FOR_SQLITE : []),
    ];
  },
};
