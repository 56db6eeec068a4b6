import * as z from 'zod';
import {isTimeZone} from '../calendar';
import {CURRENCIES} from '../currencies';
import {emailField, optionalTextField, priceField, textField} from '../fields';
import {LIMITS} from '../limits';
import {MUTABLE_KINDS} from '../notifications/kinds';
import {ROLES} from '../vocabulary';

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
