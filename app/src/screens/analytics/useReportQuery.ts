import {type AnalyticsQuery, analyticsQuery, dayIn, lastTwelveMonths} from '@mmt/domain';
import {useOrganization} from '@/data/sessionHooks';
import {useNow} from '@/data/useNow';

export const usePlantToday = (): string => dayIn(useNow(), useOrganization().timeZone);

export interface ReportQuery {
  asked: AnalyticsQuery;
  /** The address held half a range or a wrong one, and the usual one stands in for it. */
  replaced: boolean;
}

/** What a screen's address asks for. With no range, it is the last 12 months. */
export function useReportQuery({
  from,
  to,
  assetId,
  location,
}: Partial<AnalyticsQuery> = {}): ReportQuery {
  const usual = lastTwelveMonths(usePlantToday());
  const within = (range: object): AnalyticsQuery | undefined =>
    analyticsQuery.safeParse({...range, assetId, location}).data;
  const asked = within(from || to ? {from, to} : usual);
  return {asked: asked ?? within(usual) ?? usual, replaced: !asked};
}
