import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import type {Analytics, AnalyticsQuery} from '@mmt/domain';
import type {PlantFacts} from '../../db/plant';

export interface ReportJob {
  facts: PlantFacts;
  query: AnalyticsQuery;
}

export interface ReportThread {
  run(job: ReportJob): Promise<Analytics>;
  close(): Promise<void>;
}

/**
 * SQLite answers on the thread that asks, so reports get their own, with a read-only connection.
 * It starts on first use, and afresh after a failure.
 */
export function reportThread(script: URL, databaseFile: string): ReportThread {
  let worker: Worker | undefined;
  let lastInLine: Promise<unknown> = Promise.resolve();

  async function ask(job: ReportJob): Promise<Analytics> {
    worker ??= new Worker(script, {
      workerData: databaseFile,
      resourceLimits: {maxYoungGenerationSizeMb: 3},
    });
    worker.postMessage(job);
    try {
      const [report] = await once(worker, 'message');
      return report;
    } catch (error) {
      worker = undefined;
      throw error;
    }
  }

  return {
    run(job) {
      const turn = lastInLine.then(() => ask(job));
      lastInLine = turn.catch(() => {});
      return turn;
    },
    async close() {
      await lastInLine;
      await worker?.terminate();
    },
  };
}
