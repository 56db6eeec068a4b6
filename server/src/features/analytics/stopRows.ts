import {isDeepStrictEqual} from 'node:util';
import {
  dayIn,
  type DownSpan,
  downSpans,
  type Interval,
  ONGOING,
  type Order,
  phaseTimes,
  stopsFrom,
} from '@mmt/domain';
import type {Insertable} from 'kysely';
import type {OrgContext} from '@/db/orgContext';
import {prepared, preparedWrite} from '@/db/prepared';
import type {OrgDb, OrgTables} from '@/db/tables';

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
    .returning('spans'),
);

const insertStop = preparedWrite((db: OrgDb, row: Insertable<OrgTables['stops']>) =>
  db.insertInto('stops').values(row),
);

const ongoingStop = prepared((db: OrgDb, assetId: string) =>
  db.selectFrom('stops').select('start').where('end', '=', ONGOING).where('assetId', '=', assetId),
);

/** Since when a machine has been down without a break. */
export async function ongoingStopStart({db}: OrgContext, assetId: string): Promise<string | null> {
  const [stop] = await ongoingStop(db, assetId);
  return stop ? new Date(stop.start).toISOString() : null;
}

export const dayAt = (time: number, timeZone: string): string =>
  dayIn(new Date(time).toISOString(), timeZone);

export function monthHolding({start, end}: Interval, timeZone: string): string | null {
  const month = dayAt(start, timeZone).slice(0, 7);
  return dayAt(end - 1, timeZone).startsWith(month) ? month : null;
}

/** Puts new spans of one order in place of its old ones, which can split stops or join them. */
async function replaceSpans(
  {db, timeZone}: OrgContext,
  {assetId, number}: Order,
  gone: DownSpan[],
  come: DownSpan[],
): Promise<void> {
  if (isDeepStrictEqual(gone, come)) {
    return;
  }
  const touched = await takeStopsTouching(db, assetId, {
    start: Math.min(...[...gone, ...come].map(span => span.start)),
    end: Math.max(...[...gone, ...come].map(span => span.end)),
  });
  const others = touched
    .flatMap((stop): DownSpan[] => JSON.parse(stop.spans))
    .filter(span => span.number !== number);
  for (const {spans, ...stop} of stopsFrom([...others, ...come])) {
    await insertStop(db, {
      ...stop,
      ...phaseTimes(spans, stop),
      assetId,
      month: monthHolding(stop, timeZone),
      spans: JSON.stringify(spans),
    });
  }
}

export async function updateStops(
  org: OrgContext,
  before: Order | undefined,
  after: Order,
): Promise<void> {
  const gone = before ? downSpans(before) : [];
  const moved = before !== undefined && before.assetId !== after.assetId;
  if (moved) {
    await replaceSpans(org, before, gone, []);
  }
  await replaceSpans(org, after, moved ? [] : gone, downSpans(after));
}
