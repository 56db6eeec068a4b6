import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import type {AddressInfo} from 'node:net';
import {networkInterfaces, tmpdir} from 'node:os';
import {join} from 'node:path';
import {createSecureContext} from 'node:tls';
import {fileURLToPath} from 'node:url';
import {type AppOptions, buildApp} from './buildApp';
import {causeOf, openDatabase, photoDirIn, prepareDataDir} from './dataFolder';
import {IN_MEMORY} from './db/sqlite';
import {fillSamplePlant} from './features/demo/samplePlant';
import {startHourlyJobs} from './hourlyJobs';
import {consoleMailer, smtpMailer} from './mail';
import {readSettings, type Settings, StartupError} from './settings';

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

function greeting({address, port}: AddressInfo, settings: Settings, demo: boolean): string[] {
  const urlOf = (host: string): string =>
    `${settings.TLS_CERT ? 'https' : 'http'}://${host.includes(':') ? `[${host}]` : host}:${port}`;
  const everywhere = address === '0.0.0.0' || address === '::';
  const lines = [`Machine Maintenance is running at ${urlOf(everywhere ? '127.0.0.1' : address)}`];
  if (demo) {
    return [...lines, 'This is the demo: a sample plant in memory, gone when you stop it.'];
  }
  if (everywhere) {
    const cards = Object.values(networkInterfaces()).flatMap(card => card ?? []);
    const reachable = cards.filter(card => card.family === 'IPv4' && !card.internal);
    lines.push(...reachable.map(card => `On the plant's network: ${urlOf(card.address)}`));
  } else if (/^(127\.|::1$)/.test(address)) {
    lines.push(
      "Only this computer can reach it. To open it to the plant's network, set HOST=0.0.0.0.",
    );
  }
  return settings.SMTP_URL ? lines : [...lines, 'Sign-in codes appear here until SMTP_URL is set.'];
}

/** The demo takes only its port and log level from the environment, and so touches no real data. */
function demoSettings(): Settings {
  const {PORT, LOG_LEVEL} = process.env;
  const settings = readSettings({PORT, LOG_LEVEL});
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'machine-maintenance-demo-'));
  process.once('exit', () => rmSync(DATA_DIR, {recursive: true, force: true}));
  return {...settings, DATA_DIR};
}

/** Starts the server, and stops it cleanly on SIGTERM or SIGINT. */
export async function launch({demo}: {demo: boolean}): Promise<void> {
  const settings = demo ? demoSettings() : readSettings(process.env);
  const {SMTP_URL, MAIL_FROM} = settings;
  const tls = readTls(settings);
  prepareDataDir(settings.DATA_DIR);
  const engine = await openDatabase(settings, demo ? IN_MEMORY : undefined);
  const {app, backend} = await buildApp({
    engine,
    demo,
    tls,
    photoDir: photoDirIn(settings.DATA_DIR),
    mailer: SMTP_URL && MAIL_FROM ? smtpMailer(SMTP_URL, MAIL_FROM) : consoleMailer,
    requestsPerMinute: settings.RATE_LIMIT,
    logLevel: settings.LOG_LEVEL,
    webDir: fileURLToPath(new URL('../web', import.meta.url)),
    workerDir: new URL('.', import.meta.url),
  });
  if (demo) {
    await fillSamplePlant(backend);
  }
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
  console.log(greeting(app.server.address() as AddressInfo, settings, demo).join('\n'));
}
