import {type DecimalMark, readNumber, writeNumber} from '@mmt/domain';

let mark: DecimalMark | undefined;

/** Not a constant, since the first use of the locale's data is too slow for start-up. */
const localMark = (): DecimalMark => (mark ??= (1.5).toLocaleString().includes(',') ? ',' : '.');

/** What was typed, for a schema to judge: undefined when empty, NaN when it is no number. */
export const typedValue = (text: string): number | undefined =>
  text.trim() === '' ? undefined : (readNumber(text, localMark())?.value ?? NaN);

export const fieldText = (value: number | null | undefined): string =>
  value === null || value === undefined ? '' : writeNumber(value, localMark());

/** Shows back a number that could have meant two things. */
export function readingHint(text: string): string | undefined {
  const typed = readNumber(text, localMark());
  if (!typed?.ambiguous) {
    return undefined;
  }
  const kind = Number.isInteger(typed.value) ? 'a whole number' : 'with decimals';
  return `Read as ${fieldText(typed.value)} (${kind}).`;
}

export const figureText = (value: number): string =>
  value.toLocaleString(undefined, {maximumFractionDigits: 4});

export const meterText = (hours: number | null): string =>
  hours === null ? 'No reading yet' : `${figureText(hours)} h`;

const moneyFormats = new Map<string, Intl.NumberFormat>();

/** Two decimals in every currency, and up to four where a rate or unit cost has them. */
export function moneyText(amount: number, currency: string): string {
  const format =
    moneyFormats.get(currency) ??
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 4,
    });
  moneyFormats.set(currency, format);
  return format.format(amount);
}
