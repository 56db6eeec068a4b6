import type {AnalyticsQuery} from '@mmt/domain';
import {sql} from 'kysely';
import {prepared} from '@/db/prepared';
import type {OrgDb, Row} from '@/db/tables';
import {monthOf, monthsAndDays, tallyReader, withYears} from './periods';
import {type Chosen, chosenOf, isChosen, isWholePlant, type ReportContext} from './scope';
import {ASSET_AMOUNTS, type AssetAmounts, NO_AMOUNTS, WHOLE_PLANT} from './tallies';

const COLUMNS = ['id', 'name', 'tag', 'location', 'locationKey'] as const;

const MACHINE_AMOUNTS = ['count', 'cents', 'stops', 'time'] as const;

/** A machine with what is tallied for it in a range. */
export interface MachineSums extends Pick<Row<'assets'>, (typeof COLUMNS)[number]> {
  sums: Pick<AssetAmounts, (typeof MACHINE_AMOUNTS)[number]>;
}

const machineRows = prepared((db: OrgDb, chosen: Chosen) =>
  db.selectFrom('assets').select(COLUMNS).where(isChosen(chosen)).orderBy('id'),
);
const sumsByMachine = tallyReader('assetTallies', ['assetId'], MACHINE_AMOUNTS);
const sumsByPeriod = tallyReader('assetTallies', ['period'], ASSET_AMOUNTS);
const plantByPeriod = tallyReader(
  'assetTallies',
  ['period'],
  ASSET_AMOUNTS,
  () => sql`"assetId" = ${WHOLE_PLANT}`,
);

export async function machineSums(
  org: ReportContext,
  query: AnalyticsQuery,
): Promise<MachineSums[]> {
  const periods = withYears(monthsAndDays(query, org), org);
  const [machines, sums] = await Promise.all([
    machineRows(org.db, chosenOf(query)),
    sumsByMachine(org.db, periods, chosenOf(query)),
  ]);
  const byAsset = new Map(sums.map(row => [row.assetId, row]));
  return machines.map(row => Object.assign(row, {sums: byAsset.get(row.id) ?? NO_AMOUNTS}));
}

/** What is tallied for all of the machines, in each month of a range. */
export async function monthSums(
  org: ReportContext,
  query: AnalyticsQuery,
): Promise<Map<string, AssetAmounts>> {
  const read = isWholePlant(query) ? plantByPeriod : sumsByPeriod;
  const rows = await read(org.db, monthsAndDays(query, org), chosenOf(query));
  const months = new Map<string, AssetAmounts>();
  for (const row of rows) {
    const sums = months.get(monthOf(row.period)) ?? {...NO_AMOUNTS};
    ASSET_AMOUNTS.forEach(name => (sums[name] += row[name]));
    months.set(monthOf(row.period), sums);
  }
  return months;
}
