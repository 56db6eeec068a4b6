import {unmet} from '../errors';
import {type Cell, isPlaceholder, quoted, unescapeCell} from './cells';
import {dateIn} from './dates';
import type {ImportField} from './fields';
import {numberIn} from './numbers';
import {type ColumnReading, type Convention, CONVENTIONS} from './schemas';

export interface ColumnReader {
  /** Undefined for an empty cell. It throws why a cell cannot be read. */
  read(cell: Cell): Cell | undefined;
  /** Of a column with dates or numbers in it. */
  reading?: Omit<ColumnReading, 'field' | 'column'>;
}

const FORMULA_ERROR = /^#(DIV\/0!|NAME\?|NULL!|NUM!|REF!|VALUE!)$/;
const ROUNDED_CODE = /^\d[.,]\d+E\+\d+$/;

/** SAP's way to write no date. */
const NO_DATE = /^0[-0./: ]*$/;

const TYPES = {
  date: {
    parse: dateIn,
    such: 'a date, such as 2027-03-01',
    ask: 'the day or the month comes first',
  },
  number: {parse: numberIn, such: 'a number', ask: 'a point or a comma marks the decimals'},
};

const WRITTEN: Record<Convention, string> = {
  dayFirst: 'a date with the day first',
  monthFirst: 'a date with the month first',
  decimalPoint: 'a number with a decimal point',
  decimalComma: 'a number with a decimal comma',
};

function textReader(field: string, {type, required}: ImportField): ColumnReader {
  const inFull = new Intl.NumberFormat('en', {useGrouping: false, maximumSignificantDigits: 16});
  return {
    read(cell) {
      if (typeof cell === 'number') {
        return inFull.format(cell);
      }
      if (FORMULA_ERROR.test(cell)) {
        throw unmet(field, `${quoted(cell)} is what a broken formula leaves. Type the value.`);
      }
      if (type === 'code' && ROUNDED_CODE.test(cell)) {
        throw unmet(field, `A spreadsheet has rounded this to ${quoted(cell)}. Type it as text.`);
      }
      return cell === '' || (!required && isPlaceholder(cell)) ? undefined : unescapeCell(cell);
    },
  };
}

/** The cells that can be read only one way decide for those that could be read either way. */
function conventionReader(
  field: string,
  type: 'date' | 'number',
  cells: Cell[],
  chosen: Convention | undefined,
): ColumnReader {
  const {parse, such, ask} = TYPES[type];
  const pair: readonly Convention[] = CONVENTIONS[type];
  const readings = new Map<Cell, (Cell | undefined)[]>();
  const shown = new Set<Convention | undefined>();
  let twofold: Cell | undefined;
  for (const cell of new Set(cells)) {
    if (cell === '' || isPlaceholder(cell) || (type === 'date' && NO_DATE.test(String(cell)))) {
      continue;
    }
    const [one, other] = pair.map(each => parse(cell, each));
    readings.set(cell, [one, other]);
    if (one !== other && (one === undefined || other === undefined)) {
      shown.add(pair[one === undefined ? 1 : 0]);
    } else if (one !== other) {
      twofold ??= cell;
    }
  }
  const convention =
    pair.find(each => each === chosen) ?? pair.find(each => shown.size === 1 && shown.has(each));

  const valuesOf = (cell: Cell): Cell[] => {
    const both = readings.get(cell) ?? [];
    const kept = convention ? [both[pair.indexOf(convention)]] : [...new Set(both)];
    return kept.filter(value => value !== undefined);
  };
  const example = twofold ?? [...readings.keys()].find(cell => valuesOf(cell).length > 0);
  const undecided = !convention && twofold !== undefined;

  return {
    read(cell) {
      const [value, rival] = valuesOf(cell);
      if (rival !== undefined) {
        throw unmet(field, `${quoted(cell)} could be ${value} or ${rival}. Say whether ${ask}.`);
      }
      if (value === undefined && readings.has(cell)) {
        const otherwise = convention && readings.get(cell)?.some(each => each !== undefined);
        throw unmet(field, `${quoted(cell)} is not ${otherwise ? WRITTEN[convention] : such}.`);
      }
      return value;
    },
    ...(example !== undefined && {
      reading: {
        type,
        convention: convention ?? null,
        undecided,
        example: String(example),
        readAs: undecided ? null : String(valuesOf(example)[0]),
      },
    }),
  };
}

export const columnReader = (
  field: string,
  spec: ImportField,
  cells: Cell[],
  chosen: Convention | undefined,
): ColumnReader =>
  spec.type === 'date' || spec.type === 'number'
    ? conventionReader(field, spec.type, cells, chosen)
    : textReader(field, spec);
