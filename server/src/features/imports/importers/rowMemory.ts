import type {FileRow} from '@mmt/domain';
import type {OrgContext, OrgWrite} from '@/db/orgContext';
import {distinct} from './importer';

/** Which record a row with no tag or reference has become, by the row's keys. */
interface RowMemory {
  recordIds: Map<string, string>;
  remember(keys: string[], recordId: string): void;
  flush(org: OrgWrite): Promise<void>;
}

export async function rowMemory(
  org: OrgContext,
  rows: Pick<FileRow, 'keys'>[],
): Promise<RowMemory> {
  const found = await org.db
    .selectFrom('importKeys')
    .select(['key', 'recordId'])
    .where('key', 'in', distinct(rows.flatMap(row => row.keys)))
    .execute();
  const unsaved = new Map<string, string>();
  return {
    recordIds: new Map(found.map(({key, recordId}) => [key, recordId])),
    remember: (keys, recordId) => keys.forEach(key => unsaved.set(key, recordId)),
    async flush({db}) {
      if (unsaved.size > 0) {
        await db
          .insertInto('importKeys')
          .values([...unsaved].map(([key, recordId]) => ({key, recordId})))
          .onConflict(conflict =>
            conflict
              .columns(['orgId', 'key'])
              .doUpdateSet(eb => ({recordId: eb.ref('excluded.recordId')})),
          )
          .execute();
        unsaved.clear();
      }
    },
  };
}
