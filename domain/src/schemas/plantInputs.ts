import * as z from 'zod';
import {isTimeZone} from '../calendar';
import {CURRENCIES} from '../currencies';
import {LIMITS} from '../limits';
import {ASSET_STATUSES, MUTABLE_KINDS, PRIORITIES, ROLES} from '../vocabulary';
import {
  dayField,
  emailField,
  idField,
  instantField,
  numberField,
  optionalTextField,
  priceField,
  RANGE_BACKWARDS,
  runsForward,
  tagField,
  textField,
} from '../fields';

const name = textField('Name', 1, LIMITS.name);
const role = z.enum(ROLES, 'Choose a role.');
const hourlyRate = priceField('Hourly rate');

export const codeRequestInput = z.object({email: emailField});

export const codeInput = codeRequestInput.extend({
  code: z
    .string('The code has 6 digits.')
    .overwrite(code => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'The code has 6 digits.'),
});

export const organizationInput = z.object({
  name,
  currency: z
    .string('Currency is required.')
    .trim()
    .toUpperCase()
    .refine(code => CURRENCIES.includes(code), 'Unknown currency. Use a code such as EUR or USD.'),
  timeZone: z
    .string()
    .trim()
    .max(64)
    .refine(isTimeZone, 'Unknown time zone. Use a name such as Europe/Berlin.')
    .optional(),
});
export type OrganizationInput = z.infer<typeof organizationInput>;

export const profilePatch = z
  .object({
    name,
    pushToken: optionalTextField('The push token', 4096),
    mutedNotices: z.array(z.enum(MUTABLE_KINDS)).max(MUTABLE_KINDS.length),
  })
  .partial();
export type ProfilePatch = z.infer<typeof profilePatch>;

export const inviteInput = z.object({email: emailField, role, hourlyRate: hourlyRate.optional()});
export type InviteInput = z.infer<typeof inviteInput>;

export const userPatch = z.object({name, role, hourlyRate, active: z.boolean()}).partial();
export type UserPatch = z.infer<typeof userPatch>;

const location = textField('Location', 0, LIMITS.name);

export const assetInput = z.object({
  name,
  tag: tagField,
  location: location.default(''),
  model: optionalTextField('Model', LIMITS.name),
  serial: optionalTextField('Serial', LIMITS.name),
});
export type AssetInput = z.infer<typeof assetInput>;

export const assetPatch = assetInput
  .extend({
    location,
    archived: z.boolean(),
    status: z
      .enum(ASSET_STATUSES)
      .describe('Archives or restores. Running and down follow from its orders'),
  })
  .partial();
export type AssetPatch = z.infer<typeof assetPatch>;

export const meterInput = z.object({
  hours: numberField('The reading', 0, LIMITS.meterHours, 2),
  correction: z.boolean().optional().describe('Lets a manager go below the last reading'),
});
export type MeterInput = z.infer<typeof meterInput>;

export const partInput = z.object({
  name,
  partNumber: optionalTextField('Part number', LIMITS.name),
  unit: textField('Unit', 1, 20),
  unitCost: priceField('Unit cost'),
});
export type PartInput = z.infer<typeof partInput>;

export const partPatch = partInput.partial();

export const planInput = z.object({
  assetId: z.string('Choose the machine.').min(1, 'Choose the machine.').pipe(idField),
  title: textField('Title', LIMITS.titleMin, LIMITS.titleMax),
  checklist: z
    .array(textField('A checklist item', 1, 200))
    .max(LIMITS.checklistItems, `A checklist can have at most ${LIMITS.checklistItems} items.`),
  intervalDays: numberField('The interval', 1, LIMITS.intervalDays, 0).nullish(),
  nextDueAt: instantField.nullish(),
  intervalHours: numberField('The interval', 1, LIMITS.meterHours, 2).nullish(),
  nextDueHours: numberField('The next reading', 0, LIMITS.meterHours, 2).nullish(),
  technicianId: idField.nullish(),
  priority: z.enum(PRIORITIES, 'Choose a priority.'),
  leadDays: numberField('Lead days', 0, LIMITS.leadDays, 0).optional(),
  active: z.boolean().optional(),
});
export type PlanInput = z.infer<typeof planInput>;

export const planPatch = planInput.partial();
export type PlanPatch = z.infer<typeof planPatch>;

export const analyticsQuery = z
  .object({from: dayField, to: dayField, assetId: idField.optional()})
  .refine(runsForward, RANGE_BACKWARDS);
export type AnalyticsQuery = z.infer<typeof analyticsQuery>;
