import {execFileSync, spawnSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {chownSync, existsSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {type AddressInfo, createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {delimiter, join} from 'node:path';
import pg from 'pg';

export interface TempPostgres {
  /** Its maintenance database, for `createDatabase`. */
  url: string;
  /** Stops it and keeps its data: `fast` is an orderly stop, and `immediate` as good as a crash. */
  halt(mode: 'fast' | 'immediate'): void;
  resume(): void;
  stop(): void;
}

const DEBIAN_HOME = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, if they are installed. */
function postgresPrograms(): string | undefined {
  const versions = existsSync(DEBIAN_HOME)
    ? readdirSync(DEBIAN_HOME).sort((a, b) => Number(b) - Number(a))
    : [];
  const folders = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.map(version => join(DEBIAN_HOME, version, 'bin')),
  ];
  return folders.find(folder => ['initdb', 'pg_ctl'].every(name => existsSync(join(folder, name))));
}

/** Whether the PostgreSQL tests can run. When they cannot it says so, and in CI it fails. */
export function postgresIsAvailable(): boolean {
  if (postgresPrograms()) {
    return true;
  }
  if (process.env.CI) {
    throw new Error('PostgreSQL (initdb, pg_ctl) is not installed, and CI may not skip its tests.');
  }
  console.warn('PostgreSQL (initdb, pg_ctl) is not installed, so the run on it is skipped.');
  return false;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivileged(): {uid: number; gid: number} | undefined {
  const idOf = (option: string): number => Number(execFileSync('id', [option, 'nobody']));
  return process.getuid?.() === 0 ? {uid: idOf('-u'), gid: idOf('-g')} : undefined;
}

/** A PostgreSQL of its own, in a temporary folder, on a free port of loopback. */
export async function startPostgres({durable = true} = {}): Promise<TempPostgres> {
  const folder = mkdtempSync(join(tmpdir(), 'mmt-postgres-'));
  const data = join(folder, 'data');
  const owner = unprivileged();
  if (owner) {
    chownSync(folder, owner.uid, owner.gid);
  }
  const run = (program: string, ...args: string[]): void => {
    const {status, stderr, error} = spawnSync(
      join(postgresPrograms() ?? '', program),
      ['-D', data, ...args],
      {...owner, cwd: folder},
    );
    if (status !== 0) {
      throw new Error(`${program} failed: ${error ?? stderr}`);
    }
  };
  const port = await freePort();
  // Without fsync its data still survives its own crash, though not the machine's.
  const durability = durable ? '' : '-c fsync=off -c full_page_writes=off';
  const settings = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=200 ${durability}`;
  const control = (...args: string[]): void =>
    run('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', settings, ...args);

  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  control('start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    halt: mode => control('-m', mode, 'stop'),
    resume: () => control('start'),
    stop() {
      control('-m', 'immediate', 'stop');
      rmSync(folder, {recursive: true, force: true});
    },
  };
}

async function ask(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Makes an empty database beside the one at `url`, and gives its address. */
export async function createDatabase(url: string): Promise<string> {
  const name = `test_${randomBytes(6).toString('hex')}`;
  await ask(url, `create database ${name}`);
  return url.replace(/\w+$/, name);
}

/** Undoes `createDatabase`. That is quick while its files have not yet reached the disk. */
export const dropDatabase = (url: string): Promise<void> =>
  ask(url.replace(/\w+$/, 'postgres'), `drop database ${url.split('/').at(-1)} with (force)`);
