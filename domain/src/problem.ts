import * as z from 'zod';

export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  reason: z.string().optional(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type Problem = z.infer<typeof problemSchema>;
