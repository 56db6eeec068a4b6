import {
  activitySchema,
  commentInput,
  duplicateInput,
  handoverInput,
  type Order,
  orderPatch,
  orderSchema,
  raiseInput,
  statusInput,
  tickInput,
  timedInput,
  verifyInput,
} from '@mmt/domain';
import {forGuestsToo, forManagers, forMembers} from '@/http/routeOptions';
import {type Api, byId} from '@/http/schemas';
import {amend, onServerClock} from './amending';
import {readableOrder} from './loadOrder';
import {createOrder} from './orderWrites';

const ONE_ORDER = {params: byId, response: {200: orderSchema}};

const BARE_ACTIONS = [
  ['seen', 'Note the first look by a manager or technician'],
  ['answer', 'Say "On my way"'],
  ['take', 'Take an open or handed-over order'],
] as const;

const whole = (order: Order): Order => order;

export async function orderRoutes(app: Api): Promise<void> {
  app.post(
    '/workorders',
    forGuestsToo({summary: 'Raise a request', body: raiseInput, response: {201: orderSchema}}),
    ({body}, reply) =>
      reply
        .code(201)
        .commit((org, actor) => createOrder(org, actor, onServerClock(reply, body, org.now))),
  );

  app.get('/workorders/:id', forGuestsToo({summary: 'One whole order', ...ONE_ORDER}), request =>
    request.read(org => readableOrder(org, request.caller, request.params.id)),
  );

  app.patch(
    '/workorders/:id',
    forGuestsToo({summary: 'Change the given fields', body: orderPatch, ...ONE_ORDER}),
    ({params, body}, reply) => amend(reply, params.id, {type: 'edit', body}, whole),
  );

  app.post(
    '/workorders/:id/status',
    forGuestsToo({summary: 'Take a lifecycle action', body: statusInput, ...ONE_ORDER}),
    ({params, body}, reply) => amend(reply, params.id, {type: 'status', body}, whole),
  );

  for (const [type, summary] of BARE_ACTIONS) {
    app.post(
      `/workorders/:id/${type}`,
      forMembers({summary, body: timedInput, ...ONE_ORDER}),
      ({params, body}, reply) => amend(reply, params.id, {type, body}, whole),
    );
  }

  app.post(
    '/workorders/:id/handover',
    forMembers({
      summary: 'Hold it, and offer it to the other technicians',
      body: handoverInput,
      ...ONE_ORDER,
    }),
    ({params, body}, reply) => amend(reply, params.id, {type: 'handover', body}, whole),
  );

  app.post(
    '/workorders/:id/duplicate',
    forManagers({
      summary: 'Cancel it as a duplicate of another order',
      body: duplicateInput,
      ...ONE_ORDER,
    }),
    ({params, body}, reply) => amend(reply, params.id, {type: 'duplicate', body}, whole),
  );

  app.post(
    '/workorders/:id/verify',
    forMembers({summary: 'Verify the asset by its tag', body: verifyInput, ...ONE_ORDER}),
    ({params, body}, reply) => amend(reply, params.id, {type: 'verify', body}, whole),
  );

  app.post(
    '/workorders/:id/checklist',
    forMembers({summary: 'Tick or untick a checklist item', body: tickInput, ...ONE_ORDER}),
    ({params, body}, reply) => amend(reply, params.id, {type: 'tick', body}, whole),
  );

  app.post(
    '/workorders/:id/comments',
    forGuestsToo({
      summary: 'Comment',
      params: byId,
      body: commentInput,
      response: {201: activitySchema},
    }),
    ({params, body}, reply) =>
      amend(reply.code(201), params.id, {type: 'comment', body}, order => order.activity.at(-1)),
  );
}
