import {int, unique, type Upgrade} from '@/migrations/ddl';

const INTO_LOG = 'insert into "changeLog" ("orgId", kind, id, "lostBy", revision)';

/** Orders need no rows to begin with, since a device starts from those that are unfinished. */
export const sync: Upgrade = {
  statements: ({text, owned}) => [
    owned('changeLog', 'kind, id, lostBy', {kind: text, id: text, lostBy: text, revision: int}),
    unique('changeLog', 'revision', 'orgId, kind, revision'),
    owned('syncEpochs', 'epoch', {epoch: text}),
    // Programs that keep a copy of the assets carry on from the revision that they have.
    ...['assets', 'deletedAssets'].map(
      table => `${INTO_LOG} select "orgId", 'assets', id, '', revision from "${table}"`,
    ),
    'alter table organizations drop column "assetRevision"',
    'drop table "deletedAssets"',
    ...['users', 'parts', 'plans'].map(
      table => `${INTO_LOG} select "orgId", '${table}', id, '',
        row_number() over (partition by "orgId" order by id) from ${table} where "orgId" is not null`,
    ),
  ],
};
