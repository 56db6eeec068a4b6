import {
  forbidden,
  organizationInput,
  organizationSchema,
  type Profile,
  profileSchema,
  profilePatch,
} from '@mmt/domain';
import type {FastifyReply} from 'fastify';
import {type AccountWrite, type Backend, writeAccounts} from '@/db/orgContext';
import {replyOnce} from '@/http/idempotency';
import {forAnyAccount, forAnySession} from '@/http/routeOptions';
import {type Api, byId} from '@/http/schemas';
import {identify} from '@/http/sessions';
import {mayFound, type NewOrganizations} from './founding';
import {leaveOrganization} from './leaving';
import {acceptInvite, declineInvite, foundOrganization} from './membership';
import {changeProfile, profileOf} from './profiles';

const response = {200: profileSchema};

export async function profileRoutes(
  app: Api,
  {backend, newOrganizations}: {backend: Backend; newOrganizations: NewOrganizations},
): Promise<void> {
  const commit = <T>(reply: FastifyReply, work: (write: AccountWrite) => Promise<T>): Promise<T> =>
    writeAccounts(backend, write =>
      replyOnce(
        write,
        reply.request.idempotencyKey,
        () => reply.statusCode,
        () => work(write),
      ),
    );
  const commitProfile = (
    reply: FastifyReply,
    work: (write: AccountWrite) => Promise<void>,
  ): Promise<Profile> =>
    commit(reply, async write => {
      await work(write);
      return profileOf(write, reply.request.caller.id);
    });

  app.get('/me', forAnySession({summary: 'My profile', response}), ({caller}) =>
    profileOf({db: backend.engine.db, now: backend.clock().toISOString()}, caller.id),
  );

  app.patch(
    '/me',
    forAnySession({summary: 'Change my profile', body: profilePatch, response}),
    ({caller, body}, reply) => commitProfile(reply, write => changeProfile(write, caller, body)),
  );

  app.post(
    '/me/leave',
    forAnyAccount({summary: 'Leave my organization', response}),
    ({caller}, reply) => commitProfile(reply, write => leaveOrganization(write, caller.id)),
  );

  app.post(
    '/invites/:id/accept',
    forAnyAccount({summary: 'Accept one of my invites', params: byId, response}),
    async (request, reply) => {
      const {caller, params} = request;
      const profile = await commit(reply, async write =>
        profileOf(write, await acceptInvite(write, caller, params.id)),
      );
      // The reply shows what their new role may see.
      request.caller = await identify(backend, caller.tokenHash);
      return profile;
    },
  );

  app.post(
    '/invites/:id/decline',
    forAnyAccount({summary: 'Decline one of my invites', params: byId, response}),
    ({caller, params}, reply) =>
      commitProfile(reply, write => declineInvite(write, caller.id, params.id)),
  );

  app.post(
    '/orgs',
    forAnyAccount({
      summary: 'Create an organization and become its manager',
      body: organizationInput,
      response: {201: organizationSchema},
    }),
    ({caller, body}, reply) =>
      commit(reply.code(201), async write => {
        if (!caller.org && !(await mayFound(write.db, newOrganizations))) {
          throw forbidden('This server takes no new organizations. Ask a manager to invite you.');
        }
        return foundOrganization(write, caller.id, body);
      }),
  );
}
