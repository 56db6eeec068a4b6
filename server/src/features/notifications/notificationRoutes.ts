import {idField, LIMITS, notificationSchema, pageQuery} from '@mmt/domain';
import * as z from 'zod';
import type {Backend} from '@/db/orgContext';
import {boardRoutes} from '@/features/board/boardRoutes';
import {channelRoutes} from '@/features/outbox/channelRoutes';
import type {Transports} from '@/features/outbox/messages';
import {GUESTS_TOO} from '@/http/access';
import {type Api, NO_CONTENT, pageSchema} from '@/http/schemas';
import {inboxPage} from './inbox';

const readInput = z.object({
  ids: z.array(idField).max(LIMITS.pageMax).optional().describe('All of them when left out'),
});

export async function notificationRoutes(
  app: Api,
  {backend, mailer, postWebhook}: {backend: Backend} & Omit<Transports, 'publicUrlOf'>,
): Promise<void> {
  await app.register(channelRoutes, {mailer, postWebhook});
  await app.register(boardRoutes, {backend});

  app.get(
    '/notifications',
    {
      config: GUESTS_TOO,
      schema: {
        summary: 'My notifications, newest first',
        querystring: pageQuery.extend({
          unreadOf: idField.optional().describe('Only the unread ones of this work order'),
        }),
        response: {200: pageSchema(notificationSchema).extend({unread: z.int()})},
      },
    },
    request => request.read(org => inboxPage(org, request.caller, request.query)),
  );

  app.post(
    '/notifications/read',
    {
      config: GUESTS_TOO,
      schema: {summary: 'Mark notifications as read', body: readInput, response: NO_CONTENT},
    },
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
