import {type OrgFacts, toOrgFacts} from '@/db/orgContext';
import type {UnscopedDb} from '@/db/tables';
import {digestOf} from '@/http/sessions';

const PREFIX = 'board.';

/** It follows from the key, so a board that restarts each day leaves nothing behind. It is no session. */
export const boardTokenOf = (key: string): string => PREFIX + digestOf(key);

export const isBoardToken = (token: string): boolean => token.startsWith(PREFIX);

export async function orgOfBoard(db: UnscopedDb, tokenHash: string): Promise<OrgFacts | undefined> {
  const row = await db
    .selectFrom('boardLinks')
    .innerJoin('organizations', 'organizations.orgId', 'boardLinks.orgId')
    .selectAll('organizations')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  return row && toOrgFacts(row);
}
