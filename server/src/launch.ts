import {readFileSync} from 'node:fs';
import type {AddressInfo} from 'node:net';
import {createSecureContext} from 'node:tls';
import {CHANNELS} from '@mmt/domain';
import {type AppOptions, buildApp} from './buildApp';
import {causeOf, lockDataDir, openDatabase, photoDirIn, prepareDataDir} from './dataFolder';
import {startCallJobs} from './features/calls/callJobs';
import {OutboxSender} from './features/outbox/OutboxSender';
import {webhookPoster} from './features/outbox/webhook';
import {startHourlyJobs} from './hourlyJobs';
import {consoleMailer, smtpMailer} from './mail';
import {type Settings, StartupError} from './settings';

/** How long requests under way get to finish once the server is told to stop. */
const GRACE_MS = 5000;

function readTls({TLS_CERT, TLS_KEY}: Settings): AppOptions['tls'] {
  if (!TLS_CERT || !TLS_KEY) {
    return undefined;
  }
  try {
    const tls = {cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY)};
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new StartupError(
      `TLS_CERT and TLS_KEY must name a PEM certificate and its key: ${causeOf(error)}`,
    );
  }
}

function listenFailure(error: NodeJS.ErrnoException, {HOST, PORT}: Settings): StartupError {
  return new StartupError(
    error.code === 'EADDRINUSE'
      ? `Port ${PORT} is already in use. Stop what uses it, or set PORT to another.`
      : `Cannot listen on ${HOST}, port ${PORT} (${error.code}). Check HOST and PORT.`,
  );
}

interface LaunchOptions extends Pick<AppOptions, 'webDir' | 'workerDir' | 'extend'> {
  /** In place of the embedded database in DATA_DIR. */
  databaseFile?: string;
}

/** Starts the server, and stops it cleanly on SIGTERM or SIGINT. */
export async function launch(
  settings: Settings,
  {databaseFile, ...options}: LaunchOptions,
): Promise<AddressInfo> {
  const {SMTP_URL, MAIL_FROM, WEBHOOK_URL, WEBHOOK_SECRET} = settings;
  const mailer = SMTP_URL && MAIL_FROM ? smtpMailer(SMTP_URL, MAIL_FROM) : consoleMailer;
  const postWebhook = WEBHOOK_URL ? webhookPoster(WEBHOOK_URL, WEBHOOK_SECRET) : undefined;
  const tls = readTls(settings);
  prepareDataDir(settings.DATA_DIR);
  lockDataDir(settings);
  const engine = await openDatabase(settings, databaseFile);
  const {app, backend} = await buildApp({
    ...options,
    engine,
    tls,
    photoDir: photoDirIn(settings.DATA_DIR),
    mailer,
    postWebhook,
    channels: CHANNELS.filter(channel => (channel === 'mail' ? mailer.send : postWebhook)),
    newOrganizations: settings.NEW_ORGANIZATIONS ?? (SMTP_URL ? 'closed' : 'open'),
    publicUrl: settings.PUBLIC_URL,
    requestsPerMinute: settings.RATE_LIMIT,
    logLevel: settings.LOG_LEVEL,
  });
  const stopJobs = await startHourlyJobs(backend, app.log);

  // Fastify would log the address, which the greeting gives.
  app.log.level = 'silent';
  await app.listen({host: settings.HOST, port: settings.PORT}).catch(error => {
    throw listenFailure(error, settings);
  });
  app.log.level = settings.LOG_LEVEL;
  const outbox = new OutboxSender(backend, {mailer, postWebhook, publicUrlOf: app.publicUrlOf});
  const stopCallJobs = startCallJobs(backend, outbox, app.log);

  async function stop(): Promise<void> {
    setTimeout(() => {
      app.server.closeAllConnections();
      app.websocketServer.clients.forEach(socket => socket.terminate());
    }, GRACE_MS);
    await Promise.all([stopJobs(), stopCallJobs(), app.close()]);
    await engine.close();
    process.exit(0);
  }
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => (stopping ??= stop()));
  }
  return app.server.address() as AddressInfo;
}
