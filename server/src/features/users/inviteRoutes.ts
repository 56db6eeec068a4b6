import {
  type Invite,
  INVITE_LIMITS,
  inviteInput,
  inviteSchema,
  notFound,
  pageQuery,
} from '@mmt/domain';
import type {FastifyRequest} from 'fastify';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Backend} from '@/db/orgContext';
import {sortedPage} from '@/db/paging';
import {dropInviteMail, unsentInviteMails} from '@/features/outbox/outboxRows';
import {forManagers} from '@/http/routeOptions';
import {type Api, byId, NO_CONTENT, pageSchema} from '@/http/schemas';
import {addressIsFull, invitesToday, inviteUser, pendingInvites, toInvite} from './invites';

const MAIL_WAIT_MS = 1000;
const MAIL_LOOK_MS = 50;

/** Waits a moment to see the mail leave or be refused. After that, the list of invites tells. */
async function withMailOutcome(request: FastifyRequest, invite: Invite): Promise<Invite> {
  let {mail} = invite;
  for (let waited = 0; mail === 'waiting' && waited < MAIL_WAIT_MS; waited += MAIL_LOOK_MS) {
    await sleep(MAIL_LOOK_MS);
    mail = (await request.read(org => unsentInviteMails(org, [invite.id]))).get(invite.id) ?? null;
  }
  return {...invite, mail};
}

/** Inviting spans organizations: an address has one daily limit, and may belong elsewhere. */
export async function inviteRoutes(app: Api, {backend}: {backend: Backend}): Promise<void> {
  const {engine, clock} = backend;

  /** Someone who is signed in already sees their invite at once. */
  async function tellInvitee(email: string): Promise<void> {
    const user = await engine.db
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirst();
    if (user) {
      await engine.announce({kind: 'account', userId: user.id});
    }
  }

  app.post(
    '/invites',
    forManagers({summary: 'Invite someone', body: inviteInput, response: {201: inviteSchema}}),
    async ({body}, reply) => {
      const sent = await invitesToday(engine.db, body.email, clock().toISOString());
      const invite = await reply.code(201).commit((org, actor) => {
        if (sent >= INVITE_LIMITS.address) {
          throw addressIsFull();
        }
        return inviteUser(org, actor, body);
      });
      await tellInvitee(invite.email);
      return withMailOutcome(reply.request, invite);
    },
  );

  app.get(
    '/invites',
    forManagers({
      summary: 'Pending invites',
      querystring: pageQuery,
      response: {200: pageSchema(inviteSchema)},
    }),
    request =>
      request.read(async org => {
        const page = await sortedPage(pendingInvites(org.db), request.query, row => row);
        const unsent = await unsentInviteMails(
          org,
          page.items.map(row => row.id),
        );
        return {...page, items: page.items.map(row => toInvite(row, unsent.get(row.id)))};
      }),
  );

  app.delete(
    '/invites/:id',
    forManagers({summary: 'Withdraw a pending invite', params: byId, response: NO_CONTENT}),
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
