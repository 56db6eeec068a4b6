import {sql} from 'kysely';
import type {Engine} from './engine';

/**
 * PostgreSQL plans for the sizes that it last saw, so it reads all of a table that has just grown for
 * each look-up in it. This shows it the present ones, and holds up no other query.
 */
export async function refreshStatistics({kind, db}: Engine): Promise<void> {
  if (kind === 'postgres') {
    await sql`analyze (skip_locked)`.execute(db);
  }
}
