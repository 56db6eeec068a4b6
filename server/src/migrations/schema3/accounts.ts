import {addColumns, flag, type Upgrade} from '@/migrations/ddl';

export const accounts: Upgrade = {
  statements: ({text}) => [
    ...addColumns('organizations', {settings: `${text} default '{}'`}),
    ...addColumns('users', {
      pastRates: `${text} default '[]'`,
      shared: `${flag} default 0`,
      guest: `${flag} default 0`,
    }),
    // SQLite has this from 3.53.
    'alter table users alter column email drop not null',
  ],
};
