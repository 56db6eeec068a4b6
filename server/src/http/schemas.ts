import {idField} from '@mmt/domain';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import * as z from 'zod';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';

/** The app as a feature's plugin sees it, with requests and replies typed by their schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const byId = z.object({id: idField});

export const NO_CONTENT = {204: z.void().describe('Done')};

export const pageSchema = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString>}> =>
  z.object({items: z.array(item), nextCursor: z.string().nullable()});
