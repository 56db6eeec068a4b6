import {resolve} from 'node:path';
import * as z from 'zod';

/** A reason not to start, which the command line prints as one line. */
export class StartupError extends Error {}

export function failToStart(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}

const whole = (min: number, max: number): z.ZodType<number, string> => {
  const message = `must be a whole number from ${min} to ${max}`;
  return z
    .string()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().min(min, message).max(max, message));
};

const webAddress = z.url({protocol: /^https?$/, error: 'must start with http:// or https://'});

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const variables = z
  .object({
    PORT: whole(0, 65535).default(8080),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z
      .string()
      .prefault('./data')
      .transform(path => resolve(path)),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
      .optional(),
    SMTP_URL: z
      .url({protocol: /^smtps?$/, error: 'must look like smtp://user:password@host:587'})
      .optional(),
    MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
    NEW_ORGANIZATIONS: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['open', 'closed'], 'must be open or closed'))
      .optional(),
    PUBLIC_URL: webAddress.transform(url => new URL(url).origin).optional(),
    WEBHOOK_URL: webAddress.optional(),
    WEBHOOK_SECRET: z.string().optional(),
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`))
      .default('info'),
    RATE_LIMIT: whole(1, 1e9).default(200_000),
  })
  .refine(all => !all.SMTP_URL || all.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set along with SMTP_URL',
  })
  .refine(all => !all.TLS_CERT === !all.TLS_KEY, {
    path: ['TLS_CERT'],
    error: 'and TLS_KEY must be set together',
  });

export type Settings = z.infer<typeof variables>;

/** An empty variable counts as unset. A message never repeats a value, which may be a password. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const {data, error} = variables.safeParse(Object.fromEntries(given));
  if (error) {
    const [issue] = error.issues;
    throw new StartupError(`${String(issue?.path[0])} ${issue?.message}.`);
  }
  return data;
}
