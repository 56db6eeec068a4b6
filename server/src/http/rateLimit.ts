import rateLimit from '@fastify/rate-limit';
import {DomainError} from '@mmt/domain';
import type {FastifyInstance} from 'fastify';

/** Anyone can become a guest, so a guest gets only this many a minute. */
const GUEST_CALLS = 600;

/** Call it after the guard, which tells it who is calling. */
export async function limitRate(app: FastifyInstance, perMinute: number): Promise<void> {
  await app.register(rateLimit, {
    max: ({caller}) => (caller?.guest ? Math.min(perMinute, GUEST_CALLS) : perMinute),
    timeWindow: 60_000,
    keyGenerator: request => request.caller?.id ?? request.ip,
    errorResponseBuilder: (_request, {after}) =>
      new DomainError(429, 'too_often', `Too many requests. Try again in ${after}.`),
  });
}
