import {dayIn} from '../calendar';
import {isOverdue} from '../lifecycle';
import type {OrderFilter, OrderSort} from './schemas';
import type {OrderRow} from '../orders/schemas';
import {matchesSearch} from './search';
import {isActive, PRIORITIES} from '../vocabulary';

/** "#12" asks for that one order, where "12" also finds order 120 and a machine tagged 12. */
export function searchedNumber(search = ''): number | undefined {
  const digits = /^#\s*([1-9]\d{0,8})$/.exec(search.trim())?.[1];
  return digits ? Number(digits) : undefined;
}

/** What a search for an order looks through. */
export const orderSearchText = (
  order: Pick<OrderRow, 'number' | 'title' | 'description'> & {asset: {name: string; tag: string}},
): string =>
  [order.number, order.title, order.description, order.asset.name, order.asset.tag].join(' ');

export interface FilterSetting {
  now: string;
  timeZone: string;
  canTakeWork(userId: string): boolean;
}

/** The list's filters for one order in hand, which is how a device filters while offline. */
export function matchesFilter(
  order: OrderRow,
  filter: OrderFilter,
  setting: FilterSetting,
): boolean {
  const raised = (bound: string): string =>
    bound.includes('T') ? order.createdAt : dayIn(order.createdAt, setting.timeZone);
  return (
    (!filter.status || filter.status.includes(order.status)) &&
    (!filter.priority || filter.priority.includes(order.priority)) &&
    (!filter.assetId || filter.assetId === order.assetId) &&
    (!filter.assigneeId || order.assigneeIds.includes(filter.assigneeId)) &&
    (!filter.requesterId || filter.requesterId === order.requesterId) &&
    (!filter.overdue || isOverdue(order, setting.now)) &&
    (!filter.stranded ||
      (isActive(order.status) && !order.assigneeIds.every(setting.canTakeWork))) &&
    (!filter.from || raised(filter.from) >= filter.from) &&
    (!filter.to || raised(filter.to) <= filter.to) &&
    (searchedNumber(filter.q) ?? order.number) === order.number &&
    (!filter.q || matchesSearch(orderSearchText(order), filter.q))
  );
}

type Comparison = (a: OrderRow, b: OrderRow) => number;

/** The number of an order that has not reached the server. It will be the newest. */
export const UNNUMBERED = 0;

const LAST = Number.MAX_SAFE_INTEGER;
const place = (order: OrderRow): number => (order.number === UNNUMBERED ? LAST : order.number);
const deadline = (order: OrderRow): number => (order.dueAt ? Date.parse(order.dueAt) : LAST);

const oldest: Comparison = (a, b) =>
  place(a) - place(b) || Date.parse(a.createdAt) - Date.parse(b.createdAt);
const due: Comparison = (a, b) => deadline(a) - deadline(b) || oldest(a, b);

export const ORDER_COMPARISONS: Record<OrderSort, Comparison> = {
  oldest,
  newest: (a, b) => oldest(b, a),
  due,
  urgency: (a, b) => PRIORITIES.indexOf(b.priority) - PRIORITIES.indexOf(a.priority) || due(a, b),
};
