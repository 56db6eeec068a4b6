import {type Actor, type Asset, type Fix, forbidden, maySeeFixes, type Page} from '@mmt/domain';
import * as z from 'zod';
import type {OrgContext} from '@/db/orgContext';
import {pageOf} from '@/db/pageOf';
import {type PageRequest, readCursor} from '@/db/paging';
import {usersById} from '@/db/users';
import {loadAsset} from './assetRows';

const place = z.tuple([z.iso.datetime(), z.int32()]);

export async function listFixes(
  org: OrgContext,
  actor: Actor,
  assetId: string,
  {limit, cursor}: PageRequest,
): Promise<Page<Fix> & Pick<Asset, 'revision'>> {
  if (!maySeeFixes(actor)) {
    throw forbidden('Past fixes are for managers, and for technicians who take work.');
  }
  const {revision} = await loadAsset(org, assetId);
  const finished = org.db
    .selectFrom('orders')
    .select(['id', 'number', 'title', 'resolutionNote', 'assigneeIds'])
    .select(eb => eb.fn.coalesce('resolvedAt', 'createdAt').as('resolvedAt'))
    .where('assetId', '=', assetId)
    .where('status', 'in', ['resolved', 'closed']);
  const after = cursor && readCursor(cursor, place);
  const rest = after
    ? finished.where(({eb, fn, refTuple, tuple}) =>
        eb(refTuple(fn.coalesce('resolvedAt', 'createdAt'), 'number'), '<', tuple(...after)),
      )
    : finished;
  const rows = await rest
    .orderBy(eb => eb.fn.coalesce('orders.resolvedAt', 'createdAt'), 'desc')
    .orderBy('number', 'desc')
    .limit(limit + 1)
    .execute();
  if (rows.length === 0) {
    return {items: [], nextCursor: null, revision};
  }

  const crewOf = (row: {assigneeIds: string}): string[] => JSON.parse(row.assigneeIds);
  const users = await usersById(org, rows.flatMap(crewOf));
  const numbers = rows.map(row => row.number);
  const parts = await org.db
    .selectFrom('partUsages')
    .select(['number', 'nameSnapshot'])
    .where('number', 'in', numbers)
    .orderBy('number')
    .orderBy('position')
    .execute();
  const fixes = rows.map(row => ({
    ...row,
    byNames: crewOf(row).flatMap(id => users.get(id)?.name ?? []),
    partNames: [
      ...new Set(parts.filter(part => part.number === row.number).map(part => part.nameSnapshot)),
    ],
  }));
  return {...pageOf(fixes, limit, last => [last.resolvedAt, last.number]), revision};
}
