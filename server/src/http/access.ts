import {type Actor, forbidden, Refusal} from '@mmt/domain';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {
  type Backend,
  type Plant,
  type PlantFacts,
  type PlantWrite,
  readPlant,
  writePlant,
} from '../db/plant';
import {prepared} from '../db/prepared';
import type {PlantDb} from '../db/tables';
import {type AnswerKey, answerKeyOf, answerOnce, replayAnswer} from './answers';
import {type Caller, deactivated, digestOf, identify, signedOut} from './sessions';

/** Who may call a route: anyone, anyone signed in, an organization's people, or its managers. */
export type Access = 'public' | 'account' | 'member' | 'manager';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route that says nothing is for members. */
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
    answerKey: AnswerKey | null;
    /** Reads the caller's organization, and can reach no other. */
    read<T>(work: (plant: Plant) => Promise<T>): Promise<T>;
  }
  interface FastifyReply {
    /** Changes the caller's organization in one transaction, once for each idempotency key. */
    commit<T>(work: (plant: PlantWrite, actor: Actor) => Promise<T>): Promise<T>;
  }
}

const noOrganization = (): Refusal =>
  new Refusal(403, 'no_organization', 'Create or join an organization first.');

export function plantOf(request: FastifyRequest): PlantFacts {
  if (!request.caller.plant) {
    throw noOrganization();
  }
  return request.caller.plant;
}

const accessOf = (request: FastifyRequest): Access =>
  request.is404 ? 'public' : (request.routeOptions.config.access ?? 'member');

function demandRole(request: FastifyRequest, {role}: Actor): void {
  if (accessOf(request) === 'manager' && role !== 'manager') {
    throw forbidden('Only a manager can do this.');
  }
}

const standingOf = prepared((db: PlantDb, id: string) =>
  db.selectFrom('users').select(['id', 'role', 'active']).where('id', '=', id),
);

/** The caller as they are now that the write has its turn, which may be after losing a role. */
async function actorNow(request: FastifyRequest, {db}: Plant): Promise<Actor> {
  const [actor] = await standingOf(db, request.caller.id);
  if (!actor?.active) {
    throw actor ? deactivated() : noOrganization();
  }
  demandRole(request, actor);
  return actor;
}

/** Guards every route of `app`, and gives routes their only way to the database. */
export function guardRoutes(app: FastifyInstance, backend: Backend): void {
  app.decorateRequest('caller');
  app.decorateRequest('answerKey', null);

  app.addHook('onRequest', async request => {
    const access = accessOf(request);
    if (access === 'public') {
      return;
    }
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) {
      throw signedOut();
    }
    request.caller = await identify(backend, digestOf(token));
    request.answerKey = answerKeyOf(request, request.caller.id);
    await replayAnswer(backend.engine.db, request.answerKey);
    if (access !== 'account') {
      plantOf(request);
      demandRole(request, request.caller);
    }
  });

  app.decorateRequest('read', function read<
    T,
  >(this: FastifyRequest, work: (plant: Plant) => Promise<T>) {
    return readPlant(backend.engine, plantOf(this), work);
  });

  app.decorateReply('commit', function commit<
    T,
  >(this: FastifyReply, work: (plant: PlantWrite, actor: Actor) => Promise<T>) {
    const {request} = this;
    return writePlant(backend, plantOf(request).orgId, (plant, db) =>
      answerOnce(
        {db, now: plant.now},
        request.answerKey,
        () => this.statusCode,
        async () => work(plant, await actorNow(request, plant)),
      ),
    );
  });
}
