import type {OrgContext, OrgFacts} from '@/db/orgContext';
import {listFigureRows} from './figureRows';
import {buildReport} from './report';
import type {ReportContext} from './scope';
import {listStops} from './stopList';

const reports = {buildReport, listStops, listFigureRows};

export type ReportName = keyof typeof reports;
export type ReportResult<Name extends ReportName> = Awaited<ReturnType<(typeof reports)[Name]>>;

/** A report to run, as plain data that can cross to another thread. */
export interface ReportJob<Name extends ReportName = ReportName> {
  name: Name;
  query: Parameters<(typeof reports)[Name]>[1];
  facts: OrgFacts;
  now: string;
}

const REPORTS: {
  [Name in ReportName]: (
    org: ReportContext,
    query: ReportJob<Name>['query'],
  ) => Promise<ReportResult<Name>>;
} = reports;

export const runReport = <Name extends ReportName>(
  org: OrgContext,
  {name, query, now}: ReportJob<Name>,
): Promise<ReportResult<Name>> => REPORTS[name]({...org, now}, query);
