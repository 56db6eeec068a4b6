import {randomUUID} from 'node:crypto';
import {
  type Actor,
  type Asset,
  type AssetInput,
  type AssetPatch,
  forbidden,
  mayReadMeter,
  type MeterInput,
  tagKey,
  taken,
  unmet,
} from '@mmt/domain';
import {nextCount, type OrgWrite} from '@/db/orgContext';
import {reindexAsset} from '@/features/orderLists/searchIndex';
import {generateMeterPlans} from '@/features/plans/generate';
import {loadAsset, saveAsset, withOrderState} from './assetRows';

async function assertFreeTag({db}: OrgWrite, {id, tag}: Asset): Promise<void> {
  const holder = await db
    .selectFrom('assets')
    .select(['name', 'status'])
    .where('tagKey', '=', tagKey(tag))
    .where('id', '!=', id)
    .executeTakeFirst();
  if (holder) {
    const archived = holder.status === 'archived' ? ', which is archived' : '';
    throw taken('tag', `This tag is already on ${holder.name}${archived}.`);
  }
}

export async function createAsset(org: OrgWrite, input: AssetInput): Promise<Asset> {
  const asset: Asset = {
    id: randomUUID(),
    orgId: org.orgId,
    model: null,
    serial: null,
    ...input,
    status: 'running',
    hasActiveOrder: false,
    meterHours: null,
    revision: 0,
    createdAt: org.now,
  };
  await assertFreeTag(org, asset);
  return saveAsset(org, null, asset);
}

export async function changeAsset(org: OrgWrite, id: string, patch: AssetPatch): Promise<Asset> {
  const before = await loadAsset(org, id);
  const {status = before.status, archived = status === 'archived', ...fields} = patch;
  const after = await withOrderState(org, {
    ...before,
    ...fields,
    status: archived ? 'archived' : 'running',
  });
  await assertFreeTag(org, after);
  if (after.name !== before.name || after.tag !== before.tag) {
    await reindexAsset(org, after);
  }
  return saveAsset(org, before, after);
}

/** Deletes an asset with its plans. One that has orders is archived instead, and given back. */
export async function removeAsset(org: OrgWrite, id: string): Promise<Asset | undefined> {
  const {db, orgId, signals} = org;
  await loadAsset(org, id);
  if (
    await db
      .selectFrom('orders')
      .select('number')
      .where('assetId', '=', id)
      .limit(1)
      .executeTakeFirst()
  ) {
    return changeAsset(org, id, {archived: true});
  }
  await db.deleteFrom('assets').where('id', '=', id).execute();
  await db
    .insertInto('deletedAssets')
    .values({id, revision: await nextCount(org, 'assetRevision')})
    .execute();
  signals.push({kind: 'stale', orgId, topic: 'assets'}, {kind: 'stale', orgId, topic: 'plans'});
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
  await generateMeterPlans(org, await saveAsset(org, asset, {...asset, meterHours: hours}));
  return loadAsset(org, id);
}
