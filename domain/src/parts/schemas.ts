import * as z from 'zod';
import {moneySchema, optionalTextField, priceField, textField} from '../fields';
import {LIMITS} from '../limits';

const id = z.string();
const name = textField('Name', 1, LIMITS.name);

export const partSchema = z.object({
  id,
  orgId: id,
  name: z.string(),
  partNumber: z.string().nullable(),
  unit: z.string(),
  unitCost: moneySchema,
  deleted: z.boolean(),
});
export type Part = z.infer<typeof partSchema>;

export const partInput = z.object({
  name,
  partNumber: optionalTextField('Part number', LIMITS.name),
  unit: textField('Unit', 1, 20),
  unitCost: priceField('Unit cost'),
});
export type PartInput = z.infer<typeof partInput>;

export const partPatch = partInput.partial();
