import {readFileSync} from 'node:fs';
import type {AddressInfo} from 'node:net';
import {createSecureContext} from 'node:tls';
import {type AppOptions, buildApp} from './buildApp';
import {causeOf, openDatabase, photoDirIn, prepareDataDir} from './dataFolder';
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
  const {SMTP_URL, MAIL_FROM} = settings;
  const tls = readTls(settings);
  prepareDataDir(settings.DATA_DIR);
  const engine = await openDatabase(settings, databaseFile);
  const {app, backend} = await buildApp({
    ...options,
    engine,
    tls,
    photoDir: photoDirIn(settings.DATA_DIR),
    mailer: SMTP_URL && MAIL_FROM ? smtpMailer(SMTP_URL, MAIL_FROM) : consoleMailer,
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

  async function stop(): Promise<void> {
    setTimeout(() => {
      app.server.closeAllConnections();
      app.websocketServer.clients.forEach(socket => socket.terminate());
    }, GRACE_MS);
    await Promise.all([stopJobs(), app.close()]);
    await engine.close();
    process.exit(0);
  }
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => (stopping ??= stop()));
  }
  return app.server.address() as AddressInfo;
}
