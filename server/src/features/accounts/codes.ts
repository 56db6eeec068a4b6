import {randomBytes, randomInt} from 'node:crypto';
import {DomainError, HOUR_MS, MINUTE_MS, timePlus} from '@mmt/domain';
import type {AccountWrite} from '@/db/orgContext';
import type {UnscopedDb} from '@/db/tables';
import {digestOf} from '@/http/sessions';

const LIFE_MS = 10 * MINUTE_MS;
const TRIES = 5;
const CODES_AN_HOUR = 10;

export interface IssuedCode {
  email: string;
  position: number;
  code: string;
}

/** A new code takes the place of the address's earlier ones. */
export async function issueCode({db, now}: AccountWrite, email: string): Promise<IssuedCode> {
  const earlier = await db
    .selectFrom('signInCodes')
    .select(['position', 'createdAt'])
    .where('email', '=', email)
    .orderBy('position', 'desc')
    .limit(CODES_AN_HOUR)
    .execute();
  if ((earlier[CODES_AN_HOUR - 1]?.createdAt ?? '') > timePlus(now, -HOUR_MS)) {
    const message = `This address has had ${CODES_AN_HOUR} codes in the last hour. Use the latest, or try again later.`;
    throw new DomainError(429, 'too_often', message);
  }
  const position = (earlier[0]?.position ?? 0) + 1;
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const salt = randomBytes(12).toString('base64url');
  await db
    .insertInto('signInCodes')
    .values({email, position, salt, hash: digestOf(salt + code), createdAt: now, triesLeft: TRIES})
    .execute();
  return {email, position, code};
}

/** A code that could not be sent neither counts against the address nor replaces its last one. */
export async function withdrawCode(db: UnscopedDb, {email, position}: IssuedCode): Promise<void> {
  await db
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('position', '=', position)
    .execute();
}

/** Gives its refusal back instead of throwing it, because a wrong try must be committed. */
export async function spendCode(
  {db, now}: AccountWrite,
  email: string,
  code: string,
): Promise<DomainError | null> {
  const refusal = (message: string): DomainError =>
    new DomainError(401, 'wrong_code', message, {fields: {code: message}});
  const latest = await db
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', email)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!latest || latest.triesLeft === 0 || latest.createdAt <= timePlus(now, -LIFE_MS)) {
    return refusal('This code no longer works. Ask for a new one.');
  }
  const right = latest.hash === digestOf(latest.salt + code);
  const triesLeft = right ? 0 : latest.triesLeft - 1;
  await db
    .updateTable('signInCodes')
    .set({triesLeft})
    .where('email', '=', email)
    .where('position', '=', latest.position)
    .execute();
  if (right) {
    return null;
  }
  const next = triesLeft > 0 ? 'Check the latest one and try again.' : 'Ask for a new one.';
  return refusal(`That code is not right. ${next}`);
}

export async function forgetOldCodes(db: UnscopedDb, now: Date): Promise<void> {
  const hourAgo = timePlus(now.toISOString(), -HOUR_MS);
  await db.deleteFrom('signInCodes').where('createdAt', '<', hourAgo).execute();
}
