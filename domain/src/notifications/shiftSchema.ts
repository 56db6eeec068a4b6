import * as z from 'zod';

export const shiftSchema = z.object({
  onShift: z.boolean(),
  shiftEndsAt: z.iso.datetime().nullable().describe('When the shift ends by itself'),
});
export type Shift = z.infer<typeof shiftSchema>;
