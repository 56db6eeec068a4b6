import {
  organizationInput,
  organizationSchema,
  type Profile,
  profileSchema,
  profilePatch,
} from '@mmt/domain';
import type {FastifyReply} from 'fastify';
import {type AccountWrite, type Backend, writeAccounts} from '@/db/orgContext';
import {replyOnce} from '@/http/idempotency';
import {ANY_ACCOUNT, type Api, byId} from '@/http/schemas';
import {namedAs} from '@/features/users/userRows';
import {acceptInvite, foundOrganization, leaveOrganization} from './membership';
import {organizationRoutes} from './organizationRoutes';
import {profileOf} from './profiles';

const response = {200: profileSchema};

export async function profileRoutes(app: Api, {backend}: {backend: Backend}): Promise<void> {
  const commit = <T>(reply: FastifyReply, work: (write: AccountWrite) => Promise<T>): Promise<T> =>
    writeAccounts(backend, write =>
      replyOnce(
        write,
        reply.request.idempotencyKey,
        () => reply.statusCode,
        () => work(write),
      ),
    );
  const changeProfile = (
    reply: FastifyReply,
    work: (write: AccountWrite) => Promise<void>,
  ): Promise<Profile> =>
    commit(reply, async write => {
      await work(write);
      return profileOf(write.db, reply.request.caller.id);
    });

  await app.register(organizationRoutes);

  app.get('/me', {config: ANY_ACCOUNT, schema: {summary: 'My profile', response}}, ({caller}) =>
    profileOf(backend.engine.db, caller.id),
  );

  app.patch(
    '/me',
    {config: ANY_ACCOUNT, schema: {summary: 'Change my profile', body: profilePatch, response}},
    ({caller, body: {name, pushToken, mutedNotices}}, reply) =>
      changeProfile(reply, async ({db, signals}) => {
        const muted = mutedNotices && JSON.stringify([...new Set(mutedNotices)]);
        await db
          .updateTable('users')
          .set(eb => ({...namedAs(name), pushToken, mutedNotices: muted ?? eb.ref('mutedNotices')}))
          .where('id', '=', caller.id)
          .execute();
        if (name || muted) {
          signals.push({kind: 'account', userId: caller.id});
        }
        if (name && caller.org) {
          signals.push({kind: 'stale', orgId: caller.org.orgId, topic: 'people'});
        }
      }),
  );

  app.post(
    '/me/leave',
    {config: ANY_ACCOUNT, schema: {summary: 'Leave my organization', response}},
    ({caller}, reply) => changeProfile(reply, write => leaveOrganization(write, caller.id)),
  );

  app.post(
    '/invites/:id/accept',
    {config: ANY_ACCOUNT, schema: {summary: 'Accept one of my invites', params: byId, response}},
    ({caller, params}, reply) =>
      changeProfile(reply, write => acceptInvite(write, caller.id, params.id)),
  );

  app.post(
    '/orgs',
    {
      config: ANY_ACCOUNT,
      schema: {
        summary: 'Create an organization and become its manager',
        body: organizationInput,
        response: {201: organizationSchema},
      },
    },
    ({caller, body}, reply) =>
      commit(reply.code(201), write => foundOrganization(write, caller.id, body)),
  );
}
