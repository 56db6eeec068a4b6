import * as z from 'zod';
import {isTimeZone} from '../calendar';
import {CURRENCIES} from '../currencies';
import {emailField, numberField, optionalTextField, priceField, textField} from '../fields';
import {LIMITS} from '../limits';
import {MUTABLE_KINDS, NOTIFICATION_KINDS} from '../notifications/kinds';
import {ROLES} from '../vocabulary';
import type {PlantSettings} from './settings';

const name = textField('Name', 1, LIMITS.name);
const role = z.enum(ROLES, 'Choose a role.');
const hourlyRate = priceField('Hourly rate');
const timeZone = z
  .string('Time zone is required.')
  .trim()
  .max(64)
  .refine(isTimeZone, 'Unknown time zone. Use a name such as Europe/Berlin.');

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
  timeZone: timeZone.optional(),
});
export type OrganizationInput = z.infer<typeof organizationInput>;

const choice = z.boolean('Use true or false.');

export const organizationPatch = z
  .object({
    name,
    timeZone,
    requestersSeeCosts: choice,
    techniciansTakeWork: choice,
    remindAfterMinutes: numberField('Minutes between reminders', 0, 240, 0),
    phone: optionalTextField('The phone number', 40).refine(
      phone => !phone || /^\P{Cc}*\d\P{Cc}*$/u.test(phone),
      'Enter a phone number, such as +49 30 123456 or 2200.',
    ),
    requireScan: choice,
    requireChecklist: choice,
  } satisfies Record<keyof PlantSettings | 'name' | 'timeZone', z.ZodType>)
  .partial();
export type OrganizationPatch = z.infer<typeof organizationPatch>;

export const profilePatch = z
  .object({
    name,
    pushToken: optionalTextField('The push token', 4096),
    mutedNotices: z.array(z.enum(MUTABLE_KINDS)).max(MUTABLE_KINDS.length),
    mailedNotices: z.array(z.enum(NOTIFICATION_KINDS)).max(NOTIFICATION_KINDS.length),
    onShift: choice,
  })
  .partial();
export type ProfilePatch = z.infer<typeof profilePatch>;

/** How many invites one address can get, and one organization can send, in a day. */
export const INVITE_LIMITS = {address: 5, organization: 5000} as const;

export const inviteInput = z.object({
  email: emailField,
  name: optionalTextField('Name', LIMITS.name),
  role,
  hourlyRate: hourlyRate.optional(),
});
export type InviteInput = z.infer<typeof inviteInput>;

/** Someone with no e-mail address, or a line's tablet. */
export const userInput = z.object({
  name,
  role,
  hourlyRate: hourlyRate.optional(),
  shared: choice.optional(),
});
export type UserInput = z.infer<typeof userInput>;

export const userPatch = z
  .object({name, role, hourlyRate, active: choice, onShift: choice})
  .partial();
export type UserPatch = z.infer<typeof userPatch>;
