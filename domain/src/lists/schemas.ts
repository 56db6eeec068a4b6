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
} from '../fields';
import {PRIORITIES, STATUSES} from '../vocabulary';

const id = z.string();

/** `urgency` is by priority, then due date. Orders with no due date sort last. */
export const ORDER_SORTS = ['newest', 'oldest', 'urgency', 'due'] as const;
export type OrderSort = (typeof ORDER_SORTS)[number];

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

export const orderQuery = pageQuery
  .extend({
    status: commaList(STATUSES),
    priority: commaList(PRIORITIES),
    assetId: idField.optional(),
    assigneeId: idField.optional(),
    requesterId: idField.optional(),
    from: bound,
    to: bound,
    q: searchParam,
    overdue: flagParam.optional(),
    stranded: flagParam.optional().describe('Active, with an assignee who cannot take work'),
    sort: z.enum(ORDER_SORTS).default('newest'),
    full: flagParam.optional().describe('Answer with whole orders'),
  })
  .refine(({from, to}) => runsForward({from: from?.slice(0, to?.length), to}), RANGE_BACKWARDS);
export type OrderQuery = z.infer<typeof orderQuery>;
export type OrderFilter = Partial<Omit<OrderQuery, 'limit' | 'cursor' | 'full'>>;

const byStatus = z.record(z.enum(STATUSES), z.int());

export const overviewSchema = z.object({
  byStatus,
  overdue: z.int(),
  stranded: z.int().describe('Active orders with an assignee who can no longer take work'),
  strandedPlans: z.int(),
  load: z.record(id, z.int()).describe('Active orders for each assignee'),
});
export type Overview = z.infer<typeof overviewSchema>;
