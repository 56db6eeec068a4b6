import {type AnalyticsQuery, type Interval, overlap} from '@mmt/domain';
import {sql} from 'kysely';
import {prepared} from '@/db/prepared';
import type {OrgDb} from '@/db/tables';
import type {MachineSums} from './machineSums';
import {type Chosen, chosenOf, intervalOf, isChosen, type ReportContext, upToNow} from './scope';
import type {StopRow} from './stopRows';

/** Of the machines that were added `since` or archived: their stops' first start and last end. */
const outermostStops = prepared((db: OrgDb, range: Interval, since: string, chosen: Chosen) => {
  const stop = db
    .selectFrom('stops')
    .where('assetId', '=', sql.ref<string>('assets.id'))
    .where('end', '>', range.start)
    .where('start', '<', range.end)
    .limit(sql.lit(1));
  return db
    .selectFrom('assets')
    .select('id as assetId')
    .select(stop.select('start').orderBy('end').as('start'))
    .select(stop.select('end').orderBy('end', 'desc').as('end'))
    .where(isChosen(chosen))
    .where(eb => eb('createdAt', '>', since).or('archivedAt', 'is not', null));
});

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
  const since = new Date(range.start).toISOString();
  const addedOrArchived = await outermostStops(org.db, range, since, chosenOf(query));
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
