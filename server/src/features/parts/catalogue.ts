import {
  type Page,
  pageQuery,
  type Part,
  type PartInput,
  partKey,
  partSearchText,
  searchKey,
  searchParam,
} from '@mmt/domain';
import type * as z from 'zod';
import {orderedId} from '@/db/orderedId';
import type {OrgContext, OrgWrite} from '@/db/orgContext';
import {hasWords, sortedPage, sortKeyOf} from '@/db/paging';
import {preparedWrite} from '@/db/prepared';
import {flag, type OrgDb, type Row} from '@/db/tables';
import {recordChanges} from '@/features/sync/changeLog';

export const partQuery = pageQuery.extend({q: searchParam});

export const toPart = ({sortKey, words, matchKey, ...row}: Row<'parts'>): Part => ({
  ...row,
  deleted: row.deleted === 1,
});

export const listParts = (
  {db}: OrgContext,
  query: z.infer<typeof partQuery>,
): Promise<Page<Part>> =>
  sortedPage(
    db.selectFrom('parts').selectAll().where('deleted', '=', 0).where(hasWords(query.q)),
    query,
    toPart,
  );

export async function findPart({db}: OrgContext, id: string): Promise<Part | undefined> {
  const row = await db.selectFrom('parts').selectAll().where('id', '=', id).executeTakeFirst();
  return row && toPart(row);
}

const putPart = preparedWrite((db: OrgDb, row: Row<'parts'>) =>
  db
    .insertInto('parts')
    .values(row)
    .onConflict(conflict => conflict.columns(['orgId', 'id']).doUpdateSet(row)),
);

export async function savePart(org: OrgWrite, part: Part): Promise<Part> {
  await putPart(org.db, {
    ...part,
    deleted: flag(part.deleted),
    sortKey: sortKeyOf(part.name),
    words: searchKey(partSearchText(part)),
    matchKey: partKey(part),
  });
  await recordChanges(org, 'parts', [part.id]);
  return part;
}

export const createPart = (org: OrgWrite, input: PartInput): Promise<Part> =>
  savePart(org, {id: orderedId(), orgId: org.orgId, partNumber: null, ...input, deleted: false});
