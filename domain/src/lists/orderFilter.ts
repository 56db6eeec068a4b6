import {dayIn, HOUR_MS, timePlus} from '../calendar';
import {DUE_HOURS, isOverdue} from '../lifecycle';
import {isCall} from '../orders/calls';
import type {OrderRow} from '../orders/schemas';
import {isOnOffer, wasReported} from '../permissions';
import {isActive, PRIORITIES, type Priority} from '../vocabulary';
import type {OrderSort} from './choices';
import {recordSearch} from './recordSearch';
import type {OrderFilter} from './schemas';
import {type NamesMachine, searcher} from './search';
import {locationKey} from './words';

/** "#12" asks for that one order, where "12" also finds order 120 and a machine tagged 12. */
export function searchedNumber(search = ''): number | undefined {
  const digits = /^#\s*([1-9]\d{0,8})$/.exec(search.trim())?.[1];
  return digits ? Number(digits) : undefined;
}

export type SearchedOrder = Pick<
  OrderRow,
  'number' | 'title' | 'description' | 'resolutionNote' | 'asset'
>;

/** What a search for an order looks through. */
export const orderSearchText = ({asset, ...order}: SearchedOrder): string =>
  [
    order.title,
    order.number,
    order.description,
    order.resolutionNote,
    asset.name,
    asset.tag,
    asset.location,
  ].join('\n');

const orderSearch = recordSearch(orderSearchText);

/** An Open request of this priority that was raised before then has waited too long. */
export const longWaitStart = (priority: Priority, now: string): string =>
  timePlus(now, -DUE_HOURS[priority] * HOUR_MS);

const hasWaitedLong = (order: OrderRow, now: string): boolean =>
  order.status === 'open' &&
  order.source === 'request' &&
  order.createdAt < longWaitStart(order.priority, now);

export interface FilterSetting {
  now: string;
  timeZone: string;
  canTakeWork(userId: string): boolean;
  namesMachine?: NamesMachine;
}

/** The list's filters for orders in hand, which is how a device filters while offline. */
export function orderMatcher(
  filter: OrderFilter,
  setting: FilterSetting,
): (order: OrderRow) => boolean {
  const like = (time: string, bound: string): string =>
    bound.includes('T') ? time : dayIn(time, setting.timeZone);
  const within = (time: string | null, from?: string, to?: string): boolean =>
    (!from || (time !== null && like(time, from) >= from)) &&
    (!to || (time !== null && like(time, to) <= to));
  const location = filter.location && locationKey(filter.location);
  const number = searchedNumber(filter.q);
  const hasWords = filter.q && searcher(filter.q, setting.namesMachine);
  return order =>
    (!filter.status || filter.status.includes(order.status)) &&
    (!filter.priority || filter.priority.includes(order.priority)) &&
    (!filter.category || filter.category.includes(order.category)) &&
    (!filter.source || filter.source.includes(order.source)) &&
    (!filter.assetId || filter.assetId === order.assetId) &&
    (!filter.assigneeId || order.assigneeIds.includes(filter.assigneeId)) &&
    (!filter.requesterId || (filter.requesterId === order.requesterId && wasReported(order))) &&
    (!filter.calls || isCall(order)) &&
    (!filter.offered || isOnOffer(order)) &&
    (!filter.waitedLong || hasWaitedLong(order, setting.now)) &&
    (!filter.overdue || isOverdue(order, setting.now)) &&
    (!filter.stranded ||
      (isActive(order.status) && !order.assigneeIds.every(setting.canTakeWork))) &&
    (!location || location === locationKey(order.asset.location)) &&
    within(order.createdAt, filter.from, filter.to) &&
    within(order.dueAt, filter.dueFrom, filter.dueTo) &&
    (number ?? order.number) === order.number &&
    (!hasWords || hasWords(orderSearch.keyOf(order)));
}

type Comparison = (a: OrderRow, b: OrderRow) => number;

/** The number of an order that has not reached the server. It will be the newest. */
export const UNNUMBERED = 0;

const LAST = Number.MAX_SAFE_INTEGER;
const place = (order: OrderRow): number => (order.number === UNNUMBERED ? LAST : order.number);

/** Times compare as text, and this after all of them. */
const NEVER = '~';
const byTime = (a: string, b: string): number => Number(a > b) - Number(a < b);

const oldest: Comparison = (a, b) => place(a) - place(b) || byTime(a.createdAt, b.createdAt);
const due: Comparison = (a, b) => byTime(a.dueAt ?? NEVER, b.dueAt ?? NEVER) || oldest(a, b);

export const ORDER_COMPARISONS: Record<OrderSort, Comparison> = {
  oldest,
  newest: (a, b) => oldest(b, a),
  due,
  urgency: (a, b) => PRIORITIES.indexOf(b.priority) - PRIORITIES.indexOf(a.priority) || due(a, b),
};
