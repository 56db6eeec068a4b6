import * as z from 'zod';

/** What a manager chooses for the plant. With the defaults, no one sees or may do anything more. */
export const plantSettingsSchema = z.object({
  requestersSeeCosts: z.boolean(),
  techniciansTakeWork: z.boolean(),
  remindAfterMinutes: z.int().describe('0 for no reminders'),
  phone: z.string().nullable().describe('The number to ring when no one answers'),
  requireScan: z.boolean(),
  requireChecklist: z.boolean(),
});
export type PlantSettings = z.infer<typeof plantSettingsSchema>;
