import {Worker} from 'node:worker_threads';
import {type Analytics, type AnalyticsQuery, MINUTE_MS} from '@mmt/domain';
import type {OrgFacts} from '@/db/orgContext';
import {type SideWorker, sideWorker} from '@/sideWorker';
import {keepHeapSmall} from '@/smallHeap';

export interface ReportJob {
  facts: OrgFacts;
  query: AnalyticsQuery;
}

export type ReportThread = SideWorker<ReportJob, Analytics>;

/** SQLite answers on the thread that asks, so reports get their own, with a read-only connection. */
export const reportThread = (script: URL, databaseFile: string): ReportThread =>
  sideWorker(() => {
    const thread = new Worker(script, {
      workerData: databaseFile,
      resourceLimits: {maxYoungGenerationSizeMb: 3},
    });
    thread.once('online', keepHeapSmall);
    return {events: thread, send: job => thread.postMessage(job), end: () => thread.terminate()};
  }, 10 * MINUTE_MS);
