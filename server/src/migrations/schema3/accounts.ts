import {addColumns, flag, index, int, unique, type Upgrade} from '@/migrations/ddl';

const zero = `${int} default 0`;
const off = `${flag} default 0`;

export const accounts: Upgrade = {
  // prettier-ignore
  statements: ({text, maybeText, owned}) => [
    ...addColumns('organizations', {settings: `${text} default '{}'`}),
    ...addColumns('users', {pastRates: `${text} default '[]'`, shared: off, guest: off, epoch: zero}),
    // SQLite has this from 3.53.
    'alter table users alter column email drop not null',
    ...addColumns('sessions', {epoch: zero}),
    'update users set epoch = 1 where active = 0',

    ...addColumns('invites', {name: maybeText}),
    owned('quotas', 'key', {key: text, used: int, until: text}),
    index('quotas', 'key', 'key'),

    owned('signInLinks', 'keyHash', {keyHash: text, userId: text, epoch: int, expiresAt: text, usedAt: maybeText}),
    unique('signInLinks', 'key', 'keyHash'),

    // A poster outlives its asset, so that it can still say whom to ring.
    owned('posters', 'id', {id: text, assetId: text, key: text, createdAt: text, revokedAt: maybeText}),
    unique('posters', 'key', 'key'),
    unique('posters', 'asset', 'orgId, assetId', 'where "revokedAt" is null'),
    owned('posterGuests', 'userId, posterId', {userId: text, posterId: text}),
  ],
};
