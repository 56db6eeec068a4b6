import {Tinypool} from 'tinypool';
import {readOrg} from '@/db/orgContext';
import {openSqlite} from '@/db/sqlite';
import {keepHeapSmall} from '@/smallHeap';
import {type ReportJob, runReport} from './reportJobs';

keepHeapSmall();

const engine = openSqlite(Tinypool.workerData, {readonly: true});

export default (job: ReportJob): Promise<unknown> =>
  readOrg(engine, job.facts, org => runReport(org, job));
