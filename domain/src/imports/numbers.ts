import {CURRENCIES} from '../currencies';
import type {Cell} from './cells';
import type {Convention} from './schemas';

const CURRENCY_SIGN = /[A-Z]{0,3}\p{Sc}|(?:kr|zł|Kč|Ft|Fr|lei|Rs|Rp|RM|TL|руб)\.?|^R(?= ?\d)/u;

const written = (decimal: string, group: string): RegExp =>
  new RegExp(
    `^(\\d*|[1-9]\\d{0,2}([${group}' ])(?:\\d{2,3}\\2)*\\d{3})(?:[${decimal}](\\d*|-+))?(e[-+]?\\d+)?$`,
    'i',
  );
const WITH_POINT = written('.', ',');
const WITH_COMMA = written(',', '.');

/** As typed, as SAP writes it, and as accountants do. */
const NEGATIVE = /^[-−] *(.*)$|^(.*\d)-$|^\( *(.*?) *\)$/;

const LONGEST = 60;

/** The number in a cell, with or without a currency. Undefined if it is none in this convention. */
export function numberIn(cell: Cell, convention: Convention): number | undefined {
  if (typeof cell === 'number') {
    // A formula's result has decimals that its sheet never showed.
    return Number(cell.toFixed(4));
  }
  if (cell.length > LONGEST) {
    return undefined;
  }
  const bare = cell
    .normalize('NFKC')
    .replace(CURRENCY_SIGN, '')
    .replace(/[A-Z]{3}/, code => (CURRENCIES.includes(code) ? '' : code))
    .replace(/\/ ?(h|hr|hour)$/i, '')
    .replaceAll('’', "'")
    .trim();
  if (bare === '-') {
    return 0;
  }
  const size = bare.replace(NEGATIVE, '$1$2$3');
  const [, whole, , fraction = '', exponent = ''] =
    (convention === 'decimalComma' ? WITH_COMMA : WITH_POINT).exec(size) ?? [];
  if (whole === undefined || !/\d/.test(whole + fraction)) {
    return undefined;
  }
  const value = Number(`0${whole.replace(/\D/g, '')}.${fraction.replace(/\D/g, '')}0${exponent}`);
  // Programs print 407.4 as 407.40000000000003.
  return Number(value.toPrecision(14)) * (size === bare ? 1 : -1) || 0;
}

/** Writes a number so that it has one reading: 1.234 would be a thousand to some. */
export const unmistakable = (value: number): string =>
  String(value).replace(/^-?[1-9]\d{0,2}\.\d{3}$/, text => `${text}0`);
