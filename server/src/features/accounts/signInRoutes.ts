import {
  assetSchema,
  codeInput,
  codeRequestInput,
  DomainError,
  guestInput,
  type GuestSignedIn,
  linkInput,
  type SignedIn,
  signedInSchema,
} from '@mmt/domain';
import type {FastifyRequest} from 'fastify';
import * as z from 'zod';
import {type AccountWrite, type Backend, writeAccounts} from '@/db/orgContext';
import type {Row} from '@/db/tables';
import {invitesFor} from '@/db/users';
import {admitGuest} from '@/features/guests/admitGuest';
import {forAnyone, forAnySession} from '@/http/routeOptions';
import {bearerOf, deactivated, digestOf, identify, openSession} from '@/http/sessions';
import {type Api, NO_CONTENT} from '@/http/schemas';
import type {Mailer} from '@/mail';
import {issueCode, spendCode, withdrawCode} from './codes';
import {isExpected, type NewOrganizations} from './founding';
import {acceptInvite} from './membership';
import {accountFor, profileOf} from './profiles';
import {spendSignInLink} from './signInLinks';

/** For each network address. A whole shift behind one address fits several times over. */
const SIGN_IN_LIMIT = {rateLimit: {max: 2000, timeWindow: 60_000}};

const guestSignedInSchema = signedInSchema.extend({
  asset: assetSchema,
  following: z
    .boolean()
    .describe('The guest has a request to follow here, or one that has just ended'),
});

const admit = async (write: AccountWrite, user: Row<'users'>): Promise<SignedIn> => ({
  token: await openSession(write, user),
  ...(await profileOf(write, user.id)),
});

export async function signIn(write: AccountWrite, email: string): Promise<SignedIn> {
  const user = await accountFor(write, email);
  const [invite, another] = await invitesFor(write.db, email);
  if (!user.active && !invite) {
    throw deactivated();
  }
  if (!user.orgId && invite && !another) {
    await acceptInvite(write, {id: user.id}, invite.id);
  }
  return admit(write, user);
}

interface SignInOptions {
  backend: Backend;
  mailer: Mailer;
  newOrganizations: NewOrganizations;
}

export async function signInRoutes(
  app: Api,
  {backend, mailer, newOrganizations}: SignInOptions,
): Promise<void> {
  async function welcomeGuest(
    request: FastifyRequest,
    arrival: {key: string; name?: string},
  ): Promise<GuestSignedIn> {
    const token = bearerOf(request) ?? '';
    // With no token, or one that has ended, they are simply a new guest.
    const holder = await identify(backend, digestOf(token)).then(
      caller => ({...caller, token}),
      error => (error instanceof DomainError ? undefined : Promise.reject(error)),
    );
    return writeAccounts(backend, write => admitGuest(write, {...arrival, holder}));
  }

  app.post(
    '/auth/code',
    forAnyone(
      {summary: 'Send a sign-in code', body: codeRequestInput, response: NO_CONTENT},
      SIGN_IN_LIMIT,
    ),
    async (request, reply) => {
      const issued = await writeAccounts(backend, write => issueCode(write, request.body.email));
      // A stranger's code is issued too, so that no reply tells who is known here.
      if (!(await isExpected(backend.engine.db, newOrganizations, issued.email))) {
        return reply.code(204).send();
      }
      try {
        await mailer.sendCode(issued.email, issued.code);
      } catch (error) {
        request.log.error({err: error}, 'The mail server did not take a sign-in code');
        await withdrawCode(backend.engine.db, issued);
        const message =
          'The mail server did not take the code. Check the address. If it is right, tell whoever runs this server.';
        throw new DomainError(503, 'mail_failed', message);
      }
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    forAnyone(
      {summary: 'Sign in with a code', body: codeInput, response: {200: signedInSchema}},
      SIGN_IN_LIMIT,
    ),
    async ({body: {email, code}}) => {
      const outcome = await writeAccounts(
        backend,
        async write => (await spendCode(write, email, code)) ?? signIn(write, email),
      );
      if (outcome instanceof DomainError) {
        throw outcome;
      }
      return outcome;
    },
  );

  app.post(
    '/auth/link',
    forAnyone(
      {summary: 'Sign in with a link', body: linkInput, response: {200: signedInSchema}},
      SIGN_IN_LIMIT,
    ),
    ({body}) =>
      writeAccounts(backend, async write => admit(write, await spendSignInLink(write, body.key))),
  );

  const response = {200: guestSignedInSchema};
  app.post(
    '/auth/guest',
    forAnyone(
      {summary: "Come in by a machine's poster", body: guestInput, response},
      SIGN_IN_LIMIT,
    ),
    request => welcomeGuest(request, request.body),
  );

  app.post(
    '/auth/poster',
    forAnyone(
      {
        summary: 'The same, for a guest who gives their name as the reporterName of a request',
        body: linkInput,
        response,
      },
      SIGN_IN_LIMIT,
    ),
    request => welcomeGuest(request, request.body),
  );

  app.post(
    '/auth/signout',
    forAnySession({summary: 'End this sign-in', response: NO_CONTENT}),
    async ({caller}, reply) => {
      await writeAccounts(backend, async ({db, signals}) => {
        await db.deleteFrom('sessions').where('tokenHash', '=', caller.tokenHash).execute();
        await db.updateTable('users').set({pushToken: null}).where('id', '=', caller.id).execute();
        signals.push({kind: 'account', userId: caller.id});
      });
      return reply.code(204).send();
    },
  );
}
