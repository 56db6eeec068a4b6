import {parentPort, workerData} from 'node:worker_threads';
import {readOrg} from '@/db/orgContext';
import {openSqlite} from '@/db/sqlite';
import {buildReport} from './report';
import type {ReportJob} from './reportThread';

const engine = openSqlite(workerData, {readonly: true});

// A failure ends the thread, which is how the server hears of it.
parentPort?.on('message', async ({facts, query}: ReportJob) => {
  parentPort?.postMessage(await readOrg(engine, facts, org => buildReport(org, query)));
});
