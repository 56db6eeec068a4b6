import {randomUUID} from 'node:crypto';
import {CHANNELS, channelsSchema, DomainError} from '@mmt/domain';
import * as z from 'zod';
import type {OrgContext} from '@/db/orgContext';
import {loadMember} from '@/features/users/userRows';
import {forManagers, forMembers} from '@/http/routeOptions';
import {type Api, NO_CONTENT} from '@/http/schemas';
import {channelStatus, failureOf, recordAttempt} from './channelStatus';
import {addresseeOf, type Transports} from './messages';

const VARIABLES = {mail: 'SMTP_URL', webhook: 'WEBHOOK_URL'};

async function callsAreMailed({db, settings}: OrgContext): Promise<boolean> {
  const reader = await db
    .selectFrom('users')
    .select('id')
    .where('role', 'in', settings.techniciansTakeWork ? ['manager', 'technician'] : ['manager'])
    .where('active', '=', 1)
    .where('email', 'is not', null)
    .where('mailedNotices', 'like', '%"machine_down"%')
    .limit(1)
    .executeTakeFirst();
  return reader !== undefined;
}

export async function channelRoutes(
  app: Api,
  {mailer: {send}, postWebhook}: Omit<Transports, 'publicUrlOf'>,
): Promise<void> {
  const configured = {mail: send !== undefined, webhook: postWebhook !== undefined};

  app.get(
    '/me/channels',
    forMembers({
      summary: 'Whether notifications can be mailed to me',
      response: {200: z.object({mail: z.boolean()})},
    }),
    request =>
      request.read(async org => ({
        mail: configured.mail && (await loadMember(org, request.caller.id)).email !== null,
      })),
  );

  app.get(
    '/channels',
    forManagers({summary: 'Whether mail and the webhook work', response: {200: channelsSchema}}),
    request =>
      request.read(async org => ({
        mail: await channelStatus(org, 'mail', configured.mail),
        webhook: await channelStatus(org, 'webhook', configured.webhook),
        callsAreMailed: await callsAreMailed(org),
        publicUrl: await app.publicUrlOf(org),
      })),
  );

  app.post(
    '/channels/:channel/test',
    forManagers(
      {
        summary: 'Send myself a test by mail or through the webhook',
        params: z.object({channel: z.enum(CHANNELS)}),
        response: NO_CONTENT,
      },
      {rateLimit: {max: 60, timeWindow: '1 hour'}},
    ),
    async (request, reply) => {
      const {channel} = request.params;
      if (!configured[channel]) {
        const message = `This server has no ${VARIABLES[channel]}. Ask whoever runs it to set one.`;
        throw new DomainError(409, 'not_configured', message);
      }
      const attempt = await request.read(async org => {
        const me = await loadMember(org, request.caller.id);
        const data = await addresseeOf(org, me);
        const mail = {
          to: me.email ?? '',
          subject: 'A test from Machine Maintenance',
          paragraphs: [
            'Mail works, so a breakdown reaches you while your app is closed.',
            `Check that this link opens on your phone: ${await app.publicUrlOf(org)}/app/`,
          ],
        };
        const event = {type: 'test', timestamp: new Date().toISOString(), data} as const;
        return () => (channel === 'mail' ? send?.(mail) : postWebhook?.(randomUUID(), event));
      });
      const failure = await failureOf(attempt);
      // A test is tried afresh each time, so no answer is kept for its key.
      request.idempotencyKey = null;
      await reply.commit(org => recordAttempt(org, channel, failure));
      if (failure) {
        throw new DomainError(503, `${channel}_failed`, `The test was not taken: ${failure}`);
      }
      return reply.code(204).send();
    },
  );
}
