import {
  type Analytics,
  type AnalyticsQuery,
  downMinutes,
  type Interval,
  meanOf,
  MINUTE_MS,
  monthsOf,
  overlap,
  PHASES,
  type PhaseTimes,
  phaseTimes,
  totalTime,
} from '@mmt/domain';
import {sql, type SqlBool} from 'kysely';
import type {MachineSums} from './machineSums';
import {intervalOf, type ReportContext, upToNow} from './scope';
import {stopsIn} from './stopList';
import {dayAt} from './stopRows';

const WORST_MACHINES = 10;

/** What some stops of a machine took from a range, with the first one's start and the last one's end. */
interface Loss extends Interval {
  time: number;
  stops: number;
}

interface StopSums {
  byMonth: Map<string, PhaseTimes>;
  byAsset: Map<string, Loss>;
  /** The whole lengths of the stops that ended in the range. */
  ended: {time: number; stops: number};
}

const NO_TIME: PhaseTimes = {repair: 0, hold: 0, waiting: 0};

const plus = (one: PhaseTimes, other = NO_TIME): PhaseTimes => ({
  repair: one.repair + other.repair,
  hold: one.hold + other.hold,
  waiting: one.waiting + other.waiting,
});

const joined = (one: Loss, other?: Loss): Loss => ({
  time: one.time + (other?.time ?? 0),
  stops: one.stops + (other?.stops ?? 0),
  start: Math.min(one.start, other?.start ?? Infinity),
  end: Math.max(one.end, other?.end ?? -Infinity),
});

const allOf = (losses: Iterable<Loss>): Loss =>
  [...losses].reduce(joined, {time: 0, stops: 0, start: Infinity, end: -Infinity});

const monthIntervals = ({start, end}: Interval, timeZone: string): (Interval & {month: string})[] =>
  monthsOf(dayAt(start, timeZone), dayAt(end, timeZone)).map(days => ({
    month: days.month,
    ...intervalOf(days, timeZone),
  }));

/** The database sums the stops that lie inside one month of the range. The few others are cut here. */
async function sumStops(
  org: ReportContext,
  query: AnalyticsQuery,
  range: Interval,
): Promise<StopSums> {
  const {db, timeZone} = org;
  const {countAll, max, min, sum} = db.fn;
  const stops = stopsIn(org, query);
  const inside = sql<SqlBool>`(month is not null and start >= ${range.start} and "end" <= ${range.end})`;
  const [months, assets, crossing] = await Promise.all([
    stops
      .where(inside)
      .groupBy('month')
      .select([
        sql<string>`month`.as('month'),
        ...PHASES.map(phase => sum<number>(phase).as(phase)),
      ])
      .execute(),
    stops
      .where(inside)
      .groupBy('assetId')
      .select(['assetId', min<number>('start').as('start'), max<number>('end').as('end')])
      .select([countAll<number>().as('stops'), sql<number>`sum("end" - start)`.as('time')])
      .execute(),
    stops
      .where(eb => eb.not(inside))
      .select(['assetId', 'start', 'end', 'spans'])
      .execute(),
  ]);

  const byMonth = new Map<string, PhaseTimes>(months.map(row => [row.month, row]));
  const byAsset = new Map<string, Loss>(assets.map(row => [row.assetId, row]));
  const ended = allOf(assets);
  const first = crossing.reduce((time, {start}) => Math.min(time, start), range.end);
  const calendar = monthIntervals(overlap(range, {start: first, end: Infinity}), timeZone);
  for (const {assetId, start, end, spans: json} of crossing) {
    const spans = JSON.parse(json);
    const cut = overlap({start, end}, range);
    for (const each of calendar.filter(month => month.start < cut.end && month.end > cut.start)) {
      byMonth.set(each.month, plus(phaseTimes(spans, overlap(cut, each)), byMonth.get(each.month)));
    }
    const loss = {start, end, time: cut.end - cut.start, stops: Number(start >= range.start)};
    byAsset.set(assetId, joined(loss, byAsset.get(assetId)));
    if (end <= range.end) {
      ended.time += end - start;
      ended.stops += 1;
    }
  }
  return {byMonth, byAsset, ended};
}

/**
 * A machine counts from when it was added until it was archived. Where stops are older than their
 * machine's record, as imported ones are, the machines were there before they were added.
 */
function calendarTime(
  machines: MachineSums[],
  byAsset: Map<string, Loss>,
  range: Interval,
): number {
  const predated = machines.some(
    ({id, createdAt}) => (byAsset.get(id)?.start ?? Infinity) < Date.parse(createdAt),
  );
  return machines.reduce((total, {id, createdAt, archivedAt}) => {
    const {start, end} = overlap(range, {
      start: predated ? -Infinity : Date.parse(createdAt),
      end: archivedAt ? Math.max(Date.parse(archivedAt), byAsset.get(id)?.end ?? 0) : Infinity,
    });
    return total + Math.max(0, end - start);
  }, 0);
}

const worstFirst = <T extends {loss: Loss}>(rows: T[]): T[] =>
  rows.toSorted((a, b) => b.loss.time - a.loss.time);

const rounded = ({time, stops}: Loss): {minutes: number; stops: number} => ({
  minutes: Math.round(time / MINUTE_MS),
  stops,
});

type Downtime = Pick<
  Analytics,
  'downtime' | 'downtimeByMonth' | 'downtimeByAsset' | 'downtimeByLocation'
>;

export async function downtimeOf(
  org: ReportContext,
  query: AnalyticsQuery,
  machines: MachineSums[],
): Promise<Downtime> {
  const range = upToNow(intervalOf(query, org.timeZone), org.now);
  const {byMonth, byAsset, ended} = await sumStops(org, query, range);
  const times = [...byMonth.values()].reduce(plus, NO_TIME);
  const {stops} = allOf(byAsset.values());
  const running = calendarTime(machines, byAsset, range) - totalTime(times);

  const stopped = machines.flatMap(machine => {
    const loss = byAsset.get(machine.id);
    return loss ? {machine, loss} : [];
  });
  const byLocation = new Map<string, {location: string; loss: Loss}>();
  for (const {machine, loss} of stopped) {
    const {location, locationKey} = machine;
    byLocation.set(locationKey, {location, loss: joined(loss, byLocation.get(locationKey)?.loss)});
  }
  return {
    downtime: {
      ...downMinutes(times),
      stops,
      mttrMinutes: meanOf(ended.time / MINUTE_MS, ended.stops),
      mtbfMinutes: meanOf(running / MINUTE_MS, stops),
    },
    downtimeByMonth: monthsOf(query.from, query.to).map(({month}) => ({
      month,
      ...downMinutes(byMonth.get(month) ?? NO_TIME),
    })),
    downtimeByAsset: worstFirst(stopped)
      .slice(0, WORST_MACHINES)
      .map(({machine: {id, name, tag}, loss}) => ({assetId: id, name, tag, ...rounded(loss)})),
    downtimeByLocation: worstFirst([...byLocation.values()]).map(({location, loss}) => ({
      location,
      ...rounded(loss),
    })),
  };
}
