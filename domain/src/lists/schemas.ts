import * as z from 'zod';
import {
  dayField,
  flagParam,
  idField,
  instantField,
  pageQuery,
  RANGE_BACKWARDS,
  runsForward,
  searchParam,
  textField,
} from '../fields';
import {LIMITS} from '../limits';
import {CATEGORIES, PRIORITIES, STATUSES} from '../vocabulary';
import {ORDER_SORTS, ORDER_SOURCES} from './choices';

const id = z.string();

const commaList = <T extends string>(
  values: readonly [T, ...T[]],
): z.ZodOptional<z.ZodType<T[], string>> =>
  z
    .string()
    .transform(list => list.split(',').map(value => value.trim().toLowerCase()))
    .pipe(z.array(z.enum(values)).max(20))
    .optional();

/** A day in the organization's time zone, or an exact time. Both ends are included. */
const bound = z.union([dayField, instantField], 'Give a date, such as 2027-03-01.').optional();

/** An empty one, like an empty search, narrows nothing. */
export const locationParam = textField('The location', 0, LIMITS.name)
  .optional()
  .describe('The whole text, whatever its letter case and spacing');

const inOrder = (from?: string, to?: string): boolean =>
  runsForward({from: from?.slice(0, to?.length), to});

export const orderQuery = pageQuery
  .extend({
    status: commaList(STATUSES),
    priority: commaList(PRIORITIES),
    assetId: idField.optional(),
    assigneeId: idField.optional(),
    requesterId: idField.optional(),
    location: locationParam,
    category: commaList(CATEGORIES),
    source: commaList(ORDER_SOURCES),
    from: bound,
    to: bound,
    dueFrom: bound,
    dueTo: bound,
    q: searchParam,
    overdue: flagParam.optional(),
    stranded: flagParam.optional().describe('Active, with an assignee who cannot take work'),
    calls: flagParam.optional().describe('Machine-down or Critical, and not answered'),
    offered: flagParam.optional().describe('Open, or handed over'),
    waitedLong: flagParam
      .optional()
      .describe("Open requests that are older than their priority's suggested time"),
    sort: z.enum(ORDER_SORTS).default('newest'),
    full: flagParam.optional().describe('Answer with whole orders'),
  })
  .refine(({from, to}) => inOrder(from, to), RANGE_BACKWARDS)
  .refine(({dueFrom, dueTo}) => inOrder(dueFrom, dueTo), {...RANGE_BACKWARDS, path: ['dueTo']});
export type OrderQuery = z.infer<typeof orderQuery>;
export type OrderFilter = Partial<Omit<OrderQuery, 'limit' | 'cursor' | 'full'>>;

const byStatus = z.record(z.enum(STATUSES), z.int());

export const overviewSchema = z.object({
  byStatus,
  overdue: z.int(),
  nextDueAt: z.iso.datetime().nullable().describe('When the next active order falls due'),
  stranded: z.int().describe('Active orders with an assignee who can no longer take work'),
  strandedPlans: z.int(),
  load: z.record(id, z.int()).describe('Active orders for each assignee'),
});
export type Overview = z.infer<typeof overviewSchema>;
