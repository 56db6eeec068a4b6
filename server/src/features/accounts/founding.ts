import type {UnscopedDb} from '@/db/tables';
import {invitesFor} from '@/db/users';

/** Whether anyone can found an organization, or only the server's first. */
export type NewOrganizations = 'open' | 'closed';

export const mayFound = async (db: UnscopedDb, policy: NewOrganizations): Promise<boolean> =>
  policy === 'open' ||
  !(await db.selectFrom('organizations').select('orgId').limit(1).executeTakeFirst());

/** Whether signing in could lead an address anywhere, and so whether it is sent a code. */
export async function isExpected(
  db: UnscopedDb,
  policy: NewOrganizations,
  email: string,
): Promise<boolean> {
  const member = db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('orgId', 'is not', null);
  return (
    (await mayFound(db, policy)) ||
    (await member.executeTakeFirst()) !== undefined ||
    (await invitesFor(db, email)).length > 0
  );
}
