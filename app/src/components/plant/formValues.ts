import {messagesByField} from '@mmt/domain';
import type {ZodType} from 'zod';

export type Messages = Record<string, string | undefined>;

/** How a form's values are read and judged. */
export interface FormRules<Values, Input> {
  /** The schema that the server also uses. */
  schema: ZodType<Input>;
  /** Turns what was typed into what the schema expects. Without it, they are the same. */
  toInput?(values: Values): unknown;
  /** Rules that the schema cannot see. */
  check?(values: Values): Messages;
}

const fieldsOf = (value: unknown): Record<string, unknown> => Object(value);

const differs = (name: string, now: unknown, before: unknown): boolean =>
  JSON.stringify(fieldsOf(now)[name]) !== JSON.stringify(fieldsOf(before)[name]);

/** The fields of `now` that are not as they were. */
export const editsOf = <T>(now: T, before: unknown): Partial<T> =>
  Object.fromEntries(
    Object.entries(fieldsOf(now)).filter(([name]) => differs(name, now, before)),
  ) as Partial<T>;

const rawInput = <Values>(rules: FormRules<Values, unknown>, values: Values): unknown =>
  rules.toInput?.(values) ?? values;

/** Undefined while the values break a rule of the schema. */
export const inputOf = <Values, Input>(
  rules: FormRules<Values, Input>,
  values: Values,
): Input | undefined => rules.schema.safeParse(rawInput(rules, values)).data;

/** The fields of the input that were touched, and that mean something else than they did. */
export function changesOf<Values, Input>(
  rules: FormRules<Values, Input>,
  values: Values,
  initial: Values,
): Partial<Input> {
  const [typed, shown] = [rawInput(rules, values), rawInput(rules, initial)];
  const changes = editsOf(inputOf(rules, values), inputOf(rules, initial));
  return Object.fromEntries(
    Object.entries(fieldsOf(changes)).filter(([name]) => differs(name, typed, shown)),
  ) as Partial<Input>;
}

export function messagesOf<Values>(rules: FormRules<Values, unknown>, values: Values): Messages {
  const {error} = rules.schema.safeParse(rawInput(rules, values));
  const messages: Messages = error ? messagesByField(error) : {};
  for (const issue of error?.issues ?? []) {
    const name = String(issue.path[0]);
    const blank = String(fieldsOf(values)[name]).trim() === '';
    if (blank && issue.code === 'invalid_type' && issue.expected === 'number') {
      messages[name] = 'Enter a number.';
    }
  }
  const checked = Object.entries(rules.check?.(values) ?? {}).filter(([, message]) => message);
  return {...messages, ...Object.fromEntries(checked)};
}
