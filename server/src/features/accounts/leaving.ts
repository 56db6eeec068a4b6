import {randomUUID} from 'node:crypto';
import {DomainError} from '@mmt/domain';
import type {AccountWrite, OrgWrite} from '@/db/orgContext';
import type {Row} from '@/db/tables';
import {toActor} from '@/db/users';
import {withdrawAnswers} from '@/features/orders/orderWrites';
import {recordChanges} from '@/features/sync/changeLog';
import {activeManagerIds, announceUser} from '@/features/users/userRows';
import {enterOrg} from './enterOrg';
import {accountById} from './profiles';

const OUTSIDER = {
  orgId: null,
  role: 'requester',
  hourlyRate: 0,
  pastRates: '[]',
  active: 1,
  hasHistory: 0,
  shiftEndsAt: null,
} as const;

const refused = (message: string): DomainError => new DomainError(409, 'not_allowed', message);

const recordPlans = (org: OrgWrite, plans: {id: string}[]): Promise<unknown> =>
  recordChanges(org, 'plans', [...new Set(plans.map(plan => plan.id))]);

/** A plant with no one in it keeps its history, and lets in no new people or work. */
async function shutDown(org: OrgWrite): Promise<void> {
  const {db, now} = org;
  await db.deleteFrom('invites').where('acceptedAt', 'is', null).execute();
  await db.updateTable('posters').set({revokedAt: now}).where('revokedAt', 'is', null).execute();
  await recordPlans(org, await db.updateTable('plans').set({active: 0}).returning('id').execute());
}

async function passPlansOn(org: OrgWrite, userId: string, heirId: string): Promise<void> {
  const plans = org.db.updateTable('plans').returning('id');
  await recordPlans(org, [
    ...(await plans.set({createdById: heirId}).where('createdById', '=', userId).execute()),
    ...(await plans.set({technicianId: null}).where('technicianId', '=', userId).execute()),
  ]);
}

/** The plant keeps the row that its orders name, deactivated. The address goes on under a new id. */
async function leaveNameBehind({db}: AccountWrite, user: Row<'users'>): Promise<string> {
  const id = randomUUID();
  await db
    .updateTable('users')
    .set({email: null, authId: randomUUID(), active: 0, pushToken: null, shiftEndsAt: null})
    .where('id', '=', user.id)
    .execute();
  await db
    .insertInto('users')
    .values({...user, ...OUTSIDER, id})
    .execute();
  return id;
}

/** Takes someone out of their plant, and gives the id that they go on under. */
export async function quitOrganization(
  write: AccountWrite,
  orgId: string,
  userId: string,
): Promise<string> {
  const org = await enterOrg(write, orgId);
  const user = await accountById(write.db, userId);
  const others = org.db.selectFrom('users').select('id').where('id', '!=', userId).limit(1);
  const [heirId] = (await activeManagerIds(org)).filter(id => id !== userId);
  if (!heirId && (await others.where('active', '=', 1).where('guest', '=', 0).executeTakeFirst())) {
    throw refused('You are the last manager. Make someone else a manager first.');
  }
  await (heirId ? passPlansOn(org, userId, heirId) : shutDown(org));
  await org.db.deleteFrom('notices').where('userId', '=', userId).execute();
  await announceUser(org, userId);
  if (user.hasHistory) {
    const id = await leaveNameBehind(write, user);
    await withdrawAnswers(org, toActor(user, org.settings), userId);
    return id;
  }
  await write.db.updateTable('users').set(OUTSIDER).where('id', '=', userId).execute();
  // An order would name someone, so a plant with no users at all has none.
  if (!(await others.executeTakeFirst())) {
    await org.db.deleteFrom('organizations').execute();
  }
  return userId;
}

export async function leaveOrganization(write: AccountWrite, userId: string): Promise<void> {
  const {orgId, email, active, hasHistory} = await accountById(write.db, userId);
  if (!orgId || !active) {
    throw refused('You do not belong to an organization.');
  }
  if (email === null) {
    throw refused('Without an e-mail address you cannot leave. A manager can deactivate you.');
  }
  if (hasHistory) {
    throw refused(
      'You appear on work orders here, so you can leave only for a plant that invites you.',
    );
  }
  await quitOrganization(write, orgId, userId);
}
