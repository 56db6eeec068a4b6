import {setTimeout as after} from 'node:timers/promises';
import {type Invite, INVITE_LIMITS, inviteInput, inviteSchema} from '@mmt/domain';
import type {FastifyRequest} from 'fastify';
import type {Backend} from '@/db/orgContext';
import {unsentInviteMails} from '@/features/outbox/outboxRows';
import {type Api, MANAGERS} from '@/http/schemas';
import {addressIsFull, invitesToday, inviteUser} from './invites';

const MAIL_WAIT_MS = 1000;
const MAIL_LOOK_MS = 50;

/** Waits a moment to see the mail leave or be refused. After that, the list of invites tells. */
async function withMailOutcome(request: FastifyRequest, invite: Invite): Promise<Invite> {
  let {mail} = invite;
  for (let waited = 0; mail === 'waiting' && waited < MAIL_WAIT_MS; waited += MAIL_LOOK_MS) {
    await after(MAIL_LOOK_MS);
    mail = (await request.read(org => unsentInviteMails(org, [invite.id]))).get(invite.id) ?? null;
  }
  return {...invite, mail};
}

/** Inviting spans organizations: an address has one daily limit, and may belong elsewhere. */
export async function sendInviteRoute(app: Api, {backend}: {backend: Backend}): Promise<void> {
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
    {
      config: MANAGERS,
      schema: {summary: 'Invite someone', body: inviteInput, response: {201: inviteSchema}},
    },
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
}
