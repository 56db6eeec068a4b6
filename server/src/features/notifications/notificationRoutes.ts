import {idField, LIMITS, notificationSchema, pageQuery} from '@mmt/domain';
import * as z from 'zod';
import {forGuestsToo} from '@/http/routeOptions';
import {type Api, NO_CONTENT, pageSchema} from '@/http/schemas';
import {inboxPage} from './inbox';

const readInput = z.object({
  ids: z.array(idField).max(LIMITS.pageMax).optional().describe('All of them when left out'),
});

export async function notificationRoutes(app: Api): Promise<void> {
  app.get(
    '/notifications',
    forGuestsToo({
      summary: 'My notifications, newest first',
      querystring: pageQuery.extend({
        unreadOf: idField.optional().describe('Only the unread ones of this work order'),
      }),
      response: {200: pageSchema(notificationSchema).extend({unread: z.int()})},
    }),
    request => request.read(org => inboxPage(org, request.caller, request.query)),
  );

  app.post(
    '/notifications/read',
    forGuestsToo({summary: 'Mark notifications as read', body: readInput, response: NO_CONTENT}),
    ({body: {ids}}, reply) =>
      reply.code(204).commit(async ({db, orgId, signals}, actor) => {
        if (ids?.length === 0) {
          return;
        }
        // Found through their own index, which spares reading a whole inbox.
        const positions = db
          .selectFrom('notices')
          .select('position')
          .where('userId', '=', actor.id)
          .where('read', '=', 0);
        const unread = db
          .updateTable('notices')
          .set({read: 1})
          .where('userId', '=', actor.id)
          .where('position', 'in', positions);
        const {numUpdatedRows} = await (
          ids ? unread.where('id', 'in', ids) : unread
        ).executeTakeFirst();
        if (numUpdatedRows) {
          signals.push({kind: 'stale', orgId, topic: 'notices', userId: actor.id});
        }
      }),
  );
}
