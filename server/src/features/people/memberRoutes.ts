import {memberPatch, memberSchema, notFound, pageQuery, personSchema, Refusal} from '@mmt/domain';
import * as z from 'zod';
import {sortedPage} from '../../db/paging';
import {peopleById} from '../../db/people';
import {flag} from '../../db/tables';
import {type Api, byId, MANAGERS, pageSchema} from '../../http/shapes';
import {activeManagerIds, namedAs, toMember} from './members';

export async function memberRoutes(app: Api): Promise<void> {
  app.get(
    '/users',
    {
      schema: {
        summary: 'People, by name. Only a manager gets more than the id and name',
        querystring: pageQuery,
        response: {200: pageSchema(z.union([memberSchema, personSchema]))},
      },
    },
    request =>
      request.read(({db}) =>
        sortedPage(db.selectFrom('users').selectAll(), request.query, row =>
          request.caller.role === 'manager' ? toMember(row) : {id: row.id, name: row.name},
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
        body: memberPatch,
        response: {200: memberSchema},
      },
    },
    ({params: {id}, body}, reply) =>
      reply.commit(async plant => {
        const before = (await peopleById(plant, [id])).get(id);
        if (!before) {
          throw notFound('person');
        }
        const {role, hourlyRate, active} = {...toMember(before), ...body};
        const after = await plant.db
          .updateTable('users')
          .set({
            ...namedAs(body.name),
            role,
            hourlyRate,
            active: flag(active),
            pushToken: active ? undefined : null,
          })
          .where('id', '=', id)
          .returningAll()
          .executeTakeFirstOrThrow();
        if ((await activeManagerIds(plant)).length === 0) {
          const message = 'The last active manager cannot be deactivated or given another role.';
          throw new Refusal(409, 'last_manager', message);
        }
        plant.signals.push(
          {kind: 'account', userId: id},
          {kind: 'stale', orgId: plant.orgId, topic: 'people'},
        );
        return toMember(after);
      }),
  );
}
