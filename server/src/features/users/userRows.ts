import {randomUUID} from 'node:crypto';
import type {Insertable, SelectQueryBuilder} from 'kysely';
import {type CurrentUser, notFound, type UserRecord} from '@mmt/domain';
import {sortKeyOf} from '@/db/paging';
import type {OrgContext, OrgWrite} from '@/db/orgContext';
import {prepared} from '@/db/prepared';
import type {OrgDb, OrgTables, Row} from '@/db/tables';
import {toShift} from '@/features/calls/shifts';
import {recordChanges} from '@/features/sync/changeLog';

export const toUser = (row: Row<'users'>, now?: string): UserRecord => ({
  id: row.id,
  orgId: row.orgId,
  authId: row.authId,
  name: row.name,
  email: row.email,
  role: row.role,
  hourlyRate: row.hourlyRate,
  active: row.active === 1,
  shared: row.shared === 1,
  guest: row.guest === 1,
  ...toShift(row, now),
});

export const toCurrentUser = (row: Row<'users'>, now: string): CurrentUser => ({
  ...toUser(row, now),
  named: row.named === 1,
  pushToken: row.pushToken,
  mutedNotices: JSON.parse(row.mutedNotices),
  mailedNotices: JSON.parse(row.mailedNotices),
});

/** The columns that change with a name, when one is given. */
export const namedAs = (
  name: string | undefined,
): Partial<Pick<Row<'users'>, 'name' | 'named' | 'sortKey'>> =>
  name === undefined ? {} : {name, named: 1, sortKey: sortKeyOf(name)};

/** A requester with no address, who belongs nowhere until the row says more. */
export const newUserRow = (name: string): Insertable<OrgTables['users']> => ({
  id: randomUUID(),
  authId: randomUUID(),
  email: null,
  name,
  named: 1,
  sortKey: sortKeyOf(name),
  role: 'requester',
  hourlyRate: 0,
  active: 1,
  hasHistory: 0,
  mutedNotices: '[]',
});

/** The users that a list may show, which guests are not among. */
export const selectMembers = (db: OrgDb): SelectQueryBuilder<OrgTables, 'users', Row<'users'>> =>
  db.selectFrom('users').selectAll().where('guest', '=', 0);

export const loadMember = ({db}: OrgContext, id: string): Promise<Row<'users'>> =>
  selectMembers(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('person'));

/** Lets a user's own devices, and the plant's lists of people, know that they changed. */
export async function announceUser(org: OrgWrite, userId: string): Promise<void> {
  org.signals.push({kind: 'account', userId});
  await recordChanges(org, 'users', [userId]);
}

const activeManagers = prepared((db: OrgDb) =>
  db.selectFrom('users').select('id').where('role', '=', 'manager').where('active', '=', 1),
);

export async function activeManagerIds({db}: Pick<OrgContext, 'db'>): Promise<string[]> {
  return (await activeManagers(db)).map(row => row.id);
}
