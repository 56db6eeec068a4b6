import {isLoopbackUrl, MINUTE_MS} from '@mmt/domain';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Backend, OrgContext} from '@/db/orgContext';
import {flag} from '@/db/tables';

declare module 'fastify' {
  interface FastifyInstance {
    /** The start of every link in mail and on paper, such as `https://plant.example:8443`. */
    publicUrlOf(org: Pick<OrgContext, 'db'>): Promise<string>;
  }
}

const addressOf = ({headers, protocol, host}: FastifyRequest): string =>
  `${headers['x-forwarded-proto'] === 'https' ? 'https' : protocol}://${host}`;

async function keepAddress({engine}: Backend, orgId: string, address: string): Promise<void> {
  const {origin} = new URL(address);
  const loopback = flag(isLoopbackUrl(origin));
  await engine.db
    .insertInto('appAddresses')
    .values({orgId, origin, loopback})
    .onConflict(known =>
      known
        .column('orgId')
        .doUpdateSet({origin, loopback})
        .where('appAddresses.origin', '!=', origin)
        .where('appAddresses.loopback', '>=', loopback),
    )
    .execute();
}

/**
 * Without a `configured` address, each organization's is learnt from its managers' calls: anyone
 * else could name a host of their own. Call it after the guard, which tells it who is calling.
 */
export function trackPublicUrl(app: FastifyInstance, backend: Backend, configured?: string): void {
  app.decorate(
    'publicUrlOf',
    async ({db}: Pick<OrgContext, 'db'>) =>
      configured ??
      (await db.selectFrom('appAddresses').select('origin').executeTakeFirst())?.origin ??
      app.listeningOrigin,
  );
  if (configured) {
    return;
  }
  // Trusted for a minute only, since another process may store another address.
  const kept = new Map<string, {address: string; until: number}>();
  app.addHook('onRequest', async request => {
    const orgId = request.caller?.role === 'manager' && request.caller.org?.orgId;
    if (!orgId) {
      return;
    }
    const address = addressOf(request);
    const last = kept.get(orgId);
    if (last?.address !== address || last.until < performance.now()) {
      kept.set(orgId, {address, until: performance.now() + MINUTE_MS});
      // Neither a full disk nor an odd Host header is a reason to refuse the call.
      await keepAddress(backend, orgId, address).catch(() => {});
    }
  });
}
