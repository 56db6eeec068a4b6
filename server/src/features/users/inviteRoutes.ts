import {inviteSchema, notFound, pageQuery} from '@mmt/domain';
import {sortedPage} from '@/db/paging';
import {dropInviteMail, unsentInviteMails} from '@/features/outbox/outboxRows';
import {type Api, byId, MANAGERS, NO_CONTENT, pageSchema} from '@/http/schemas';
import {toInvite} from './invites';

export async function inviteRoutes(app: Api): Promise<void> {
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
      request.read(async org => {
        const pending = org.db.selectFrom('invites').selectAll().where('acceptedAt', 'is', null);
        const page = await sortedPage(pending, request.query, row => row);
        const unsent = await unsentInviteMails(
          org,
          page.items.map(row => row.id),
        );
        return {...page, items: page.items.map(row => toInvite(row, unsent.get(row.id)))};
      }),
  );

  app.delete(
    '/invites/:id',
    {
      config: MANAGERS,
      schema: {summary: 'Withdraw a pending invite', params: byId, response: NO_CONTENT},
    },
    ({params}, reply) =>
      reply.code(204).commit(async org => {
        const {db, orgId, signals} = org;
        const {numDeletedRows} = await db
          .deleteFrom('invites')
          .where('id', '=', params.id)
          .where('acceptedAt', 'is', null)
          .executeTakeFirst();
        if (!numDeletedRows) {
          throw notFound('invite');
        }
        await dropInviteMail(org, params.id);
        signals.push({kind: 'stale', orgId, topic: 'people'});
      }),
  );
}
