import {
  type Analytics,
  type AnalyticsQuery,
  downMinutes,
  type Interval,
  meanOf,
  MINUTE_MS,
  monthsOf,
  overlap,
  type PhaseTimes,
  phaseTimes,
  totalTime,
  wallClock,
} from '@mmt/domain';
import {sql, type SqlBool} from 'kysely';
import {prepared} from '@/db/prepared';
import type {OrgDb} from '@/db/tables';
import {calendarTime} from './calendarTime';
import type {MachineSums} from './machineSums';
import {type Chosen, chosenOf, intervalOf, onChosen, type ReportContext, upToNow} from './scope';
import type {StopRow} from './stopRows';

const WORST_MACHINES = 10;

/** What some stops took from a range. */
interface Loss {
  time: number;
  stops: number;
}

interface StopSums {
  byMonth: Map<string, PhaseTimes>;
  byAsset: Map<string, Loss>;
  /** The whole lengths of the stops that ended in the range. */
  ended: Loss;
}

const NO_TIME: PhaseTimes = {repair: 0, hold: 0, waiting: 0};

const plus = (one: PhaseTimes, other = NO_TIME): PhaseTimes => ({
  repair: one.repair + other.repair,
  hold: one.hold + other.hold,
  waiting: one.waiting + other.waiting,
});

const NO_LOSS: Loss = {time: 0, stops: 0};

const joined = (one: Loss, other = NO_LOSS): Loss => ({
  time: one.time + other.time,
  stops: one.stops + other.stops,
});

const allOf = (losses: Iterable<Loss>): Loss => [...losses].reduce(joined, NO_LOSS);

const monthIntervals = ({start, end}: Interval, timeZone: string): (Interval & {month: string})[] =>
  monthsOf(wallClock(timeZone).dayAt(start), wallClock(timeZone).dayAt(end)).map(days => ({
    month: days.month,
    ...intervalOf(days, timeZone),
  }));

/** The few stops that reach into a range, and do not lie inside one month of its past. */
const edgeStops = prepared((db: OrgDb, days: Interval, pastEnd: number, chosen: Chosen) =>
  db
    .selectFrom('stops')
    .selectAll()
    .select(eb =>
      eb
        .selectFrom('assets')
        .select('createdAt')
        .whereRef('assets.id', '=', 'stops.assetId')
        .$asScalar()
        .$notNull()
        .as('createdAt'),
    )
    .where(onChosen(chosen))
    .where('end', '>', days.start)
    .where('start', '<', days.end)
    .where(sql<SqlBool>`(month is null or start < ${days.start} or "end" > ${pastEnd})`),
);

/** Puts what lies in the range of each edge stop in the place of what was tallied of it. */
function cutEdges(sums: StopSums, edges: StopRow[], days: Interval, org: ReportContext): void {
  const {byMonth, byAsset} = sums;
  const range = upToNow(days, org.now);
  const first = edges.reduce((time, {start}) => Math.min(time, start), range.end);
  const calendar = monthIntervals(overlap(range, {start: first, end: Infinity}), org.timeZone);
  for (const {assetId, start, end, month, repair, hold, waiting, spans: json} of edges) {
    if (month && end <= days.end) {
      const tallied = {time: start - end, stops: -1};
      byMonth.set(
        month,
        plus({repair: -repair, hold: -hold, waiting: -waiting}, byMonth.get(month)),
      );
      byAsset.set(assetId, joined(tallied, byAsset.get(assetId)));
      sums.ended = joined(tallied, sums.ended);
    }
    const cut = overlap({start, end}, range);
    if (cut.start > cut.end) {
      continue;
    }
    const spans = JSON.parse(json);
    for (const each of calendar.filter(one => one.start < cut.end && one.end > cut.start)) {
      byMonth.set(each.month, plus(phaseTimes(spans, overlap(cut, each)), byMonth.get(each.month)));
    }
    const loss = {time: cut.end - cut.start, stops: Number(start >= range.start)};
    byAsset.set(assetId, joined(loss, byAsset.get(assetId)));
    if (end <= range.end) {
      sums.ended = joined({time: end - start, stops: 1}, sums.ended);
    }
  }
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
  months: ReadonlyMap<string, PhaseTimes>,
): Promise<Downtime> {
  const days = intervalOf(query, org.timeZone);
  const edges = await edgeStops(org.db, days, upToNow(days, org.now).end, chosenOf(query));
  const byMonth = new Map(months);
  const byAsset = new Map<string, Loss>(machines.map(each => [each.id, each.sums]));
  const sums = {byMonth, byAsset, ended: allOf(byAsset.values())};
  cutEdges(sums, edges, days, org);
  const {ended} = sums;
  const times = [...byMonth.values()].reduce(plus, NO_TIME);
  const {stops} = allOf(byAsset.values());
  const running = (await calendarTime(org, query, machines.length, edges)) - totalTime(times);

  const stopped = machines.flatMap(machine => {
    const loss = byAsset.get(machine.id);
    return loss?.time || loss?.stops ? {machine, loss} : [];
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
