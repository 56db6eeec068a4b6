import swagger from '@fastify/swagger';
import {problemSchema} from '@mmt/domain';
import type {FastifyInstance} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import type * as z from 'zod';
import {version} from '../../../package.json';

export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Machine Maintenance',
        version,
        description:
          'A signed-in write may carry the header `Idempotency-Key: UUID`. Sent again with the same key, it changes nothing more.',
      },
      components: {securitySchemes: {token: {type: 'http', scheme: 'bearer'}}},
    },
    transform: ({schema = {}, ...rest}) => {
      const access = rest.route.config?.access ?? 'member';
      const described = {
        ...schema,
        ...rest.route.config?.describedAs,
        'x-access': access,
        security: access === 'public' ? [] : [{token: []}],
        response: {...(schema.response as object), default: problemSchema},
      };
      return jsonSchemaTransform({...rest, schema: described});
    },
  });
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** For a body that is not JSON, which the route reads and checks by itself. */
    describedAs?: {consumes: string[]; body: z.ZodType};
  }
}
