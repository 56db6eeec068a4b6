import {type AnalyticsQuery, overlap} from '@mmt/domain';
import {sql} from 'kysely';
import type {MachineSums} from './machineSums';
import {intervalOf, isChosen, type ReportContext, upToNow} from './scope';
import {stopsIn} from './stopList';
import type {StopRow} from './stopRows';

/**
 * A machine counts from when it was added until it was archived. Where stops are older than their
 * machine's record, as imported ones are, the machines were there before they were added.
 * `edges` holds the stops that began before the range.
 */
export async function calendarTime(
  org: ReportContext,
  query: AnalyticsQuery,
  machines: MachineSums[],
  edges: StopRow[],
): Promise<number> {
  const range = upToNow(intervalOf(query, org.timeZone), org.now);
  const stop = stopsIn(org, {from: query.from, to: query.to})
    .where('assetId', '=', sql.ref<string>('assets.id'))
    .limit(1);
  const addedOrArchived = await org.db
    .selectFrom('assets')
    .select('id as assetId')
    .select(stop.select('start').orderBy('end').as('start'))
    .select(stop.select('end').orderBy('end', 'desc').as('end'))
    .where(isChosen(query))
    .where(eb =>
      eb('createdAt', '>', new Date(range.start).toISOString()).or('archivedAt', 'is not', null),
    )
    .execute();
  const added = new Map(machines.map(({id, createdAt}) => [id, Date.parse(createdAt)]));
  const lastStopEnd = new Map(addedOrArchived.map(({assetId, end}) => [assetId, end]));
  const predated = [...addedOrArchived, ...edges].some(
    ({assetId, start}) => (start ?? Infinity) < (added.get(assetId) ?? -Infinity),
  );
  return machines.reduce((total, {id, archivedAt}) => {
    const {start, end} = overlap(range, {
      start: (predated ? undefined : added.get(id)) ?? -Infinity,
      end: archivedAt ? Math.max(Date.parse(archivedAt), lastStopEnd.get(id) ?? 0) : Infinity,
    });
    return total + Math.max(0, end - start);
  }, 0);
}
