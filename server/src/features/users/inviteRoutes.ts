import {inviteInput, inviteSchema, notFound, pageQuery} from '@mmt/domain';
import {sortedPage} from '@/db/paging';
import {type Api, byId, MANAGERS, NO_CONTENT, pageSchema} from '@/http/schemas';
import type {Mailer} from '@/mail';
import {inviteUser, toInvite} from './invites';

export async function inviteRoutes(app: Api, {mailer}: {mailer: Mailer}): Promise<void> {
  app.get(
    '/invites',
    {
      config: MANAGERS,
      schema: {
        summary: 'Pending invites',
        querystring: pageQuery,
        response: {200: pageSchema(inviteSchema)},
      },
    },
    request =>
      request.read(({db}) =>
        sortedPage(
          db.selectFrom('invites').selectAll().where('acceptedAt', 'is', null),
          request.query,
          toInvite,
        ),
      ),
  );

  app.post(
    '/invites',
    {
      config: MANAGERS,
      schema: {summary: 'Invite someone', body: inviteInput, response: {201: inviteSchema}},
    },
    async (request, reply) => {
      const names = await request.read(({db}) =>
        db
          .selectFrom(['organizations', 'users'])
          .select(['organizations.name as orgName', 'users.name as inviterName'])
          .where('users.id', '=', request.caller.id)
          .executeTakeFirstOrThrow(),
      );
      const invite = await reply.code(201).commit(org => inviteUser(org, request.body));
      const proxiedTls = request.headers['x-forwarded-proto'] === 'https';
      const appUrl = `${proxiedTls ? 'https' : request.protocol}://${request.host}/app/`;
      // The invite holds without its mail, since signing in with the address accepts it.
      mailer
        .sendInvite({...names, to: invite.email, role: invite.role, appUrl})
        .catch(error => request.log.error({err: error}, 'The mail server did not take an invite'));
      return invite;
    },
  );

  app.delete(
    '/invites/:id',
    {
      config: MANAGERS,
      schema: {summary: 'Withdraw a pending invite', params: byId, response: NO_CONTENT},
    },
    ({params}, reply) =>
      reply.code(204).commit(async ({db, orgId, signals}) => {
        const {numDeletedRows} = await db
          .deleteFrom('invites')
          .where('id', '=', params.id)
          .where('acceptedAt', 'is', null)
          .executeTakeFirst();
        if (!numDeletedRows) {
          throw notFound('invite');
        }
        signals.push({kind: 'stale', orgId, topic: 'people'});
      }),
  );
}
