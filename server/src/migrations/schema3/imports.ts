import {int, type Upgrade} from '@/migrations/ddl';

export const imports: Upgrade = {
  // prettier-ignore
  statements({text, maybeText, owned}) {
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
      owned('importKeys', 'key', {key: text, recordId: text}),
    ];
  },
};
