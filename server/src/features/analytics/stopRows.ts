import {isDeepStrictEqual} from 'node:util';
import {
  type DownSpan,
  downSpans,
  type Interval,
  ONGOING,
  type Order,
  phaseTimes,
  stopsFrom,
  wallClock,
} from '@mmt/domain';
import type {OrgContext} from '@/db/orgContext';
import {prepared, preparedWrite} from '@/db/prepared';
import type {OrgDb, Row} from '@/db/tables';
import {monthOf} from './periods';

export type StopRow = Omit<Row<'stops'>, 'orgId'>;

/** Stops as they were, and those that took their place. */
export type StopChange = Record<'gone' | 'come', StopRow[]>;

/** A machine's stops do not overlap, so the first that reaches `end` is the last that can touch. */
const takeStopsTouching = prepared((db: OrgDb, assetId: string, {start, end}: Interval) =>
  db
    .deleteFrom('stops')
    .where('assetId', '=', assetId)
    .where('start', '<=', end)
    .where('end', '>=', start)
    .where('end', '<=', eb =>
      eb
        .selectFrom('stops as later')
        .select(({fn, val}) => fn.coalesce(fn.min('later.end'), val(end)).as('end'))
        .where('later.assetId', '=', assetId)
        .where('later.end', '>=', end),
    )
    .returningAll(),
);

const insertStop = preparedWrite((db: OrgDb, row: StopRow) => db.insertInto('stops').values(row));

const ongoingStop = prepared((db: OrgDb, assetId: string) =>
  db.selectFrom('stops').select('start').where('end', '=', ONGOING).where('assetId', '=', assetId),
);

/** Since when a machine has been down without a break. */
export async function ongoingStopStart({db}: OrgContext, assetId: string): Promise<string | null> {
  const [stop] = await ongoingStop(db, assetId);
  return stop ? new Date(stop.start).toISOString() : null;
}

export function monthHolding({start, end}: Interval, timeZone: string): string | null {
  const {dayAt} = wallClock(timeZone);
  const month = monthOf(dayAt(start));
  return monthOf(dayAt(end - 1)) === month ? month : null;
}

/** Puts new spans of one order in place of its old ones, which can split stops or join them. */
async function replaceSpans(
  {db, timeZone}: OrgContext,
  {assetId, number}: Order,
  gone: DownSpan[],
  come: DownSpan[],
): Promise<StopChange> {
  if (isDeepStrictEqual(gone, come)) {
    return {gone: [], come: []};
  }
  const touched = await takeStopsTouching(db, assetId, {
    start: Math.min(...[...gone, ...come].map(span => span.start)),
    end: Math.max(...[...gone, ...come].map(span => span.end)),
  });
  const others = touched
    .flatMap((stop): DownSpan[] => JSON.parse(stop.spans))
    .filter(span => span.number !== number);
  const stops = stopsFrom([...others, ...come]).map(({spans, ...stop}) => ({
    ...stop,
    ...phaseTimes(spans, stop),
    assetId,
    month: monthHolding(stop, timeZone),
    spans: JSON.stringify(spans),
  }));
  for (const stop of stops) {
    await insertStop(db, stop);
  }
  return {gone: touched, come: stops};
}

export async function updateStops(
  org: OrgContext,
  before: Order | undefined,
  after: Order,
): Promise<StopChange[]> {
  const [gone, come] = [before ? downSpans(before) : [], downSpans(after)];
  return before && before.assetId !== after.assetId
    ? [await replaceSpans(org, before, gone, []), await replaceSpans(org, after, [], come)]
    : [await replaceSpans(org, after, gone, come)];
}
