import * as z from 'zod';
import {LIMITS} from './limits';
import {decimalPlaces} from './money';

/** NUL and unpaired surrogates, which no database stores faithfully. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

const INVISIBLE = /^[\s\u200B-\u200F\u2060]*$/;

const figure = (value: number): string => value.toLocaleString('en-US');

export const idField = z.string().regex(/^[\w-]{1,64}$/, 'This is not a valid id.');

/** Text is trimmed at its ends and otherwise kept as typed. */
export function textField(label: string, min: number, max: number): z.ZodString {
  return z
    .string(min > 0 ? `${label} is required.` : `${label} must be text.`)
    .trim()
    .overwrite(text => (INVISIBLE.test(text) ? '' : text))
    .min(min, min > 1 ? `${label} needs at least ${min} characters.` : `${label} is required.`)
    .max(max, `${label} can have at most ${figure(max)} characters.`)
    .refine(text => !UNSTORABLE.test(text), `${label} holds a character that cannot be stored.`);
}

/** Left out stays undefined; empty becomes null. */
export const optionalTextField = (
  label: string,
  max: number,
): z.ZodOptional<z.ZodType<string | null, string | null>> =>
  textField(label, 0, max)
    .nullable()
    .transform(text => text || null)
    .optional();

export function numberField(label: string, min: number, max: number, places: number): z.ZodNumber {
  const range = `${label} must be from ${figure(min)} to ${figure(max)}.`;
  return z
    .number(`${label} must be a number.`)
    .min(min, range)
    .max(max, range)
    .refine(
      value => decimalPlaces(value) <= places,
      places === 0
        ? `${label} must be a whole number.`
        : `${label} can have at most ${places} decimals.`,
    );
}

export const priceField = (label: string): z.ZodNumber => numberField(label, 0, LIMITS.price, 4);

/** A rate or an amount in a reply. */
export const moneySchema = z.number().nullable().describe('Null for someone who may not see costs');

const inEra = (iso: string): boolean => iso >= '1970' && iso < '2200';
const OUT_OF_ERA = 'The date must be between 1970 and 2199.';

/** Any offset is accepted, and the result is UTC, so that times compare as text. */
export const instantField = z.iso
  .datetime({offset: true, error: 'Give a date and time, such as 2027-03-01T08:00:00Z.'})
  .refine(inEra, OUT_OF_ERA)
  .transform(iso => new Date(iso).toISOString());

export const dayField = z.iso.date('Give a date, such as 2027-03-01.').refine(inEra, OUT_OF_ERA);

export const emailField = z
  .string('E-mail is required.')
  .trim()
  .toLowerCase()
  .max(254, 'This e-mail address is too long.')
  .regex(z.regexes.html5Email, 'Enter an e-mail address, such as name@example.com.');

export const tagField = textField('Tag', 1, LIMITS.tag);

export const flagParam = z.stringbool('Use true or false.');

const PAGE_SIZES = `limit must be a whole number from 1 to ${LIMITS.pageMax}.`;

export const pageQuery = z.object({
  limit: z.coerce
    .number(PAGE_SIZES)
    .int(PAGE_SIZES)
    .min(1, PAGE_SIZES)
    .max(LIMITS.pageMax, PAGE_SIZES)
    .default(LIMITS.pageDefault),
  cursor: z.string().max(1000).optional(),
});

export const searchParam = textField('The search', 0, LIMITS.tag).optional();

export const RANGE_BACKWARDS = {path: ['to'], error: 'The range ends before it starts.'};

export const runsForward = ({from, to}: {from?: string; to?: string}): boolean =>
  !from || !to || from <= to;

/** The first message for each field. */
export function messagesByField(error: z.ZodError): Record<string, string> {
  const fields: Record<string, string> = {};
  for (const issue of error.issues) {
    fields[String(issue.path[0] ?? '')] ??= issue.message;
  }
  return fields;
}
