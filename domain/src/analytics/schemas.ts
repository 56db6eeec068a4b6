import * as z from 'zod';
import {dayField, idField, pageQuery, RANGE_BACKWARDS, runsForward} from '../fields';
import {locationParam} from '../lists/schemas';
import {assetFacts, orderRowSchema} from '../orders/schemas';
import {PRIORITIES, STATUSES} from '../vocabulary';

const id = z.string();
const time = z.iso.datetime();
const day = z.iso.date();

const machine = {assetId: id, name: z.string(), tag: z.string()};
const assetCost = z.object({...machine, orderCount: z.int(), cost: z.number()});
const loss = {minutes: z.int(), stops: z.int()};

const downMinutesSchema = z.object({
  minutes: z.int(),
  waitingMinutes: z.int(),
  repairMinutes: z.int(),
  holdMinutes: z.int(),
});
export type DownMinutes = z.infer<typeof downMinutesSchema>;

/** What became of a preventive order. One that is unfinished after its due date is late. */
export const OUTCOMES = ['onTime', 'late', 'cancelled', 'notDueYet'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const analyticsSchema = z.object({
  orderCount: z.int(),
  byStatus: z.record(z.enum(STATUSES), z.int()),
  byPriority: z.record(z.enum(PRIORITIES), z.int()),
  meanResolutionMinutes: z.int().nullable(),
  answeredCalls: z.int(),
  meanAnswerSeconds: z.int().nullable(),
  totalCost: z.number().describe('What was logged and corrected in the range'),
  byAsset: z.array(assetCost).describe('Costliest first'),
  topAssets: z.array(assetCost).describe('The five costliest that cost anything'),
  compliance: z.number().nullable(),
  preventiveDue: z.int(),
  preventiveOnTime: z.int(),
  preventiveLate: z.int(),
  preventiveCancelled: z.int(),
  preventiveNotDueYet: z.int(),
  monthly: z
    .array(z.object({month: z.string(), cost: z.number()}))
    .describe('Every month of the range, as YYYY-MM'),
  downtime: downMinutesSchema.extend({
    stops: z.int().describe('Those that began in the range'),
    mttrMinutes: z.int().nullable(),
    mtbfMinutes: z.int().nullable(),
  }),
  downtimeByMonth: z.array(downMinutesSchema.extend({month: z.string()})),
  downtimeByAsset: z.array(z.object({...machine, ...loss})).describe('The ten that lost most'),
  downtimeByLocation: z.array(z.object({location: z.string(), ...loss})).describe('Worst first'),
  backlog: z
    .array(
      z.object({
        minDays: z.int(),
        maxDays: z.int().nullable(),
        from: day.nullable(),
        to: day.nullable(),
        count: z.int(),
      }),
    )
    .describe("Today's active orders by age, whatever the range"),
});
export type Analytics = z.infer<typeof analyticsSchema>;

export const analyticsQuery = z
  .object({from: dayField, to: dayField, assetId: idField.optional(), location: locationParam})
  .refine(runsForward, RANGE_BACKWARDS);
export type AnalyticsQuery = z.infer<typeof analyticsQuery>;

export const stopQuery = analyticsQuery.safeExtend(pageQuery.shape);

/** Its minutes are those inside the range that was asked for. */
export const stopSchema = downMinutesSchema.extend({
  assetId: id,
  asset: assetFacts,
  startedAt: time,
  endedAt: time.nullable(),
  lengthMinutes: z.int().describe('The whole stop, or up to now'),
  orderCount: z.int(),
  orders: z
    .array(orderRowSchema.pick({id: true, number: true, title: true}))
    .describe('Its first 20'),
});
export type Stop = z.infer<typeof stopSchema>;

/** The figures whose orders the order list cannot show. */
export const ORDER_FIGURES = ['cost', 'resolution', 'answer', 'preventive', ...OUTCOMES] as const;
export type OrderFigure = (typeof ORDER_FIGURES)[number];

export const figureQuery = stopQuery.safeExtend({figure: z.enum(ORDER_FIGURES)});

export const figureRowSchema = orderRowSchema
  .pick({id: true, number: true, title: true, status: true, asset: true})
  .extend({
    at: time.describe('When the cost was logged, the order was raised, or it was due'),
    value: z.number().nullable().describe('The cost, minutes to resolve or seconds to answer'),
    outcome: z.enum(OUTCOMES).nullable(),
  });
export type FigureRow = z.infer<typeof figureRowSchema>;
