import {type DomainError, redactFor} from '@mmt/domain';
import type {FastifyInstance} from 'fastify';
import * as z from 'zod';
import {badInput, parseInput} from './errorHandler';

const KNOWN_AS_EMPTY = new Set(['replacesDueAt']);

/** In a POST, null is the same as leaving a field out, unless it says what the sender knew. */
const withoutNulls = (input: unknown): unknown =>
  typeof input === 'object' && !Array.isArray(input)
    ? Object.fromEntries(
        Object.entries(input ?? {}).filter(
          ([field, value]) => value !== null || KNOWN_AS_EMPTY.has(field),
        ),
      )
    : (input ?? {});

const compiledSchemas = new Map<z.ZodType, z.ZodType>();

/** Many routes share a schema, and few of them are called in a process's life. */
function compiled(schema: z.ZodType): z.ZodType {
  const known = compiledSchemas.get(schema) ?? z.compile(schema);
  compiledSchemas.set(schema, known);
  return known;
}

export function applySchemas(app: FastifyInstance): void {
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
        JSON.stringify(compiled(schema).parse(data)),
  );
  app.addHook('preSerialization', async ({caller}, _reply, payload) =>
    caller ? redactFor(caller, payload) : payload,
  );
}
