import websocket from '@fastify/websocket';
import {type Channel, SERVER_HEADER} from '@mmt/domain';
import Fastify, {LogController} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import type {Engine} from './db/engine';
import type {Backend, PushGateway} from './db/orgContext';
import {organizationRoutes} from './features/accounts/organizationRoutes';
import {profileRoutes} from './features/accounts/profileRoutes';
import {signInRoutes} from './features/accounts/signInRoutes';
import {analyticsRoutes} from './features/analytics/analyticsRoutes';
import {reportThread} from './features/analytics/reportThread';
import {assetRoutes} from './features/assets/assetRoutes';
import {warningRoutes} from './features/assets/warningRoutes';
import {boardRoutes} from './features/board/boardRoutes';
import {posterRoutes} from './features/guests/posterRoutes';
import {importRoutes} from './features/imports/importRoutes';
import {lateEntryRoutes} from './features/lateEntries/lateEntryRoutes';
import {liveRoutes} from './features/live/liveRoutes';
import {socketPush} from './features/notifications/socketPush';
import {notificationRoutes} from './features/notifications/notificationRoutes';
import {orderListRoutes} from './features/orderLists/orderListRoutes';
import {entryRoutes} from './features/orders/entryRoutes';
import {orderRoutes} from './features/orders/orderRoutes';
import {channelRoutes} from './features/outbox/channelRoutes';
import type {PostWebhook} from './features/outbox/webhook';
import {partRoutes} from './features/parts/partRoutes';
import {inviteRoutes} from './features/users/inviteRoutes';
import {userRoutes} from './features/users/userRoutes';
import {photoRoutes} from './features/photos/photoRoutes';
import {openPhotoStore} from './features/photos/photoStore';
import {planRoutes} from './features/plans/planRoutes';
import {syncRoutes} from './features/sync/syncRoutes';
import {guardRoutes} from './http/access';
import {registerErrorHandler, BODY_BYTES, sendError} from './http/errorHandler';
import type {Api} from './http/schemas';
import {webApp} from './http/webApp';
import {addHeaders} from './http/headers';
import {healthRoute} from './http/health';
import {readIdempotencyKeys} from './http/idempotency';
import {describeRoutes} from './http/openApi';
import {trackPublicUrl} from './http/publicUrl';
import {limitRate} from './http/rateLimit';
import {forAnyone} from './http/routeOptions';
import {applySchemas} from './http/validation';
import type {Mailer} from './mail';

export interface AppOptions {
  /** Open and migrated. Whoever opened it closes it, after the app. */
  engine: Engine;
  photoDir: string;
  mailer: Mailer;
  requestsPerMinute: number;
  logLevel: string;
  newOrganizations: 'open' | 'closed';
  publicUrl?: string;
  postWebhook?: PostWebhook;
  /** Those that are set up. Notifications are queued in the outbox for each. */
  channels?: Channel[];
  clock?: () => Date;
  push?: PushGateway;
  webDir?: string;
  /** The folder of the built workers, for reports and photos. */
  workerDir: URL;
  tls?: {cert: Buffer; key: Buffer};
  /** Adds to the server. Its hooks run before a caller's token is checked. */
  extend?(app: Api, backend: Backend): Promise<void>;
}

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
  const {engine, mailer, workerDir, channels, newOrganizations, clock = () => new Date()} = options;
  const app = createFastify(options);
  const backend = {engine, clock, channels, push: options.push ?? socketPush(engine, app.log)};

  await addHeaders(app);
  applySchemas(app);
  await describeRoutes(app);
  await app.register(websocket, {options: {maxPayload: 1024}});
  registerErrorHandler(app, backend);
  await options.extend?.(app, backend);
  guardRoutes(app, backend);
  readIdempotencyKeys(app);
  trackPublicUrl(app, backend, options.publicUrl);
  await limitRate(app, options.requestsPerMinute);
  healthRoute(app, engine);

  // The backend reaches every organization, so a plugin gets it only for work outside of one.
  await app.register(signInRoutes, {backend, mailer, newOrganizations});
  await app.register(profileRoutes, {backend, newOrganizations});
  await app.register(organizationRoutes);
  await app.register(liveRoutes, {backend});
  await app.register(syncRoutes);

  await app.register(userRoutes);
  await app.register(inviteRoutes, {backend});
  await app.register(posterRoutes);
  await app.register(assetRoutes);
  await app.register(warningRoutes);
  await app.register(partRoutes);
  await app.register(planRoutes);
  await app.register(orderListRoutes, {clock});
  await app.register(orderRoutes);
  await app.register(entryRoutes);
  const photos = openPhotoStore(
    app,
    backend,
    options.photoDir,
    new URL('photoWorker.js', workerDir),
  );
  await app.register(photoRoutes, {photos, clock});
  await app.register(notificationRoutes);
  await app.register(channelRoutes, {mailer, postWebhook: options.postWebhook});
  await app.register(boardRoutes, {backend});
  await app.register(analyticsRoutes, {
    clock,
    thread: engine.file
      ? reportThread(new URL('reportWorker.js', workerDir), engine.file)
      : undefined,
  });
  await app.register(lateEntryRoutes, {photos});
  await app.register(importRoutes, {backend, script: new URL('sheetWorker.js', workerDir)});
  if (options.webDir) {
    await app.register(webApp, {root: options.webDir});
  }

  app.get('/openapi.json', forAnyone({summary: 'This description'}), async () => app.swagger());
  return {app, backend};
}
