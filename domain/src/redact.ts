import type {Order} from './orders/schemas';
import {type Actor, mayReadDuplicates, seesCosts} from './permissions';

const MONEY = ['hourlyRate', 'rate', 'rateSnapshot', 'unitCost', 'unitCostSnapshot'];
const MONEY_IN_TOTALS = ['labour', 'parts', 'total'];

/**
 * Any reply, live message or stored copy, without the parts of it that this user may not see: money,
 * an asset's notes, and the reports of an order's duplicates. What hides nothing keeps its identity.
 */
export function redactFor<T>(viewer: Actor, whole: T): T {
  const hidden = new Set([...(seesCosts(viewer) ? [] : MONEY), ...(viewer.guest ? ['notes'] : [])]);
  const hiddenInTotals = new Set(seesCosts(viewer) ? [] : MONEY_IN_TOTALS);

  function visit(value: unknown, nulled: Set<string>): unknown {
    if (typeof value !== 'object' || value === null) {
      return value;
    }
    let copy: Record<string, unknown> | undefined;
    for (const key in value) {
      const field: unknown = value[key as keyof typeof value];
      let shown = nulled.has(key) ? null : visit(field, key === 'totals' ? hiddenInTotals : hidden);
      if (
        key === 'duplicates' &&
        (field as unknown[]).length > 0 &&
        !mayReadDuplicates(value as Order, viewer)
      ) {
        shown = [];
      }
      if (shown !== field) {
        copy ??= (Array.isArray(value) ? [...value] : {...value}) as Record<string, unknown>;
        copy[key] = shown;
      }
    }
    return copy ?? value;
  }

  return viewer.role === 'manager' ? whole : (visit(whole, hidden) as T);
}
