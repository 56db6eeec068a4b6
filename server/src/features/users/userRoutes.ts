import {
  pageQuery,
  signInLinkSchema,
  userInput,
  userPatch,
  userSchema,
  userSummarySchema,
} from '@mmt/domain';
import * as z from 'zod';
import {sortedPage} from '@/db/paging';
import {makeSignInLink} from '@/features/accounts/signInLinks';
import {forManagers, forMembers} from '@/http/routeOptions';
import {type Api, byId, NO_CONTENT, pageSchema} from '@/http/schemas';
import {selectMembers, toUser} from './userRows';
import {addUser, changeUser, signOutEverywhere} from './userWrites';

export async function userRoutes(app: Api): Promise<void> {
  app.get(
    '/users',
    forMembers({
      summary: 'People, by name. Only a manager gets more than the id and name',
      querystring: pageQuery,
      response: {200: pageSchema(z.union([userSchema, userSummarySchema]))},
    }),
    request =>
      request.read(({db}) =>
        sortedPage(selectMembers(db), request.query, row =>
          request.caller.role === 'manager' ? toUser(row) : {id: row.id, name: row.name},
        ),
      ),
  );

  app.post(
    '/users',
    forManagers({
      summary: 'Add someone without e-mail, or a shared tablet',
      body: userInput,
      response: {201: userSchema},
    }),
    ({body}, reply) => reply.code(201).commit(org => addUser(org, body)),
  );

  app.patch(
    '/users/:id',
    forManagers({
      summary: "Change someone's name, role, rate or access",
      params: byId,
      body: userPatch,
      response: {200: userSchema},
    }),
    ({params, body}, reply) =>
      reply.commit((org, actor) => changeUser(org, actor, params.id, body)),
  );

  app.post(
    '/users/:id/signin-link',
    forManagers({
      summary: 'A link that signs in someone without e-mail, once and within a day',
      params: byId,
      response: {201: signInLinkSchema},
    }),
    ({params}, reply) =>
      reply
        .code(201)
        .commit(async org => makeSignInLink(org, params.id, await app.publicUrlOf(org))),
  );

  app.post(
    '/users/:id/signout',
    forManagers({summary: 'Sign someone out on every device', params: byId, response: NO_CONTENT}),
    ({params}, reply) => reply.code(204).commit(org => signOutEverywhere(org, params.id)),
  );
}
