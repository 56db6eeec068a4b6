import {
  type Actor,
  type Asset,
  type AssetInput,
  type AssetPatch,
  forbidden,
  mayReadMeter,
  type MeterInput,
  tagHolder,
  tagKey,
  taken,
  unmet,
} from '@mmt/domain';
import {orderedId} from '@/db/orderedId';
import type {OrgWrite} from '@/db/orgContext';
import {reindexAsset} from '@/features/orderLists/searchIndex';
import {generateMeterPlans} from '@/features/plans/generate';
import {recordChanges} from '@/features/sync/changeLog';
import {assetsLike, insertAssets, loadAsset, saveAsset} from './assetRows';
import {statusOf} from './assetState';

export function assertTagAmong(tag: string, others: Asset[]): void {
  const holder = tagHolder(tag, others);
  if (holder) {
    const spelling = tagKey(holder.tag) === tagKey(tag) ? '' : ` as ${holder.tag}`;
    const archived = holder.status === 'archived' ? ', which is archived' : '';
    throw taken('tag', `This tag is already on ${holder.name}${spelling}${archived}.`);
  }
}

async function assertFreeTag(org: OrgWrite, {id, tag}: Asset): Promise<void> {
  const others = (await assetsLike(org, tag)).filter(other => other.id !== id);
  assertTagAmong(tag, others);
}

export const newAsset = (
  {orgId, now}: Pick<OrgWrite, 'orgId' | 'now'>,
  input: AssetInput,
): Asset => ({
  id: orderedId(),
  orgId,
  name: input.name,
  tag: input.tag,
  location: input.location,
  model: input.model ?? null,
  serial: input.serial ?? null,
  notes: input.notes ?? null,
  warning: null,
  status: 'running',
  downSince: null,
  hasActiveOrder: false,
  progress: null,
  work: null,
  meterHours: null,
  meterReadAt: null,
  revision: 0,
  createdAt: now,
  archivedAt: null,
});

export async function createAsset(org: OrgWrite, input: AssetInput): Promise<Asset> {
  const asset = newAsset(org, input);
  await assertFreeTag(org, asset);
  await insertAssets(org, [asset]);
  return asset;
}

export async function changeAsset(org: OrgWrite, id: string, patch: AssetPatch): Promise<Asset> {
  const before = await loadAsset(org, id);
  const {status = before.status, archived = status === 'archived', ...fields} = patch;
  const after: Asset = {
    ...before,
    ...fields,
    status: statusOf(archived, before.downSince),
    archivedAt: archived ? (before.archivedAt ?? org.now) : null,
  };
  // Look-alikes that are already stored keep their tags.
  if (tagKey(after.tag) !== tagKey(before.tag)) {
    await assertFreeTag(org, after);
  }
  if (
    after.name !== before.name ||
    after.tag !== before.tag ||
    after.location !== before.location
  ) {
    await reindexAsset(org, after);
  }
  return saveAsset(org, before, after);
}

/** Deletes an asset with its plans. One that has orders is archived instead, and given back. */
export async function removeAsset(org: OrgWrite, id: string): Promise<Asset | undefined> {
  const {db} = org;
  await loadAsset(org, id);
  const orders = db.selectFrom('orders').select('number').where('assetId', '=', id);
  if (await orders.limit(1).executeTakeFirst()) {
    return changeAsset(org, id, {archived: true});
  }
  const plans = await db.selectFrom('plans').select('id').where('assetId', '=', id).execute();
  await db.deleteFrom('assets').where('id', '=', id).execute();
  await recordChanges(org, 'assets', [id]);
  await recordChanges(
    org,
    'plans',
    plans.map(plan => plan.id),
  );
  return undefined;
}

export async function recordMeter(
  org: OrgWrite,
  actor: Actor,
  id: string,
  {hours, correction}: MeterInput,
): Promise<Asset> {
  if (!mayReadMeter(actor)) {
    throw forbidden('Only a technician or a manager can enter a meter reading.');
  }
  const asset = await loadAsset(org, id);
  if (hours < (asset.meterHours ?? 0) && !(correction && actor.role === 'manager')) {
    throw unmet(
      'hours',
      `The last reading was ${asset.meterHours} h. Only a manager's correction can go below it.`,
    );
  }
  const read = await saveAsset(org, asset, {...asset, meterHours: hours, meterReadAt: org.now});
  await generateMeterPlans(org, read);
  return loadAsset(org, id);
}
