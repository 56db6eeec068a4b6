import type {Order} from './orders/schemas';
import {type Actor, mayReadDuplicates, seesCosts} from './permissions';

const MONEY = new Set(['hourlyRate', 'rate', 'rateSnapshot', 'unitCost', 'unitCostSnapshot']);
const MONEY_IN_TOTALS = new Set(['labour', 'parts', 'total']);

/**
 * Any reply, live message or stored copy, without the parts of it that this user may not see: money,
 * and the reports of an order's duplicates. Whatever hides nothing keeps its identity.
 */
export function redactFor<T>(viewer: Actor, whole: T): T {
  const hidesMoney = !seesCosts(viewer);

  function visit(value: unknown, money: Set<string>): unknown {
    if (typeof value !== 'object' || value === null) {
      return value;
    }
    let copy: Record<string, unknown> | undefined;
    for (const [key, field] of Object.entries(value)) {
      let shown =
        hidesMoney && money.has(key)
          ? null
          : visit(field, key === 'totals' ? MONEY_IN_TOTALS : MONEY);
      if (key === 'duplicates' && field?.length > 0 && !mayReadDuplicates(value as Order, viewer)) {
        shown = [];
      }
      if (shown !== field) {
        copy ??= Object.assign(Array.isArray(value) ? [] : {}, value) as Record<string, unknown>;
        copy[key] = shown;
      }
    }
    return copy ?? value;
  }

  return viewer.role === 'manager' ? whole : (visit(whole, MONEY) as T);
}
