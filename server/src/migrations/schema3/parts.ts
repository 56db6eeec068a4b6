import {partKey} from '@mmt/domain';
import {addColumns, index, type Upgrade} from '@/migrations/ddl';

export const parts: Upgrade = {
  statements: ({text}) => [
    ...addColumns('parts', {matchKey: `${text} default ''`}),
    index('parts', 'match', 'orgId, matchKey'),
  ],
  async fill({db}) {
    for (const part of await db
      .selectFrom('parts')
      .select(['id', 'name', 'partNumber'])
      .execute()) {
      await db
        .updateTable('parts')
        .set({matchKey: partKey(part)})
        .where('id', '=', part.id)
        .execute();
    }
  },
};
