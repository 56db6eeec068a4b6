import {
  activitySchema,
  commentInput,
  type Order,
  orderPatch,
  orderQuery,
  orderRowSchema,
  orderSchema,
  overviewSchema,
  raiseInput,
  statusInput,
  tickInput,
  verifyInput,
} from '@mmt/domain';
import * as z from 'zod';
import {type Api, byId, MANAGERS, pageSchema} from '@/http/schemas';
import {amend, onServerClock} from './amending';
import {listOrders} from '@/features/orderLists/listOrders';
import {visibleOrder} from './loadOrder';
import {createOrder} from './orderWrites';
import {overviewOf} from '@/features/orderLists/overview';

const ONE_ORDER = {params: byId, response: {200: orderSchema}};

const whole = (order: Order): Order => order;

export async function orderRoutes(app: Api, {clock}: {clock(): Date}): Promise<void> {
  app.get(
    '/workorders',
    {
      schema: {
        summary: 'The orders that I may see',
        querystring: orderQuery,
        response: {200: pageSchema(z.union([orderSchema, orderRowSchema]))},
      },
    },
    request =>
      request.read(org => listOrders(org, request.caller, request.query, clock().toISOString())),
  );

  app.get(
    '/overview',
    {
      config: MANAGERS,
      schema: {summary: "Counts for a manager's Home", response: {200: overviewSchema}},
    },
    request => request.read(org => overviewOf(org, clock().toISOString())),
  );

  app.post(
    '/workorders',
    {schema: {summary: 'Raise a request', body: raiseInput, response: {201: orderSchema}}},
    ({body}, reply) =>
      reply
        .code(201)
        .commit((org, actor) => createOrder(org, actor, onServerClock(reply, body, org.now))),
  );

  app.get('/workorders/:id', {schema: {summary: 'One whole order', ...ONE_ORDER}}, request =>
    request.read(org => visibleOrder(org, request.caller, request.params.id)),
  );

  app.patch(
    '/workorders/:id',
    {schema: {summary: 'Change the given fields', body: orderPatch, ...ONE_ORDER}},
    ({params, body}, reply) => amend(reply, params.id, {type: 'edit', body}, whole),
  );

  app.post(
    '/workorders/:id/status',
    {schema: {summary: 'Take a lifecycle action', body: statusInput, ...ONE_ORDER}},
    ({params, body}, reply) => amend(reply, params.id, {type: 'status', body}, whole),
  );

  app.post(
    '/workorders/:id/verify',
    {schema: {summary: 'Verify the asset by its tag', body: verifyInput, ...ONE_ORDER}},
    ({params, body}, reply) => amend(reply, params.id, {type: 'verify', body}, whole),
  );

  app.post(
    '/workorders/:id/checklist',
    {schema: {summary: 'Tick or untick a checklist item', body: tickInput, ...ONE_ORDER}},
    ({params, body}, reply) => amend(reply, params.id, {type: 'tick', body}, whole),
  );

  app.post(
    '/workorders/:id/comments',
    {
      schema: {
        summary: 'Comment',
        params: byId,
        body: commentInput,
        response: {201: activitySchema},
      },
    },
    ({params, body}, reply) =>
      amend(reply.code(201), params.id, {type: 'comment', body}, order => order.activity.at(-1)),
  );
}
