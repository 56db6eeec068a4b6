import {codeInput, codeRequestInput, DomainError, type SignedIn, signedInSchema} from '@mmt/domain';
import {type AccountWrite, type Backend, writeAccounts} from '@/db/orgContext';
import {deactivated, openSession} from '@/http/sessions';
import {ANY_ACCOUNT, type Api, NO_CONTENT, PUBLIC} from '@/http/schemas';
import type {Mailer} from '@/mail';
import {issueCode, spendCode, withdrawCode} from './codes';
import {acceptInvite} from './membership';
import {accountFor, invitesFor, profileOf} from './profiles';

/** For each network address. A whole shift behind one address fits several times over. */
const SIGN_IN = {...PUBLIC, rateLimit: {max: 2000, timeWindow: 60_000}};

export async function signIn(write: AccountWrite, email: string): Promise<SignedIn> {
  const user = await accountFor(write, email);
  if (!user.active) {
    throw deactivated();
  }
  const [invite, another] = user.orgId ? [] : await invitesFor(write.db, email);
  if (invite && !another) {
    await acceptInvite(write, user.id, invite.id);
  }
  return {token: await openSession(write, user.id), ...(await profileOf(write.db, user.id))};
}

export async function signInRoutes(
  app: Api,
  {backend, mailer}: {backend: Backend; mailer: Mailer},
): Promise<void> {
  app.post(
    '/auth/code',
    {
      config: SIGN_IN,
      schema: {summary: 'Send a sign-in code', body: codeRequestInput, response: NO_CONTENT},
    },
    async (request, reply) => {
      const issued = await writeAccounts(backend, write => issueCode(write, request.body.email));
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
    {
      config: SIGN_IN,
      schema: {summary: 'Sign in with a code', body: codeInput, response: {200: signedInSchema}},
    },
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
    '/auth/signout',
    {config: ANY_ACCOUNT, schema: {summary: 'End this sign-in', response: NO_CONTENT}},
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
