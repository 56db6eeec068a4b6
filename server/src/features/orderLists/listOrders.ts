import {
  type Actor,
  CATEGORIES,
  isActive,
  locationKey,
  longWaitStart,
  ORDER_SOURCES,
  type OrderQuery,
  type OrderRow,
  type Page,
  PRIORITIES,
  searchedNumber,
  searchTerms,
  type Span,
  spanOfDays,
  type Status,
  STATUSES,
} from '@mmt/domain';
import * as z from 'zod';
import type {OrgContext} from '@/db/orgContext';
import {pageOf} from '@/db/pageOf';
import {machineNames, readCursor} from '@/db/paging';
import {toOrder, type WholeOrder} from '@/features/orders/orderEntries';
import {toOrderRow} from '@/features/orders/orderRows';
import {rareFacet} from './facets';
import {ALL_NUMBERS, type NumberRange, numberRangeOf} from './orderDays';
import {lowestNumber, type PageForm, pageRows, type PageValues, SORTS} from './orderPage';
import {type ParticipantFilter, visibilityFilters} from './participants';
import {firstSearchKey, shortened} from './searchIndex';

/** Wider than the dates that can be stored, in any time zone. */
const ALL_TIME: Span = {start: '1969-01-01T00:00:00.000Z', end: '2201-01-01T00:00:00.000Z'};

const place = z.tuple([z.int(), z.int32()]);

/** Either end is a day in the plant's time zone or an exact time, and is included. */
export function spanOf({timeZone}: OrgContext, from?: string, to?: string): Span | undefined {
  const covered = (bound: string): Span =>
    bound.includes('T')
      ? {start: bound, end: new Date(Date.parse(bound) + 1).toISOString()}
      : spanOfDays(bound, bound, timeZone);
  return from || to
    ? {start: (from ? covered(from) : ALL_TIME).start, end: (to ? covered(to) : ALL_TIME).end}
    : undefined;
}

function participantsOf(actor: Actor, {assigneeId, requesterId}: OrderQuery): ParticipantFilter[] {
  const asked: ParticipantFilter[] = [
    ...(assigneeId ? [{userId: assigneeId, as: 'assigned' as const}] : []),
    ...(requesterId ? [{userId: requesterId, as: 'requested' as const}] : []),
  ];
  const implied = ({userId, as}: ParticipantFilter): boolean =>
    asked.some(each => each.userId === userId && (as !== 'requested' || each.as === as));
  return [...asked, ...visibilityFilters(actor).filter(each => !implied(each))];
}

/** In one order and without repeats, so that equal choices make the same query. */
const chosen = <T>(all: readonly T[], asked?: T[]): T[] | undefined =>
  asked && all.filter(each => asked.includes(each));

function formOf(query: OrderQuery): PageForm {
  const {overdue, stranded, calls, offered, waitedLong} = query;
  const possible = (status: Status): boolean =>
    (query.status?.includes(status) ?? true) &&
    (!(overdue || stranded || calls) || isActive(status)) &&
    (!offered || status === 'open' || status === 'on_hold') &&
    (!waitedLong || (status === 'open' && (query.source?.includes('request') ?? true)));
  return {
    statuses: STATUSES.filter(possible),
    priorities: chosen(PRIORITIES, query.priority),
    categories: chosen(CATEGORIES, query.category),
    sources: waitedLong ? ['request'] : chosen(ORDER_SOURCES, query.source),
    stranded,
    calls,
    offered,
    sort: query.sort,
    count: query.limit + 1,
    whole: query.full ?? false,
  };
}

export async function listOrders(
  org: OrgContext,
  actor: Actor,
  query: OrderQuery,
  now: string,
): Promise<Page<OrderRow>> {
  const {db} = org;
  const {key, direction} = SORTS[query.sort];
  const after = query.cursor ? readCursor(query.cursor, place) : undefined;
  const form = formOf(query);
  const {statuses} = form;
  if (statuses.length === 0) {
    return {items: [], nextCursor: null};
  }
  const span = spanOf(org, query.from, query.to);
  const due = spanOf(org, query.dueFrom, query.dueTo);
  const only = searchedNumber(query.q);
  const words = searchTerms(query.q, await machineNames(db, query.q)).map(shortened);
  const search = words.length > 0 ? {words, offset: firstSearchKey(org)} : undefined;

  const limits: Partial<NumberRange>[] = [
    span && (await numberRangeOf(org, 'orderDays', span)),
    due && (await numberRangeOf(org, 'dueDays', due)),
    only && {first: only, last: only},
    after && !key && (direction === 'asc' ? {first: after[1] + 1} : {last: after[1] - 1}),
    // A range keeps the shared search index to this organization, and spares it long-closed matches.
    search && {first: statuses.includes('closed') ? 1 : await lowestNumber(db, statuses)},
  ].flatMap(limit => limit || []);
  const first = Math.max(ALL_NUMBERS.first, ...limits.flatMap(limit => limit.first ?? []));
  const last = Math.min(ALL_NUMBERS.last, ...limits.flatMap(limit => limit.last ?? []));
  if (last < first) {
    return {items: [], nextCursor: null};
  }

  const offset = search?.offset ?? 0;
  const values: PageValues = {
    search,
    assetId: query.assetId,
    locationKey: locationKey(query.location ?? '') || undefined,
    span,
    due: due && {lowest: Date.parse(due.start), highest: Date.parse(due.end) - 1},
    range: limits.length > 0 ? {first: first + offset, last: last + offset} : undefined,
    after: after && key && {key: after[0], number: after[1] + offset},
    dueBefore: query.overdue ? Date.parse(now) : undefined,
    raisedBefore: query.waitedLong ? PRIORITIES.map(each => longWaitStart(each, now)) : undefined,
  };
  const rare = await rareFacet(db, form, values);
  const found = await pageRows(db, {...form, rare}, participantsOf(actor, query), values);
  const sign = direction === 'asc' ? 1 : -1;
  found.sort((a, b) => sign * ((key ? a[key] - b[key] : 0) || a.number - b.number));
  const {items, nextCursor} = pageOf(found, query.limit, row => [key ? row[key] : 0, row.number]);
  return {
    items: query.full ? (items as WholeOrder[]).map(toOrder) : items.map(toOrderRow),
    nextCursor,
  };
}
