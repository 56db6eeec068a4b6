import {randomUUID} from 'node:crypto';
import {type Part, type PartInput, partSearchText, searchKey} from '@mmt/domain';
import {sortKeyOf} from '../../db/paging';
import type {Plant, PlantWrite} from '../../db/plant';
import {flag, type Row} from '../../db/tables';

export const toPart = ({sortKey: _sortKey, words: _words, ...row}: Row<'parts'>): Part => ({
  ...row,
  deleted: row.deleted === 1,
});

export async function findPart({db}: Plant, id: string): Promise<Part | undefined> {
  const row = await db.selectFrom('parts').selectAll().where('id', '=', id).executeTakeFirst();
  return row && toPart(row);
}

export async function savePart({db, orgId, signals}: PlantWrite, part: Part): Promise<Part> {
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

export const createPart = (plant: PlantWrite, input: PartInput): Promise<Part> =>
  savePart(plant, {
    id: randomUUID(),
    orgId: plant.orgId,
    partNumber: null,
    ...input,
    deleted: false,
  });
