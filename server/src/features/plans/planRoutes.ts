import {
  orderSchema,
  planBatchInput,
  planBatchSchema,
  planInput,
  planPatch,
  planSchema,
} from '@mmt/domain';
import {recordChanges} from '@/features/sync/changeLog';
import {forManagers} from '@/http/routeOptions';
import {type Api, byId, NO_CONTENT, pageSchema} from '@/http/schemas';
import {generateOrder} from './generate';
import {listPlans, planQuery} from './listPlans';
import {loadPlan} from './planRows';
import {changePlan, createPlan, createPlans} from './planWrites';

const ONE_PLAN = {params: byId, response: {200: planSchema}};

export async function planRoutes(app: Api): Promise<void> {
  app.get(
    '/plans',
    forManagers({
      summary: 'Plans, soonest due first',
      querystring: planQuery,
      response: {200: pageSchema(planSchema)},
    }),
    request => request.read(org => listPlans(org, request.query)),
  );

  app.get('/plans/:id', forManagers({summary: 'One plan', ...ONE_PLAN}), request =>
    request.read(org => loadPlan(org, request.params.id)),
  );

  app.post(
    '/plans',
    forManagers({summary: 'Add a plan', body: planInput, response: {201: planSchema}}),
    ({body}, reply) => reply.code(201).commit((org, actor) => createPlan(org, actor.id, body)),
  );

  app.post(
    '/plans/batch',
    forManagers({
      summary: 'Add the same plan to many machines',
      body: planBatchInput,
      response: {201: planBatchSchema},
    }),
    ({body}, reply) => reply.code(201).commit((org, actor) => createPlans(org, actor.id, body)),
  );

  app.patch(
    '/plans/:id',
    forManagers({summary: 'Change a plan', body: planPatch, ...ONE_PLAN}),
    ({params, body}, reply) => reply.commit(org => changePlan(org, params.id, body)),
  );

  app.delete(
    '/plans/:id',
    forManagers({summary: 'Delete a plan. Its orders stay', params: byId, response: NO_CONTENT}),
    ({params}, reply) =>
      reply.code(204).commit(async org => {
        const {id} = await loadPlan(org, params.id);
        await org.db.deleteFrom('plans').where('id', '=', id).execute();
        await recordChanges(org, 'plans', [id]);
      }),
  );

  app.post(
    '/plans/:id/generate',
    forManagers({
      summary: "Generate the plan's next order now",
      params: byId,
      response: {201: orderSchema},
    }),
    ({params}, reply) =>
      reply
        .code(201)
        .commit(async (org, actor) => generateOrder(org, await loadPlan(org, params.id), actor.id)),
  );
}
