import * as z from 'zod';
import {IMPORT_KINDS} from './kinds';

/** The two ways in which a column of each type can be written. */
export const CONVENTIONS = {
  date: ['dayFirst', 'monthFirst'],
  number: ['decimalPoint', 'decimalComma'],
} as const;

const convention = z.enum([...CONVENTIONS.date, ...CONVENTIONS.number]);
export type Convention = z.infer<typeof convention>;

const jsonField = <T>(schema: z.ZodType<T>, message: string): z.ZodType<T, string> =>
  z.string(message).transform((text, context) => {
    try {
      return schema.parse(JSON.parse(text));
    } catch {
      context.addIssue(message);
      return z.NEVER;
    }
  });

/** What a person can say about a file. All but its kind is otherwise worked out from it. */
export const importChoices = z.object({
  kind: z.enum(IMPORT_KINDS, `Say what the file holds: ${IMPORT_KINDS.join(', ')}.`),
  columns: jsonField(
    z.record(z.string(), z.string().nullable()),
    'columns must be JSON from fields to headings, such as {"name": "Machine"}.',
  ).optional(),
  conventions: jsonField(
    z.record(z.string(), convention),
    'conventions must be JSON such as {"createdAt": "dayFirst", "cost": "decimalComma"}.',
  ).optional(),
  sheet: z.string().max(200).optional(),
  encoding: z.string().max(40).optional(),
});
export type ImportChoices = z.infer<typeof importChoices>;

const columnReadingSchema = z.object({
  field: z.string(),
  column: z.string(),
  type: z.enum(['date', 'number']),
  convention: convention.nullable().describe('Null if it makes no difference, or is not known'),
  undecided: z.boolean().describe('Rows are problems until `conventions` names one'),
  example: z.string(),
  readAs: z.string().nullable(),
});
export type ColumnReading = z.infer<typeof columnReadingSchema>;

const importProblemSchema = z.object({row: z.int(), column: z.string(), message: z.string()});
export type ImportProblem = z.infer<typeof importProblemSchema>;

export const ROW_OUTCOMES = ['create', 'update', 'same', 'problem'] as const;
export type RowOutcome = (typeof ROW_OUTCOMES)[number];

/** How a file was read. */
const fileLayoutSchema = z.object({
  sheets: z.array(z.string()).describe('Empty for a text file'),
  sheet: z.string().nullable(),
  encoding: z.string().nullable().describe('Null for a workbook'),
  headings: z.array(z.string()),
  columns: z.record(z.string(), z.string()),
  readings: z.array(columnReadingSchema),
});
export type FileLayout = z.infer<typeof fileLayoutSchema>;

export const importSchema = fileLayoutSchema.extend({
  id: z.string(),
  kind: z.enum(IMPORT_KINDS),
  state: z.enum(['preview', 'running', 'done', 'failed']),
  counts: z.record(z.enum(ROW_OUTCOMES), z.int()),
  problems: z.array(importProblemSchema).describe('The first 200'),
  firstRows: z.array(
    z.object({
      row: z.int(),
      outcome: z.enum(ROW_OUTCOMES),
      values: z.record(z.string(), z.union([z.string(), z.number()])),
    }),
  ),
  progress: z.object({done: z.int(), total: z.int()}).describe('Of the new and changed rows'),
  failure: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type ImportRecord = z.infer<typeof importSchema>;
