import type {AnalyticsQuery} from '@mmt/domain';
import {sql} from 'kysely';
import type {Row} from '@/db/tables';
import {monthOf, monthsAndDays, sumsOver, withYears} from './periods';
import {isChosen, isWholePlant, onMachines, type ReportContext} from './scope';
import {ASSET_AMOUNTS, type AssetAmounts, NO_AMOUNTS, WHOLE_PLANT} from './tallies';

const COLUMNS = [
  'id',
  'name',
  'tag',
  'location',
  'locationKey',
  'createdAt',
  'archivedAt',
] as const;

const MACHINE_AMOUNTS = ['count', 'cents', 'stops', 'time'] as const;

/** A machine with what is tallied for it in a range. */
export interface MachineSums extends Pick<Row<'assets'>, (typeof COLUMNS)[number]> {
  sums: Pick<AssetAmounts, (typeof MACHINE_AMOUNTS)[number]>;
}

export async function machineSums(
  org: ReportContext,
  query: AnalyticsQuery,
): Promise<MachineSums[]> {
  const periods = withYears(monthsAndDays(query, org), org);
  const columns = {keys: ['assetId'], amounts: MACHINE_AMOUNTS} as const;
  const [machines, sums] = await Promise.all([
    org.db.selectFrom('assets').select(COLUMNS).where(isChosen(query)).orderBy('id').execute(),
    sumsOver(org.db, periods, 'assetTallies', columns, onMachines(query)),
  ]);
  const byAsset = new Map(sums.map(row => [row.assetId, row]));
  return machines.map(row => Object.assign(row, {sums: byAsset.get(row.id) ?? NO_AMOUNTS}));
}

/** What is tallied for all of the machines, in each month of a range. */
export async function monthSums(
  org: ReportContext,
  query: AnalyticsQuery,
): Promise<Map<string, AssetAmounts>> {
  const rows = await sumsOver(
    org.db,
    monthsAndDays(query, org),
    'assetTallies',
    {keys: ['period'], amounts: ASSET_AMOUNTS},
    isWholePlant(query) ? sql`"assetId" = ${WHOLE_PLANT}` : onMachines(query),
  );
  const months = new Map<string, AssetAmounts>();
  for (const row of rows) {
    const sums = months.get(monthOf(row.period)) ?? {...NO_AMOUNTS};
    ASSET_AMOUNTS.forEach(name => (sums[name] += row[name]));
    months.set(monthOf(row.period), sums);
  }
  return months;
}
