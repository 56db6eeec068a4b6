import {
  type Actor,
  canTakeWork,
  DomainError,
  notFound,
  pastRatesAfter,
  type Role,
  roleBar,
  unmet,
  type UserInput,
  type UserPatch,
  type UserRecord,
} from '@mmt/domain';
import type {OrgContext, OrgWrite} from '@/db/orgContext';
import {flag, type Row} from '@/db/tables';
import {withdrawAnswers} from '@/features/orders/orderWrites';
import {activeManagerIds, namedAs, newUserRow, selectMembers, toUser} from './userRows';

function assertRoleFits(user: Pick<UserRecord, 'email' | 'shared'>, role: Role): void {
  const barred = roleBar(user, role);
  if (barred) {
    throw unmet('role', barred);
  }
}

export async function loadMember({db}: OrgContext, id: string): Promise<Row<'users'>> {
  const row = await selectMembers(db).where('id', '=', id).executeTakeFirst();
  if (!row) {
    throw notFound('person');
  }
  return row;
}

/** Adds someone who has no e-mail address, and so signs in by a link. */
export async function addUser(
  org: OrgWrite,
  {name, role, hourlyRate = 0, shared = false}: UserInput,
): Promise<UserRecord> {
  assertRoleFits({email: null, shared}, role);
  const row = await org.db
    .insertInto('users')
    .values({...newUserRow(name), role, hourlyRate, shared: flag(shared)})
    .returningAll()
    .executeTakeFirstOrThrow();
  org.signals.push({kind: 'stale', orgId: org.orgId, topic: 'people'});
  return toUser(row);
}

export async function changeUser(
  org: OrgWrite,
  actor: Actor,
  id: string,
  patch: UserPatch,
): Promise<UserRecord> {
  const row = await loadMember(org, id);
  const before = toUser(row);
  const {role = before.role, active = before.active, hourlyRate = row.hourlyRate} = patch;
  assertRoleFits(before, role);
  const history = {...before, pastRates: JSON.parse(row.pastRates)};
  const changed = await org.db
    .updateTable('users')
    .set({
      ...namedAs(patch.name),
      role,
      hourlyRate,
      pastRates: JSON.stringify(pastRatesAfter(history, hourlyRate, org.now)),
      active: flag(active),
      pushToken: active ? undefined : null,
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  org.users.set(id, changed);
  const after = toUser(changed);
  if (before.role === 'manager' && (await activeManagerIds(org)).length === 0) {
    const message = 'The last active manager cannot be deactivated or given another role.';
    throw new DomainError(409, 'last_manager', message);
  }
  org.signals.push(
    {kind: 'account', userId: id},
    {kind: 'stale', orgId: org.orgId, topic: 'people'},
  );
  if (canTakeWork(before) && !canTakeWork(after)) {
    await withdrawAnswers(org, actor, id);
  }
  return after;
}
