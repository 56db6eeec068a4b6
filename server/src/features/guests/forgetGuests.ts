import type {UnscopedDb} from '@/db/tables';

/** Deletes the guests who reported nothing, once their sign-in has ended. They can get no other. */
export async function forgetPassingGuests(db: UnscopedDb): Promise<void> {
  const passing = db
    .selectFrom('users')
    .select('id')
    .where('guest', '=', 1)
    .where('hasHistory', '=', 0)
    .where('id', 'not in', db.selectFrom('sessions').select('userId'));
  await db.deleteFrom('posterGuests').where('userId', 'in', passing).execute();
  await db.deleteFrom('users').where('id', 'in', passing).execute();
}
