import * as z from 'zod';
import {idField, textField} from '../fields';
import {timedInput} from '../orders/inputs';
import {ASSET_LIMITS} from './schemas';
import {NO_WARNING} from './warnings';

export const clearWarningInput = timedInput.extend({
  replaces: idField
    .optional()
    .describe(`The id of the warning that the sender saw, or "${NO_WARNING}"`),
});

export const warningInput = clearWarningInput.extend({
  id: idField.optional(),
  text: textField('The warning', 1, ASSET_LIMITS.warning),
});

/** What can be done to an asset at the machine, and so also offline. */
export type AssetChange =
  | {type: 'setWarning'; body: z.infer<typeof warningInput>}
  | {type: 'clearWarning'; body: z.infer<typeof clearWarningInput>};
