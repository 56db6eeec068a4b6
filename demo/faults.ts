import * as z from 'zod';

export const faultsSchema = z.object({
  latencyMs: z.int().min(0).max(60_000),
  offline: z.boolean(),
  status: z.int().min(400).max(599).nullable(),
});

/** The demo server's fault switch, which never disturbs its own two routes. */
export type Faults = z.infer<typeof faultsSchema>;
