import {randomUUID} from 'node:crypto';
import {type Part, type PartInput, partSearchText, searchKey} from '@mmt/domain';
import {sortKeyOf} from '@/db/paging';
import type {OrgContext, OrgWrite} from '@/db/orgContext';
import {flag, type Row} from '@/db/tables';

export const toPart = ({sortKey: _sortKey, words: _words, ...row}: Row<'parts'>): Part => ({
  ...row,
  deleted: row.deleted === 1,
});

export async function findPart({db}: OrgContext, id: string): Promise<Part | undefined> {
  const row = await db.selectFrom('parts').selectAll().where('id', '=', id).executeTakeFirst();
  return row && toPart(row);
}

export async function savePart({db, orgId, signals}: OrgWrite, part: Part): Promise<Part> {
  const row = {
    ...part,
    deleted: flag(part.deleted),
    sortKey: sortKeyOf(part.name),
    words: searchKey(partSearchText(part)),
  };
  await db
    .insertInto('parts')
    .values(row)
    .onConflict(conflict => conflict.columns(['orgId', 'id']).doUpdateSet(row))
    .execute();
  signals.push({kind: 'stale', orgId, topic: 'parts'});
  return part;
}

export const createPart = (org: OrgWrite, input: PartInput): Promise<Part> =>
  savePart(org, {
    id: randomUUID(),
    orgId: org.orgId,
    partNumber: null,
    ...input,
    deleted: false,
  });
