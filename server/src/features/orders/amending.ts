import {
  type Amendment,
  correctClock,
  DEVICE_TIME_HEADER,
  instantField,
  type Order,
} from '@mmt/domain';
import type {FastifyReply} from 'fastify';
import {badInput} from '@/http/errorHandler';
import {changeOrder} from './orderWrites';

/** The body with its `occurredAt` on the server's clock, when the device says what its own shows. */
export function onServerClock<Body extends {occurredAt?: string}>(
  {request}: FastifyReply,
  body: Body,
  now: string,
): Body {
  const header = request.headers[DEVICE_TIME_HEADER];
  if (!body.occurredAt || header === undefined) {
    return body;
  }
  const {data: deviceNow} = instantField.safeParse(header);
  if (!deviceNow) {
    throw badInput({[DEVICE_TIME_HEADER]: 'X-Device-Time must be a date and time in ISO 8601.'});
  }
  return {...body, occurredAt: correctClock(body.occurredAt, deviceNow, now)};
}

/** Commits one change to an order, and answers with what `pick` takes from the result. */
export function amend<T>(
  reply: FastifyReply,
  id: string,
  change: Amendment,
  pick: (order: Order) => T | undefined,
): Promise<T> {
  return reply.commit(async (org, actor) => {
    const timed = {...change, body: onServerClock(reply, change.body, org.now)} as Amendment;
    return pick(await changeOrder(org, actor, id, timed)) as T;
  });
}
