import {ORDER_SORTS, type OrderFilter, PRIORITIES, STATUSES} from '@mmt/domain';
import {dayOf, noonOn} from '@/format/dates';

/** The list's filters as text, which is how they stand in the URL. */
export type ListParams = Partial<Record<keyof OrderFilter, string>>;

export const NO_FILTERS: Record<keyof OrderFilter, undefined> = {
  q: undefined,
  status: undefined,
  priority: undefined,
  assetId: undefined,
  assigneeId: undefined,
  requesterId: undefined,
  from: undefined,
  to: undefined,
  overdue: undefined,
  stranded: undefined,
  sort: undefined,
};

function among<T extends string>(values: readonly T[], list: string | undefined): T[] | undefined {
  const found = values.filter(value => list?.split(',').includes(value));
  return found.length > 0 ? found : undefined;
}

const day = (text: string | undefined): string | undefined =>
  text && dayOf(noonOn(text)) === text ? text : undefined;

/** A URL can hold anything, so what is not understood is left out. */
export const filterOf = (params: ListParams): OrderFilter => ({
  q: params.q?.trim() || undefined,
  status: among(STATUSES, params.status),
  priority: among(PRIORITIES, params.priority),
  assetId: params.assetId,
  assigneeId: params.assigneeId,
  requesterId: params.requesterId,
  from: day(params.from),
  to: day(params.to),
  overdue: params.overdue === 'true' || undefined,
  stranded: params.stranded === 'true' || undefined,
  sort: among(ORDER_SORTS, params.sort)?.[0],
});

export const isNarrowed = (filter: OrderFilter): boolean =>
  Object.entries(filter).some(([name, value]) => name !== 'sort' && value !== undefined);
