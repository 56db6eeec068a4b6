/** An hourly rate that applied until a time. */
export interface PastRate {
  until: string;
  rate: number;
}

export interface RateHistory {
  hourlyRate: number | null;
  /** Oldest first. Only the server has them. */
  pastRates?: PastRate[];
}

/** The rate in force at a time. Before a user's first rate, that rate applies. */
export const rateAt = ({hourlyRate, pastRates = []}: RateHistory, at: string): number =>
  pastRates.find(({until}) => at < until)?.rate ?? hourlyRate ?? 0;

/** The past rates once the rate has become `next`. The 0 that a user starts with is no rate. */
export function pastRatesAfter(
  {hourlyRate, pastRates = []}: RateHistory,
  next: number,
  now: string,
): PastRate[] {
  const rate = hourlyRate ?? 0;
  const counts = rate !== next && (rate > 0 || pastRates.length > 0);
  return counts ? [...pastRates, {until: now, rate}] : pastRates;
}
