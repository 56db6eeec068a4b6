import {
  type Actor,
  canTakeWork,
  DomainError,
  pastRatesAfter,
  type Role,
  roleBar,
  unmet,
  type UserInput,
  type UserPatch,
  type UserRecord,
} from '@mmt/domain';
import type {OrgWrite} from '@/db/orgContext';
import {flag} from '@/db/tables';
import {toActor} from '@/db/users';
import {shiftColumns} from '@/features/calls/shifts';
import {withdrawAnswers} from '@/features/orders/orderWrites';
import {activeManagerIds, announceUser, loadMember, namedAs, newUserRow, toUser} from './userRows';

function assertRoleFits(user: Pick<UserRecord, 'email' | 'shared'>, role: Role): void {
  const barred = roleBar(user, role);
  if (barred) {
    throw unmet('role', barred);
  }
}

const signedOutEverywhere = ({epoch}: {epoch: number}): {epoch: number; pushToken: null} => ({
  epoch: epoch + 1,
  pushToken: null,
});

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
  await announceUser(org, row.id);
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
  // A manager who moved to another plant left a row without an address here.
  if (active || patch.role) {
    assertRoleFits(before, role);
  }
  const onShift = canTakeWork({role, active}) && patch.onShift;
  const history = {...before, pastRates: JSON.parse(row.pastRates)};
  const changed = await org.db
    .updateTable('users')
    .set({
      ...namedAs(patch.name),
      role,
      hourlyRate,
      pastRates: JSON.stringify(pastRatesAfter(history, hourlyRate, org.now)),
      active: flag(active),
      ...(before.active && !active && signedOutEverywhere(row)),
      ...shiftColumns(toActor({...row, role}, org.settings), onShift, org.now),
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  org.users.set(id, changed);
  const after = toUser(changed, org.now);
  if (before.role === 'manager' && (await activeManagerIds(org)).length === 0) {
    const message = 'The last active manager cannot be deactivated or given another role.';
    throw new DomainError(409, 'last_manager', message);
  }
  await announceUser(org, id);
  if (canTakeWork(before) && !canTakeWork(after)) {
    await withdrawAnswers(org, actor, id);
  }
  return after;
}

/** Ends all of someone's sign-ins and unused sign-in links, as for a lost phone. */
export async function signOutEverywhere(org: OrgWrite, id: string): Promise<void> {
  const ended = signedOutEverywhere(await loadMember(org, id));
  await org.db.updateTable('users').set(ended).where('id', '=', id).execute();
  org.signals.push({kind: 'account', userId: id});
}
