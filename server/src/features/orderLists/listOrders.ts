import {
  type Actor,
  isActive,
  type OrderQuery,
  type OrderRow,
  type Page,
  PRIORITIES,
  searchedNumber,
  searchTerms,
  type Span,
  spanOfDays,
  STATUSES,
} from '@mmt/domain';
import * as z from 'zod';
import {pageOf, readCursor} from '@/db/paging';
import type {OrgContext} from '@/db/orgContext';
import {type ParticipantFilter, visibilityFilters} from './participants';
import {type NumberRange, numberRangeOf} from './orderDays';
import {toOrder, type WholeOrder} from '@/features/orders/orderEntries';
import {lowestNumber, pageRows, SORTS} from './orderPage';
import {toOrderRow} from '@/features/orders/orderRows';
import {firstSearchKey, shortened} from './searchIndex';

const EVERY_NUMBER: NumberRange = {first: 1, last: 2 ** 31 - 1};

const place = z.tuple([z.int(), z.int32()]);

/** Either end is a day in the plant's time zone or an exact time, and is included. */
function spanOf({timeZone}: OrgContext, {from, to}: OrderQuery): Span | undefined {
  const covered = (bound: string): Span =>
    bound.includes('T')
      ? {start: bound, end: new Date(Date.parse(bound) + 1).toISOString()}
      : spanOfDays(bound, bound, timeZone);
  return from || to
    ? {start: from ? covered(from).start : '0', end: to ? covered(to).end : '9'}
    : undefined;
}

function tiesOf(actor: Actor, {assigneeId, requesterId}: OrderQuery): ParticipantFilter[] {
  const asked: ParticipantFilter[] = [
    ...(assigneeId ? [{userId: assigneeId, as: 'assigned' as const}] : []),
    ...(requesterId ? [{userId: requesterId, as: 'requested' as const}] : []),
  ];
  const implied = ({userId, as}: ParticipantFilter): boolean =>
    asked.some(tie => tie.userId === userId && tie.as === (as ?? tie.as));
  return [...asked, ...visibilityFilters(actor).filter(tie => !implied(tie))];
}

export async function listOrders(
  org: OrgContext,
  actor: Actor,
  query: OrderQuery,
  now: string,
): Promise<Page<OrderRow>> {
  const {limit} = query;
  const {key, direction} = SORTS[query.sort];
  const after = query.cursor ? readCursor(query.cursor, place) : undefined;
  const statuses = STATUSES.filter(
    status =>
      (query.status?.includes(status) ?? true) &&
      (isActive(status) || !(query.overdue || query.stranded)),
  );
  const span = spanOf(org, query);
  let {first, last} = span ? await numberRangeOf(org, span) : EVERY_NUMBER;
  const only = searchedNumber(query.q);
  if (only) {
    [first, last] = [Math.max(first, only), Math.min(last, only)];
  }
  if (after && !key) {
    first = direction === 'asc' ? Math.max(first, after[1] + 1) : first;
    last = direction === 'desc' ? Math.min(last, after[1] - 1) : last;
  }
  const words = searchTerms(query.q).map(shortened);
  if (words.length > 0 && statuses.length > 0 && !statuses.includes('closed')) {
    // Most matches are long closed, and each would be read to find that out.
    first = Math.max(first, await lowestNumber(org.db, statuses));
  }
  if (statuses.length === 0 || last < Math.max(first, 1)) {
    return {items: [], nextCursor: null};
  }
  const search = words.length > 0 ? {words, offset: firstSearchKey(org)} : undefined;
  const offset = search?.offset ?? 0;
  // The search index is shared, and the stretch is what keeps it to the organization's own keys.
  const bounded = search || span || only || (after && !key);
  const found = await pageRows(
    org.db,
    {
      statuses,
      priorities: query.priority && PRIORITIES.filter(each => query.priority?.includes(each)),
      stranded: query.stranded ?? false,
      sort: query.sort,
      count: limit + 1,
      whole: query.full ?? false,
    },
    tiesOf(actor, query),
    {
      search,
      assetId: query.assetId,
      span,
      stretch: bounded ? {first: first + offset, last: last + offset} : undefined,
      after: after && key && {key: after[0], number: after[1] + offset},
      dueBefore: query.overdue ? Date.parse(now) : undefined,
    },
  );
  const sign = direction === 'asc' ? 1 : -1;
  found.sort((a, b) => sign * ((key ? a[key] - b[key] : 0) || a.number - b.number));
  const {items, nextCursor} = pageOf(found, limit, row => [key ? row[key] : 0, row.number]);
  return {
    items: query.full ? (items as WholeOrder[]).map(toOrder) : items.map(toOrderRow),
    nextCursor,
  };
}
