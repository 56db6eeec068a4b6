import {extname, join, sep} from 'node:path';
import serveFiles from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {forAnyone} from './routeOptions';

const OPEN = {...forAnyone({hide: true}), compress: false} as const;

/** Serves the built web app under /app/. */
export async function webApp(app: FastifyInstance, {root}: {root: string}): Promise<void> {
  const hashedFiles = join(root, 'assets') + sep;
  await app.register(serveFiles, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      const lifetime = path.startsWith(hashedFiles)
        ? 'public, max-age=31536000, immutable'
        : 'no-cache';
      void reply.header('cache-control', lifetime).header('vary', 'accept-encoding');
      // The service worker also answers for `/` and `/app`, so that those open offline.
      void reply.header('service-worker-allowed', '/');
    },
  });

  for (const entrance of ['/', '/app']) {
    app.get(entrance, OPEN, (_request, reply) => reply.redirect('/app/'));
  }
  app.get<{Params: {'*': string}}>('/app/*', OPEN, (request, reply) => {
    const path = request.params['*'];
    // A path with no extension is a screen, which the app itself finds.
    return reply.sendFile(extname(path) ? path : 'index.html');
  });
}
