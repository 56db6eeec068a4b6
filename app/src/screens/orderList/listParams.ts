import {
  CATEGORIES,
  ORDER_SORTS,
  ORDER_SOURCES,
  type OrderFilter,
  PRIORITIES,
  STATUSES,
} from '@mmt/domain';
import {dayOf, noonOn} from '@/format/dates';

/** The list's filters as text, which is how they stand in the URL, and the order open beside it. */
export type ListParams = Partial<Record<keyof OrderFilter | 'open', string>>;

function among<T extends string>(values: readonly T[], list: string | undefined): T[] | undefined {
  const found = values.filter(value => list?.split(',').includes(value));
  return found.length > 0 ? found : undefined;
}

const day = (text: string | undefined): string | undefined =>
  text && dayOf(noonOn(text)) === text ? text : undefined;

const flag = (text: string | undefined): true | undefined => text === 'true' || undefined;

/** A URL can hold anything, so what is not understood is left out. */
export const filterOf = (
  params: ListParams,
): {[Name in keyof Required<OrderFilter>]: OrderFilter[Name]} => ({
  q: params.q?.trim() || undefined,
  status: among(STATUSES, params.status),
  priority: among(PRIORITIES, params.priority),
  category: among(CATEGORIES, params.category),
  source: among(ORDER_SOURCES, params.source),
  location: params.location?.trim() || undefined,
  assetId: params.assetId || undefined,
  assigneeId: params.assigneeId || undefined,
  requesterId: params.requesterId || undefined,
  from: day(params.from),
  to: day(params.to),
  dueFrom: day(params.dueFrom),
  dueTo: day(params.dueTo),
  overdue: flag(params.overdue),
  stranded: flag(params.stranded),
  calls: flag(params.calls),
  offered: flag(params.offered),
  waitedLong: flag(params.waitedLong),
  sort: among(ORDER_SORTS, params.sort)?.[0],
});

/** Every filter, undefined. */
export const NO_FILTERS = filterOf({}) as ListParams;

export const isNarrowed = (filter: OrderFilter): boolean =>
  Object.entries(filter).some(([name, value]) => name !== 'sort' && value !== undefined);
