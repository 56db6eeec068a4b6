import {type Actor, forbidden, Refusal} from '@mmt/domain';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {type People, peopleById} from '../db/people';
import {
  type Backend,
  type Plant,
  type PlantFacts,
  type PlantWrite,
  readPlant,
  writePlant,
} from '../db/plant';
import type {Row} from '../db/tables';
import {type Answered, type AnswerKey, answerOnce, firstAnswer, keyOf} from './answers';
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

/** The caller as they are now that the write has its turn, which may be after losing a role. */
function actorNow(request: FastifyRequest, actor: Row<'users'> | undefined): Actor {
  if (!actor?.active) {
    throw actor ? deactivated() : noOrganization();
  }
  demandRole(request, actor);
  return {id: actor.id, role: actor.role};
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
    const key = keyOf(request);
    request.caller = await identify(
      backend,
      digestOf(token),
      key instanceof Refusal ? undefined : key,
    );
    if (key instanceof Refusal) {
      throw key;
    }
    request.answerKey = key ? {userId: request.caller.id, key} : null;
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
    const {caller, answerKey} = request;
    return writePlant<T, [Answered | null, People]>(
      backend,
      plantOf(request).orgId,
      (plant, db, [first, people]) =>
        answerOnce(
          {db, now: plant.now, first},
          answerKey,
          () => this.statusCode,
          () => work(plant, actorNow(request, people.get(caller.id))),
        ),
      (plant, db) => Promise.all([firstAnswer(db, answerKey), peopleById(plant, [caller.id])]),
    );
  });
}
