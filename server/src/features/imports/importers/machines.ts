import {
  type Asset,
  type FileRow,
  LIMITS,
  matchKey,
  quoted,
  tagReader,
  tagSkeleton,
  unmet,
} from '@mmt/domain';
import type {OrgContext} from '@/db/orgContext';
import {sortKeyOf} from '@/db/paging';
import {toAsset} from '@/features/assets/assetRows';
import {distinct, groupBy} from './importer';
import {rowMemory} from './rowMemory';

interface Named {
  asset?: string;
  assetTag?: string;
}

interface MachineFinder {
  find(values: Named): Asset | undefined;
  /** It throws why there is none. */
  named(values: Named): Asset;
}

export async function assetsWith(
  {db}: OrgContext,
  column: 'id' | 'tagSkeleton',
  values: string[],
): Promise<(value: string) => Asset[]> {
  const rows = await db
    .selectFrom('assets')
    .selectAll()
    .where(column, 'in', distinct(values))
    .execute();
  const groups = groupBy(rows, row => row[column]);
  return value => groups(value).map(toAsset);
}

/** A machine that is tagged with its barcode still has its ID in the old system's other files. */
export const oldIdKey = (oldId = ''): string => `asset ${oldId.slice(0, LIMITS.name)}`;

/** Finds a row's machine: by its tag, by its old ID and name, or by a name that no other has. */
export async function machineFinder(
  org: OrgContext,
  rows: FileRow<Named>[],
): Promise<MachineFinder> {
  const texts = distinct(rows.flatMap(({values}) => [values.asset, values.assetTag]));
  const withSkeleton = await assetsWith(org, 'tagSkeleton', texts.map(tagSkeleton));
  const tagged = new Map(
    texts.map(text => [text, tagReader(withSkeleton(tagSkeleton(text)))(text)]),
  );

  // Hundreds of machines can share a name, so they are counted and not read.
  const names = await org.db
    .selectFrom('assets')
    .select(({fn}) => ['name', fn.countAll().as('count'), fn.min('id').as('id')])
    .where('sortKey', 'in', distinct(texts.filter(text => !tagged.get(text)).map(sortKeyOf)))
    .groupBy('name')
    .execute();
  const withName = groupBy(names, ({name}) => matchKey(name));
  const {recordIds} = await rowMemory(org, [
    {keys: texts.filter(text => !tagged.get(text)).map(oldIdKey)},
  ]);
  const withId = await assetsWith(org, 'id', [...names.map(({id}) => id), ...recordIds.values()]);

  const countNamed = (name: string): number =>
    withName(matchKey(name)).reduce((all, {count}) => all + Number(count), 0);
  const find = ({assetTag = '', asset = assetTag}: Named): Asset | undefined =>
    tagged.get(assetTag) ??
    tagged.get(asset) ??
    withId(recordIds.get(oldIdKey(assetTag)) ?? '').find(
      ({name}) => matchKey(name) === matchKey(asset),
    ) ??
    (countNamed(asset) === 1 ? withId(withName(matchKey(asset))[0]?.id ?? '')[0] : undefined);

  return {
    find,
    named(values) {
      const found = find(values);
      if (found) {
        return found;
      }
      const text = values.asset ?? values.assetTag ?? '';
      throw unmet(
        'asset',
        countNamed(text) > 1
          ? `${countNamed(text)} machines are named ${quoted(text)}. Give the tag of the right one.`
          : `No machine has the tag or name ${quoted(text)}. Mend it, or add the machine first.`,
      );
    },
  };
}
