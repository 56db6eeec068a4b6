import {type Actor, forbidden, DomainError} from '@mmt/domain';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {toActor, type UsersById, usersById} from '@/db/users';
import {
  type Backend,
  type OrgContext,
  type OrgFacts,
  type OrgWrite,
  readOrg,
  writeOrg,
} from '@/db/orgContext';
import type {Row} from '@/db/tables';
import {type StoredReply, type IdempotencyKey, replyOnce, findStoredReply} from './idempotency';
import {bearerOf, type Caller, deactivated, digestOf, identify, signedOut} from './sessions';

/** Who may call a route: anyone, anyone signed in, an organization's people, or its managers. */
export type Access = 'public' | 'account' | 'member' | 'manager';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route that says nothing is for members. */
    access?: Access;
    /** A route that says nothing is closed to guests. */
    guests?: boolean;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
    idempotencyKey: IdempotencyKey | null;
    /** Reads the caller's organization, and can reach no other. */
    read<T>(work: (org: OrgContext) => Promise<T>): Promise<T>;
  }
  interface FastifyReply {
    /** Changes the caller's organization in one transaction, once for each idempotency key. */
    commit<T>(work: (org: OrgWrite, actor: Actor) => Promise<T>): Promise<T>;
  }
}

const noOrganization = (): DomainError =>
  new DomainError(403, 'no_organization', 'Create or join an organization first.');

export function orgOf(request: FastifyRequest): OrgFacts {
  if (!request.caller.org) {
    throw noOrganization();
  }
  return request.caller.org;
}

const accessOf = (request: FastifyRequest): Access =>
  request.is404 ? 'public' : (request.routeOptions.config.access ?? 'member');

function assertRole(request: FastifyRequest, {role}: Pick<Actor, 'role'>): void {
  if (accessOf(request) === 'manager' && role !== 'manager') {
    throw forbidden('Only a manager can do this.');
  }
}

/** The caller as they are now that the write has its turn, which may be after losing a role. */
function actorNow(
  request: FastifyRequest,
  {settings}: OrgFacts,
  actor: Row<'users'> | undefined,
): Actor {
  if (!actor?.active) {
    throw actor ? deactivated() : noOrganization();
  }
  assertRole(request, actor);
  return toActor(actor, settings);
}

/** Guards every route of `app`, and gives routes their only way to the database. */
export function guardRoutes(app: FastifyInstance, backend: Backend): void {
  app.decorateRequest('caller');
  app.decorateRequest('idempotencyKey', null);

  app.addHook('onRequest', async request => {
    const access = accessOf(request);
    if (access === 'public') {
      return;
    }
    const token = bearerOf(request);
    if (!token) {
      throw signedOut();
    }
    request.caller = await identify(backend, digestOf(token));
    if (request.caller.guest && !request.routeOptions.config.guests) {
      throw forbidden('A guest can only report a machine, and follow their own requests.');
    }
    if (access !== 'account') {
      orgOf(request);
      assertRole(request, request.caller);
    }
  });

  app.decorateRequest('read', function read<
    T,
  >(this: FastifyRequest, work: (org: OrgContext) => Promise<T>) {
    return readOrg(backend.engine, orgOf(this), work);
  });

  app.decorateReply('commit', function commit<
    T,
  >(this: FastifyReply, work: (org: OrgWrite, actor: Actor) => Promise<T>) {
    const {request} = this;
    const {caller, idempotencyKey} = request;
    return writeOrg<T, [StoredReply | null, UsersById]>(
      backend,
      orgOf(request).orgId,
      (org, db, [first, people]) =>
        replyOnce(
          {db, now: org.now, first},
          idempotencyKey,
          () => this.statusCode,
          () => work(org, actorNow(request, org, people.get(caller.id))),
        ),
      (org, db) => Promise.all([findStoredReply(db, idempotencyKey), usersById(org, [caller.id])]),
    );
  });
}
