import {type AnalyticsQuery, type Interval, overlap} from '@mmt/domain';
import {sql} from 'kysely';
import {prepared} from '@/db/prepared';
import type {OrgDb} from '@/db/tables';
import {type Chosen, chosenOf, intervalOf, isChosen, type ReportContext, upToNow} from './scope';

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
    .select(['createdAt', 'archivedAt'])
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
  machineCount: number,
  edges: {start: number; createdAt: string}[],
): Promise<number> {
  const range = upToNow(intervalOf(query, org.timeZone), org.now);
  const since = new Date(range.start).toISOString();
  const addedOrArchived = await outermostStops(org.db, range, since, chosenOf(query));
  const predated = [...addedOrArchived, ...edges].some(
    ({start, createdAt}) => (start ?? Infinity) < Date.parse(createdAt),
  );
  const lengthOf = ({start, end}: Interval): number => Math.max(0, end - start);
  const throughout = (machineCount - addedOrArchived.length) * lengthOf(range);
  return addedOrArchived.reduce((total, {createdAt, archivedAt, end}) => {
    const there = {
      start: predated ? -Infinity : Date.parse(createdAt),
      end: archivedAt ? Math.max(Date.parse(archivedAt), end ?? 0) : Infinity,
    };
    return total + lengthOf(overlap(range, there));
  }, throughout);
}
