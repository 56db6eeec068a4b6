import * as z from 'zod';
import {moneySchema, optionalTextField, priceField, textField} from '../fields';
import {matchKey} from '../imports/cells';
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
export type PartPatch = z.infer<typeof partPatch>;

/** An import knows a part by its number, and one with no number by its name. */
export const partKey = (part: {name?: string; partNumber?: string | null}): string =>
  part.partNumber ? `number ${matchKey(part.partNumber)}` : `name ${matchKey(part.name ?? '')}`;
