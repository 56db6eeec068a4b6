import {
  type Asset,
  assetInput,
  checked,
  type FileRow,
  isRetired,
  matchKey,
  type RowValues,
  skeletonsFor,
  tagKey,
  tagSkeleton,
} from '@mmt/domain';
import {insertAssets} from '@/features/assets/assetRows';
import {assertTagAmong, changeAsset, newAsset} from '@/features/assets/assetWrites';
import {changesTo, type Importer, updateOrSame} from './importer';
import {assetsWith, oldIdKey} from './machines';
import {rowMemory} from './rowMemory';

type Values = RowValues['assets'];

/** With no letter that is mistaken for a digit. */
const TAG_LETTERS = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** It follows from the row, so the preview shows the very tag that is stored. */
function madeTag(key = ''): string {
  const letters = [...Buffer.from(key, 'hex')].map(byte => TAG_LETTERS[byte % 32]).join('');
  return `${letters.slice(0, 4)}-${letters.slice(4, 8)}`;
}

function fieldsOf(asset: Asset): Pick<Asset, Exclude<keyof Values, 'status' | 'oldId'>> {
  const {name, tag, location, model, serial, notes} = asset;
  return {name, tag, location, model, serial, notes};
}

const contradicts = (values: Values, asset: Asset): boolean =>
  (['model', 'serial'] as const).some(
    field => values[field] && asset[field] && matchKey(values[field]) !== matchKey(asset[field]),
  );

export const assetImporter: Importer<Values> = async (org, rows, {now}) => {
  const tagOf = ({values, keys}: FileRow<Values>): string => values.tag ?? madeTag(keys[0]);
  const skeletons = new Map(rows.map(row => [row, skeletonsFor(tagOf(row))]));
  const memory = await rowMemory(org, rows);
  const withSkeleton = await assetsWith(org, 'tagSkeleton', [...skeletons.values()].flat());
  const withId = await assetsWith(org, 'id', [...memory.recordIds.values()]);

  const made = new Map<string, Asset>();
  const unsaved: Asset[] = [];

  return {
    flush: writing => insertAssets(writing, unsaved).then(() => memory.flush(writing)),
    judge(row) {
      const {keys} = row;
      const {status = '', oldId, ...values} = row.values;
      const tag = tagOf(row);
      const readings = skeletons.get(row) ?? [];
      const alike = readings.flatMap(withSkeleton);
      const [equal, similar] = keys.map(key => withId(memory.recordIds.get(key) ?? '')[0]);
      const stored =
        equal ??
        alike.find(asset => tagKey(asset.tag) === tagKey(tag)) ??
        (similar && !contradicts(values, similar) ? similar : undefined);
      if (stored) {
        const {tag: _spelling, ...changes} = changesTo(stored, values);
        return updateOrSame(changes, {
          shown: {...fieldsOf(stored), ...changes},
          async write(writing) {
            await changeAsset(writing, stored.id, changes);
            memory.remember(keys, stored.id);
          },
        });
      }
      const input = checked(assetInput, {...values, tag});
      const earlier = row.repeat ? [] : readings.flatMap(skeleton => made.get(skeleton) ?? []);
      const others = [...alike, ...earlier];
      if (others.length > 0) {
        assertTagAmong(tag, others);
      }
      const asset: Asset = {
        ...newAsset({orgId: org.orgId, now}, input),
        ...(isRetired(status) && {status: 'archived', archivedAt: now}),
      };
      made.set(tagSkeleton(tag), asset);
      return {
        outcome: 'create',
        shown: {...input, status: asset.archivedAt && 'Archived'},
        async write() {
          unsaved.push(asset);
          memory.remember(oldId ? [oldIdKey(oldId)] : keys, asset.id);
        },
      };
    },
  };
};
