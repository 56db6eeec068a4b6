import {IMPORT_FIELDS} from './fields';
import type {ImportKind} from './kinds';
import type {FileRow} from './rows';

/** Of two machines with one tag the first can have it, but of two prices neither is the surer. */
const FIRST_ROW_STANDS: readonly ImportKind[] = ['assets', 'plans'];

type Values = Record<string, unknown>;

const disagreement = (one: Values, other: Values): string | undefined =>
  Object.keys(other).find(
    field => field in one && JSON.stringify(one[field]) !== JSON.stringify(other[field]),
  );

/** Rows about one record become one if they agree, where an empty cell agrees with any. */
export function mergeRepeats(kind: ImportKind, first: FileRow, later: FileRow[]): void {
  const nameOf = (field: string): string =>
    (IMPORT_FIELDS[kind][field]?.label ?? 'value').replace(/,.*/, '').toLowerCase();
  const faultOf = (field: string, {row}: FileRow): FileRow['fault'] => {
    const label = nameOf(field);
    const subject = first.identity?.field ?? field;
    const same = nameOf(subject);
    return {
      field: FIRST_ROW_STANDS.includes(kind) ? subject : field,
      message: `Row ${row} has the same ${same}, but a different ${field === subject ? 'spelling' : label}.`,
    };
  };
  let clash: FileRow['fault'];
  for (const row of later) {
    const field = disagreement(first.values as Values, row.values as Values);
    if (field) {
      row.fault = faultOf(field, first);
      clash ??= faultOf(field, row);
    } else {
      row.repeat = true;
      row.values = Object.assign(first.values, row.values);
    }
  }
  if (!FIRST_ROW_STANDS.includes(kind)) {
    [first, ...later].forEach(row => (row.fault ??= clash));
  }
}
