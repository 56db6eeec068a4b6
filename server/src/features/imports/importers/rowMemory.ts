import type {FileRow} from '@mmt/domain';
import type {OrgContext, OrgWrite} from '@/db/orgContext';
import {distinct} from './importer';

/** Which record a row with no tag or reference has become, by the row's keys. */
interface RowMemory {
  recordIds: Map<string, string>;
  remember(keys: string[], recordId: string): void;
  flush(org: OrgWrite): Promise<void>;
}

export async function rowMemory(org: OrgContext, rows: FileRow[]): Promise<RowMemory> {
  const found = await org.db
    .selectFrom('importKeys')
    .select(['key', 'recordId'])
    .where('key', 'in', distinct(rows.flatMap(row => row.keys)))
    .execute();
  const unsaved: typeof found = [];
  return {
    recordIds: new Map(found.map(({key, recordId}) => [key, recordId])),
    remember: (keys, recordId) => keys.forEach(key => unsaved.push({key, recordId})),
    async flush({db}) {
      if (unsaved.length > 0) {
        await db
          .insertInto('importKeys')
          .values(unsaved.splice(0))
          .onConflict(conflict =>
            conflict
              .columns(['orgId', 'key'])
              .doUpdateSet(eb => ({recordId: eb.ref('excluded.recordId')})),
          )
          .execute();
      }
    },
  };
}
