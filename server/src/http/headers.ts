import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import {SERVER_HEADER} from '@mmt/domain';
import type {FastifyInstance} from 'fastify';

/** A smaller reply fits in a packet or two as it is. */
const COMPRESS_FROM_BYTES = 2 * 1024;

/** A host name or address with its port, and nothing that could add a directive to a policy. */
const PLAIN_HOST = /^[\w.-]+(:\d+)?$/;

export async function addHeaders(app: FastifyInstance): Promise<void> {
  app.addHook('onRequest', (_request, reply, done) => {
    void reply.header(SERVER_HEADER, '1').header('cache-control', 'no-store');
    done();
  });
  app.addHook('onSend', ({headers, method}, reply, payload, done) => {
    const bare = headers.prefer === 'return=minimal' && method !== 'GET' && reply.statusCode < 300;
    if (bare) {
      void reply.code(204).removeHeader('content-type');
    }
    done(null, bare ? '' : payload);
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
