import websocket from '@fastify/websocket';
import {SERVER_HEADER} from '@mmt/domain';
import Fastify, {LogController} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import * as z from 'zod';
import type {Engine} from './db/engine';
import type {Backend, PushGateway} from './db/orgContext';
import {profileRoutes} from './features/accounts/profileRoutes';
import {signInRoutes} from './features/accounts/signInRoutes';
import {analyticsRoutes} from './features/analytics/analyticsRoutes';
import {reportThread} from './features/analytics/reportThread';
import {assetRoutes} from './features/assets/assetRoutes';
import {liveRoutes} from './features/live/liveRoutes';
import {socketPush} from './features/notifications/socketPush';
import {notificationRoutes} from './features/notifications/notificationRoutes';
import {orderListRoutes} from './features/orderLists/orderListRoutes';
import {entryRoutes} from './features/orders/entryRoutes';
import {orderRoutes} from './features/orders/orderRoutes';
import {partRoutes} from './features/parts/partRoutes';
import {inviteRoutes} from './features/users/inviteRoutes';
import {userRoutes} from './features/users/userRoutes';
import {photoRoutes} from './features/photos/photoRoutes';
import {planRoutes} from './features/plans/planRoutes';
import {guardRoutes} from './http/access';
import {registerErrorHandler, BODY_BYTES, sendError} from './http/errorHandler';
import {type Api, PUBLIC} from './http/schemas';
import {webApp} from './http/webApp';
import {addHeaders, limitRate, applySchemas} from './http/wire';
import type {Mailer} from './mail';

export interface AppOptions {
  /** Open and migrated. Whoever opened it closes it, after the app. */
  engine: Engine;
  photoDir: string;
  mailer: Mailer;
  requestsPerMinute: number;
  logLevel: string;
  clock?: () => Date;
  push?: PushGateway;
  webDir?: string;
  /** The folder of the built workers, for reports and photos. */
  workerDir: URL;
  tls?: {cert: Buffer; key: Buffer};
  /** Adds to the server. Its hooks run before a caller's token is checked. */
  extend?(app: Api, backend: Backend): Promise<void>;
}

const healthSchema = z.object({status: z.literal('ok')});

function createFastify({logLevel, tls}: AppOptions): Api {
  const app = Fastify({
    ...(tls && {https: tls}),
    bodyLimit: BODY_BYTES,
    requestTimeout: 10 * 60_000,
    // The reply that Fastify would send while closing lacks the header that marks it as ours.
    return503OnClosing: false,
    logController: new LogController({disableRequestLogging: logLevel !== 'debug'}),
    logger: {
      level: logLevel,
      stream: process.stderr,
      serializers: {
        req: ({method, routeOptions}) => ({method, url: routeOptions?.url}),
        // A database error's other fields can quote whole rows.
        err: ({name, message, code, stack = ''}) => ({type: name, message, code, stack}),
      },
    },
    frameworkErrors: (error, request, reply) =>
      sendError(error, request, reply.header(SERVER_HEADER, '1')),
  });
  return app.withTypeProvider<ZodTypeProvider>();
}

/** The whole server, ready to listen. */
export async function buildApp(options: AppOptions): Promise<{app: Api; backend: Backend}> {
  const {engine, mailer, workerDir, clock = () => new Date()} = options;
  const app = createFastify(options);
  const backend = {engine, clock, push: options.push ?? socketPush(engine, app.log)};

  await addHeaders(app);
  await applySchemas(app);
  await app.register(websocket, {options: {maxPayload: 1024}});
  registerErrorHandler(app, backend);
  await options.extend?.(app, backend);
  guardRoutes(app, backend);
  await limitRate(app, options.requestsPerMinute);

  // Only these three are handed the backend, which reaches every organization.
  await app.register(signInRoutes, {backend, mailer});
  await app.register(profileRoutes, {backend});
  await app.register(liveRoutes, {backend});

  await app.register(userRoutes);
  await app.register(inviteRoutes, {mailer});
  await app.register(assetRoutes);
  await app.register(partRoutes);
  await app.register(planRoutes);
  await app.register(orderListRoutes, {clock});
  await app.register(orderRoutes);
  await app.register(entryRoutes);
  await app.register(photoRoutes, {
    root: options.photoDir,
    clock,
    script: new URL('photoWorker.js', workerDir),
  });
  await app.register(notificationRoutes);
  await app.register(analyticsRoutes, {
    thread: engine.file
      ? reportThread(new URL('reportWorker.js', workerDir), engine.file)
      : undefined,
  });
  if (options.webDir) {
    await app.register(webApp, {root: options.webDir});
  }

  app.get(
    '/health',
    {
      config: PUBLIC,
      schema: {summary: 'Answers when the database does', response: {200: healthSchema}},
    },
    async () => {
      await engine.db.selectFrom('schemaVersions').select('version').execute();
      return {status: 'ok' as const};
    },
  );
  app.get('/openapi.json', {config: PUBLIC, schema: {summary: 'This description'}}, async () =>
    app.swagger(),
  );
  return {app, backend};
}
