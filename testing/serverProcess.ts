import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';

/** What a test needs of a server in order to sign people in to it. */
export interface Reachable {
  url: string;
  /** The newest sign-in code for an address that has not been handed out yet. It waits for one. */
  codeFor(email: string): Promise<string>;
}

export interface RunningServer extends Reachable {
  dataDir: string;
  pid(): number;
  /** Everything that it has printed, over all of its starts. */
  output(): {stdout: string; stderr: string};
  /** SIGTERM. Gives the exit code, and removes the data folder unless the caller supplied it. */
  stop(): Promise<number | null>;
  /** SIGKILL. The data stays. */
  kill(): Promise<void>;
  /** Starts it again on the same port and data, after stopping it if it still runs. */
  restart(): Promise<void>;
}

export interface ServerOptions {
  env?: Record<string, string>;
  dataDir?: string;
  demo?: boolean;
  /** Another built checkout, whose server runs in place of this one's. */
  checkout?: string;
}

/** The server's settings, which a test's server never takes from the developer's own shell. */
const SETTINGS =
  /^(PORT|HOST|DATA_DIR|DATABASE_URL|SMTP_URL|MAIL_FROM|NEW_ORGANIZATIONS|PUBLIC_URL|WEBHOOK_\w+|TLS_\w+|LOG_LEVEL|RATE_LIMIT)$/;

export function repositoryRoot(from = process.cwd()): string {
  if (existsSync(join(from, 'server/build.mjs'))) {
    return from;
  }
  if (dirname(from) === from) {
    throw new Error('Run the tests from inside the repository.');
  }
  return repositoryRoot(dirname(from));
}

/** Asks, ever less often, until `probe` gives something. It gives up after a minute. */
export async function eventually<T>(
  what: string,
  probe: () => T | Promise<T>,
): Promise<NonNullable<Exclude<T, false>>> {
  const deadline = Date.now() + 60_000;
  for (let pause = 5; Date.now() < deadline; pause = Math.min(1.2 * pause, 50)) {
    const found = await probe();
    if (found) {
      return found as NonNullable<Exclude<T, false>>;
    }
    await new Promise(resolve => setTimeout(resolve, pause));
  }
  throw new Error(`Gave up waiting for ${what}.`);
}

/** Runs the built server (`node scripts/setup.mjs server`) on a free port of loopback. */
export async function startServer(options: ServerOptions = {}): Promise<RunningServer> {
  const dataDir = options.dataDir ?? mkdtempSync(join(tmpdir(), 'mmt-test-'));
  const inherited = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !SETTINGS.test(name)),
  );
  const printed = {stdout: '', stderr: ''};
  const handedOut = new Map<string, number>();
  let child: ChildProcess;

  const running = (): boolean => child.exitCode === null && child.signalCode === null;
  const killNow = (): boolean => child.kill('SIGKILL');
  const removeData = (): void => {
    if (!options.dataDir) {
      rmSync(dataDir, {recursive: true, force: true});
    }
  };

  async function start(port?: string): Promise<string> {
    const from = printed.stdout.length;
    const env = {
      ...inherited,
      PORT: '0',
      DATA_DIR: dataDir,
      ...options.env,
      ...(port && {PORT: port}),
    };
    const command = options.demo
      ? ['--import', 'tsx', join(repositoryRoot(), 'demo/demoCommand.ts')]
      : [join(options.checkout ?? repositoryRoot(), 'dist/server/cli.js'), 'serve'];
    child = spawn(process.execPath, command, {env, stdio: ['ignore', 'pipe', 'pipe']});
    child.stdout?.setEncoding('utf8').on('data', text => (printed.stdout += text));
    child.stderr?.setEncoding('utf8').on('data', text => (printed.stderr += text));
    let closed = false;
    process.once('exit', killNow);
    child.once('close', () => {
      closed = true;
      process.off('exit', killNow);
    });
    return eventually('the server to start', () => {
      if (closed) {
        throw new Error(`The server ended with code ${child.exitCode}: ${printed.stderr}`);
      }
      return /running at (\S+)\n/.exec(printed.stdout.slice(from))?.[1];
    });
  }

  async function end(signal: NodeJS.Signals): Promise<void> {
    if (running()) {
      child.kill(signal);
      await once(child, 'close');
    }
  }

  const url = await start().catch(error => {
    killNow();
    removeData();
    throw error;
  });
  return {
    url,
    dataDir,
    pid: () => child.pid ?? 0,
    output: () => ({...printed}),
    codeFor(email) {
      const lead = `Sign-in code for ${email.trim().toLowerCase()}: `;
      return eventually(`a sign-in code for ${email}`, () => {
        const place = printed.stdout.lastIndexOf(lead);
        const code = printed.stdout.slice(place + lead.length, place + lead.length + 6);
        if (place <= (handedOut.get(lead) ?? -1) || code.length < 6) {
          return undefined;
        }
        handedOut.set(lead, place);
        return code;
      });
    },
    async stop() {
      await end('SIGTERM');
      removeData();
      return child.exitCode;
    },
    kill: () => end('SIGKILL'),
    async restart() {
      await end('SIGTERM');
      await start(new URL(url).port);
    },
  };
}
