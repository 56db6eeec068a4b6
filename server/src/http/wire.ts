import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import {problemSchema, redactFor, DomainError, SERVER_HEADER} from '@mmt/domain';
import type {FastifyInstance} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import type * as z from 'zod';
import {version} from '../../../package.json';
import {badInput, parseInput} from './errorHandler';

/** Compressing a smaller reply takes longer than sending it over a plant's network. */
const COMPRESS_FROM_BYTES = 16 * 1024;

/** A host name or address with its port, and nothing that could add a directive to a policy. */
const PLAIN_HOST = /^[\w.-]+(:\d+)?$/;

export async function addHeaders(app: FastifyInstance): Promise<void> {
  app.addHook('onRequest', (_request, reply, done) => {
    void reply.header(SERVER_HEADER, '1').header('cache-control', 'no-store');
    done();
  });
  await app.register(helmet, {
    // Many plants serve plain HTTP on their own network, so nothing here demands HTTPS.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        // Older Safari does not count a WebSocket to the same host as 'self'.
        connectSrc: [
          "'self'",
          'blob:',
          'data:',
          ({headers: {host = ''}}) => (PLAIN_HOST.test(host) ? `ws://${host} wss://${host}` : ''),
        ],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  await app.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['br', 'gzip'],
    customTypes: /^application\/json/,
    globalDecompression: false,
  });
}

/** Call it after the guard, which tells it who is calling. */
export async function limitRate(app: FastifyInstance, perMinute: number): Promise<void> {
  await app.register(rateLimit, {
    max: perMinute,
    timeWindow: 60_000,
    keyGenerator: request => request.caller?.id ?? request.ip,
    errorResponseBuilder: (_request, {after}) =>
      new DomainError(429, 'too_often', `Too many requests. Try again in ${after}.`),
  });
}

/** Only in a PATCH does null differ from leaving a field out. */
const withoutNulls = (input: unknown): unknown =>
  typeof input === 'object' && !Array.isArray(input)
    ? Object.fromEntries(Object.entries(input ?? {}).filter(([, value]) => value !== null))
    : (input ?? {});

export async function applySchemas(app: FastifyInstance): Promise<void> {
  // Many clients name a content type even when they send no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
  app.addContentTypeParser<string>('*', {parseAs: 'string'}, (_request, body, done) =>
    done(body === '' ? null : badInput({'': 'Send the body as application/json.'})),
  );

  app.setValidatorCompiler<z.ZodType>(({schema, method}) => input => {
    try {
      return {value: parseInput(schema, method === 'POST' ? withoutNulls(input) : (input ?? {}))};
    } catch (error) {
      return {error: error as DomainError};
    }
  });
  // Parsing a reply leaves only its schema's fields in it.
  app.setSerializerCompiler<z.ZodType>(
    ({schema}) =>
      data =>
        JSON.stringify(schema.parse(data)),
  );
  app.addHook('preSerialization', async ({caller}, _reply, payload) =>
    caller ? redactFor(caller, payload) : payload,
  );

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Machine Maintenance',
        version,
        description:
          'A signed-in write may carry the header `Idempotency-Key: UUID`. Sent again with the same key, it gets its first answer and changes nothing.',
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
