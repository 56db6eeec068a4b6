import {type Actor, type AssetInput, DAY_MS, HOUR_MS} from '@mmt/domain';
import {type Backend, type OrgWrite, writeAccounts, writeOrg} from '@/db/orgContext';
import {foundOrganization} from '@/features/accounts/membership';
import {accountFor} from '@/features/accounts/profiles';
import {loadAsset, saveAsset} from '@/features/assets/assetRows';
import {createAsset} from '@/features/assets/assetWrites';
import {createPart} from '@/features/parts/catalogue';
import {recordChanges} from '@/features/sync/changeLog';
import {namedAs} from '@/features/users/userRows';
import {addUser, changeUser} from '@/features/users/userWrites';
import {
  SAMPLE_ASSETS,
  SAMPLE_PARTS,
  SAMPLE_PEOPLE,
  SAMPLE_SETTINGS,
  SAMPLE_SIGN_INS,
} from './sampleData';
import {history} from './sampleHistory';

async function mapValues<Key extends string, From, To>(
  record: Record<Key, From>,
  make: (value: From) => Promise<To>,
): Promise<Record<Key, To>> {
  const made: Partial<Record<Key, To>> = {};
  for (const key of Object.keys(record) as Key[]) {
    made[key] = await make(record[key]);
  }
  return made as Record<Key, To>;
}

/** Fills an empty database with a small plant, through the same code as any other change. */
export async function fillSamplePlant(backend: Backend): Promise<void> {
  const now = backend.clock().getTime();
  const {orgId, staff} = await writeAccounts(backend, async write => {
    const founder = await accountFor(write, SAMPLE_SIGN_INS.manager);
    const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
    const org = await foundOrganization(write, founder.id, {
      name: 'Sample Plant',
      currency: 'EUR',
      timeZone,
    });
    await write.db
      .updateTable('organizations')
      .set({settings: JSON.stringify(SAMPLE_SETTINGS)})
      .execute();
    const manager = {
      name: 'Sample Manager',
      email: SAMPLE_SIGN_INS.manager,
      role: 'manager',
      hourlyRate: 55,
    } as const;
    const everyone = {...SAMPLE_PEOPLE, manager};
    const actors = await mapValues<
      keyof typeof everyone,
      (typeof everyone)[keyof typeof everyone],
      Actor
    >(everyone, async ({name, email, role, hourlyRate}) => {
      const {id} = await accountFor(write, email);
      await write.db
        .updateTable('users')
        .set({...namedAs(name), orgId: org.id, role, hourlyRate})
        .where('id', '=', id)
        .execute();
      return {id, role, settings: {...org, ...SAMPLE_SETTINGS}};
    });
    return {orgId: org.id, staff: actors};
  });

  await writeOrg(backend, orgId, async org => {
    const at = (time: number): OrgWrite => ({
      ...org,
      now: new Date(time).toISOString(),
      signals: [],
      pushes: [],
    });
    const opening = at(now - 200 * DAY_MS);
    await recordChanges(
      opening,
      'users',
      Object.values(staff).map(({id}) => id),
    );
    const tablet = await addUser(opening, {
      name: 'Sample Dispatch tablet',
      role: 'requester',
      shared: true,
    });
    const cast = {...staff, tablet: {...tablet, settings: org.settings}};
    await changeUser(at(now - 4 * HOUR_MS), cast.manager, cast.tech1.id, {onShift: true});
    const assets = await mapValues(SAMPLE_ASSETS, (input: AssetInput) =>
      createAsset(opening, input),
    );
    const parts = await mapValues(SAMPLE_PARTS, input => createPart(opening, input));
    for (const [, happen] of await history({cast, assets, parts, at}, now)) {
      await happen();
    }
    const chiller = await loadAsset(org, assets.chiller.id);
    const warning = {
      id: 'sample',
      text: 'The fan guard is off. Do not start it.',
      byName: SAMPLE_PEOPLE.tech3.name,
      at: at(now - 20 * HOUR_MS).now,
    };
    await saveAsset(at(now), chiller, {...chiller, warning});
    const yesterday = at(now - DAY_MS).now;
    await org.db.updateTable('notices').set({read: 1}).where('at', '<', yesterday).execute();
  });
}
