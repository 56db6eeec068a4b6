import {
  userPatch,
  userSchema,
  notFound,
  pastRatesAfter,
  pageQuery,
  userSummarySchema,
  DomainError,
} from '@mmt/domain';
import * as z from 'zod';
import {sortedPage} from '@/db/paging';
import {usersById} from '@/db/users';
import {flag} from '@/db/tables';
import {type Api, byId, MANAGERS, pageSchema} from '@/http/schemas';
import {activeManagerIds, namedAs, toUser} from './userRows';

export async function userRoutes(app: Api): Promise<void> {
  app.get(
    '/users',
    {
      schema: {
        summary: 'People, by name. Only a manager gets more than the id and name',
        querystring: pageQuery,
        response: {200: pageSchema(z.union([userSchema, userSummarySchema]))},
      },
    },
    request =>
      request.read(({db}) =>
        sortedPage(db.selectFrom('users').selectAll(), request.query, row =>
          request.caller.role === 'manager' ? toUser(row) : {id: row.id, name: row.name},
        ),
      ),
  );

  app.patch(
    '/users/:id',
    {
      config: MANAGERS,
      schema: {
        summary: "Change someone's name, role, rate or access",
        params: byId,
        body: userPatch,
        response: {200: userSchema},
      },
    },
    ({params: {id}, body}, reply) =>
      reply.commit(async org => {
        const before = (await usersById(org, [id])).get(id);
        if (!before) {
          throw notFound('person');
        }
        const {role, active} = {...toUser(before), ...body};
        const {hourlyRate = before.hourlyRate} = body;
        const history = {...before, pastRates: JSON.parse(before.pastRates)};
        const after = await org.db
          .updateTable('users')
          .set({
            ...namedAs(body.name),
            role,
            hourlyRate,
            pastRates: JSON.stringify(pastRatesAfter(history, hourlyRate, org.now)),
            active: flag(active),
            pushToken: active ? undefined : null,
          })
          .where('id', '=', id)
          .returningAll()
          .executeTakeFirstOrThrow();
        if ((await activeManagerIds(org)).length === 0) {
          const message = 'The last active manager cannot be deactivated or given another role.';
          throw new DomainError(409, 'last_manager', message);
        }
        org.signals.push(
          {kind: 'account', userId: id},
          {kind: 'stale', orgId: org.orgId, topic: 'people'},
        );
        return toUser(after);
      }),
  );
}
