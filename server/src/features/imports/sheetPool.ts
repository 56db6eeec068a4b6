import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {DomainError, unusable} from '@mmt/domain';
import {Tinypool} from 'tinypool';
import type {WorkbookJob} from '@/features/exports/workbook';
import type {ReadJob, ReadResult, Refused} from './sheetWorker';

/** Reads and writes whole spreadsheets in a process of its own, which ends when it is idle. */
export interface SheetPool {
  readRows(job: ReadJob): Promise<ReadResult>;
  writeWorkbook(job: WorkbookJob): Promise<void>;
  close(): Promise<void>;
}

const HEAP_MEGABYTES = 1536;
const IDLE_MS = 10_000;
const PATIENCE_MS = 4 * 60_000;

export function startSheetPool(script: URL): SheetPool {
  const pool = new Tinypool({
    filename: script.href,
    runtime: 'child_process',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
    execArgv: [`--max-old-space-size=${HEAP_MEGABYTES}`],
  });

  function run<Result>(name: string, job: object, tooMuch: string): Promise<Result> {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    return pool.run(job, {name, signal}).catch((error: Error) => {
      const spent = signal.aborted || error.message === 'Worker exited unexpectedly';
      throw spent ? unusable('file', tooMuch, 413) : error;
    });
  }

  return {
    async readRows(job) {
      const result = await run<ReadResult | Refused>(
        'readRows',
        job,
        'This file takes too much time or memory to read. Copy only its table into a new file, or split it.',
      );
      if ('refusal' in result) {
        const {status, code, message, fields} = result.refusal;
        throw new DomainError(status, code, message, {fields});
      }
      return result;
    },
    writeWorkbook: job =>
      run(
        'writeWorkbook',
        job,
        'This is too much for one workbook. Export it as CSV, or filter the list.',
      ),
    close: () => pool.destroy(),
  };
}

/** Gives `work` the paths of a job's two files, and removes them afterwards. */
export async function withJobFiles<T>(
  work: (files: {input: string; output: string}) => Promise<T>,
): Promise<T> {
  const folder = await mkdtemp(join(tmpdir(), 'machine-maintenance-'));
  try {
    return await work({input: join(folder, 'input'), output: join(folder, 'output')});
  } finally {
    await rm(folder, {recursive: true, force: true});
  }
}
