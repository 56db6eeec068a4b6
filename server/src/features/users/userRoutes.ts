import {pageQuery, userInput, userPatch, userSchema, userSummarySchema} from '@mmt/domain';
import * as z from 'zod';
import {sortedPage} from '@/db/paging';
import {type Api, byId, MANAGERS, pageSchema} from '@/http/schemas';
import {selectMembers, toUser} from './userRows';
import {addUser, changeUser} from './userWrites';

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
        sortedPage(selectMembers(db), request.query, row =>
          request.caller.role === 'manager' ? toUser(row) : {id: row.id, name: row.name},
        ),
      ),
  );

  app.post(
    '/users',
    {
      config: MANAGERS,
      schema: {
        summary: 'Add someone without e-mail, or a shared tablet',
        body: userInput,
        response: {201: userSchema},
      },
    },
    ({body}, reply) => reply.code(201).commit(org => addUser(org, body)),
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
    ({params, body}, reply) =>
      reply.commit((org, actor) => changeUser(org, actor, params.id, body)),
  );
}
