import type {Priority, Status} from '@mmt/domain';
import type {Owned} from './columns';

export interface AnalyticsTables {
  /** Sums over the orders raised on each day and in each month of the organization's time zone. */
  periodTallies: Owned<{
    period: string;
    status: Status;
    priority: Priority;
    count: number;
    cents: number;
    resolved: number;
    resolutionMinutes: number;
  }>;
  assetTallies: Owned<{assetId: string; month: string; count: number; cents: number}>;
}
