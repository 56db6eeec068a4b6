import {randomBytes} from 'node:crypto';
import {
  DEFAULT_SETTINGS,
  notFound,
  type Organization,
  type OrganizationInput,
  DomainError,
} from '@mmt/domain';
import {scopeToOrg} from '@/db/scopeToOrg';
import {type AccountWrite, lockOrg} from '@/db/orgContext';
import type {Row} from '@/db/tables';
import {activeManagerIds} from '@/features/users/userRows';
import {accountById} from './profiles';

type Place = Pick<Row<'users'>, 'orgId' | 'role' | 'hourlyRate'>;

const refused = (message: string): DomainError => new DomainError(409, 'not_allowed', message);

async function move({db, signals}: AccountWrite, user: Row<'users'>, place: Place): Promise<void> {
  await db.updateTable('users').set(place).where('id', '=', user.id).execute();
  signals.push({kind: 'account', userId: user.id});
  const orgId = place.orgId ?? user.orgId;
  if (orgId) {
    signals.push({kind: 'stale', orgId, topic: 'people'});
  }
}

async function outsider({db}: AccountWrite, userId: string): Promise<Row<'users'>> {
  const user = await accountById(db, userId);
  if (user.orgId) {
    throw refused('You already belong to an organization.');
  }
  return user;
}

export async function foundOrganization(
  write: AccountWrite,
  userId: string,
  {name, currency, timeZone = 'UTC'}: OrganizationInput,
): Promise<Organization> {
  const user = await outsider(write, userId);
  // It starts every key of every index, so it is shorter than a UUID.
  const orgId = randomBytes(8).toString('hex');
  const facts = {name, currency, timeZone, createdAt: write.now};
  const {slot} = await write.db
    .selectFrom('organizations')
    .select(eb => eb.fn.max<number | null>('slot').as('slot'))
    .executeTakeFirstOrThrow();
  await write.db
    .insertInto('organizations')
    .values({...facts, orgId, slot: (slot ?? 0) + 1, lastNumber: 0, assetRevision: 0})
    .execute();
  await move(write, user, {orgId, role: 'manager', hourlyRate: 0});
  return {id: orgId, ...facts, ...DEFAULT_SETTINGS};
}

export async function acceptInvite(write: AccountWrite, userId: string, id: string): Promise<void> {
  const user = await outsider(write, userId);
  const place = await write.db
    .updateTable('invites')
    .set({acceptedAt: write.now})
    .where('id', '=', id)
    .where('email', '=', user.email)
    .where('acceptedAt', 'is', null)
    .returning(['orgId', 'role', 'hourlyRate'])
    .executeTakeFirst();
  if (!place) {
    throw notFound('invite');
  }
  await move(write, user, place);
}

/** The last person to leave takes the organization with them. It has no orders, or they could not. */
export async function leaveOrganization(write: AccountWrite, userId: string): Promise<void> {
  const {orgId} = await accountById(write.db, userId);
  if (!orgId) {
    throw refused('You do not belong to an organization.');
  }
  await lockOrg(write.db, orgId);
  const db = scopeToOrg(write.db, orgId);
  const user = await accountById(write.db, userId);
  if (user.hasHistory) {
    throw refused(
      'You appear on work orders here, so you cannot leave. A manager can deactivate you.',
    );
  }
  const other = await db
    .selectFrom('users')
    .select('id')
    .where('id', '!=', userId)
    .limit(1)
    .executeTakeFirst();
  const [heir] = (await activeManagerIds({db})).filter(id => id !== userId);
  if (other && !heir) {
    throw refused('You are the last manager. Make someone else a manager first.');
  }
  await move(write, user, {orgId: null, role: 'requester', hourlyRate: 0});
  if (!heir) {
    await db.deleteFrom('organizations').execute();
    return;
  }
  await db.deleteFrom('notices').where('userId', '=', userId).execute();
  await db
    .updateTable('plans')
    .set({createdById: heir})
    .where('createdById', '=', userId)
    .execute();
  await db
    .updateTable('plans')
    .set({technicianId: null})
    .where('technicianId', '=', userId)
    .execute();
  write.signals.push({kind: 'stale', orgId, topic: 'plans'});
}
