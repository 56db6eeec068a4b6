import type {Interval, PhaseTimes, Priority, Status} from '@mmt/domain';
import type {Json, Owned} from './columns';

interface StopsTable extends Interval, PhaseTimes {
  assetId: string;
  /** The month that holds all of it, if one does. Only then is it tallied, on its last day. */
  month: string | null;
  spans: Json;
}

/** A `period` is a day, a month or a year of the organization's time zone. */
export interface AnalyticsTables {
  /** Sums over the orders raised in each period. */
  periodTallies: Owned<{
    period: string;
    status: Status;
    priority: Priority;
    count: number;
    resolved: number;
    resolutionMinutes: number;
    answered: number;
    answerSeconds: number;
  }>;
  /** The orders raised, the costs logged and the stops that ended in each period. */
  assetTallies: Owned<
    {
      assetId: string;
      period: string;
      count: number;
      cents: number;
      stops: number;
      time: number;
    } & PhaseTimes
  >;
  /** Each change of an order's total. */
  costEntries: Owned<{at: string; number: number; cents: number}>;
  stops: Owned<StopsTable>;
}
