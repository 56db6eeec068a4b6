import {orderQuery, orderRowSchema, orderSchema, overviewSchema} from '@mmt/domain';
import {forGuestsToo, forManagers} from '@/http/routeOptions';
import {type Api, pageSchema} from '@/http/schemas';
import {listOrders} from './listOrders';
import {overviewOf} from './overview';

/** A row, which with `full=true` has the rest of the order too. */
const listedOrder = orderSchema.partial().extend(orderRowSchema.shape);

export async function orderListRoutes(app: Api, {clock}: {clock(): Date}): Promise<void> {
  app.get(
    '/workorders',
    forGuestsToo({
      summary: 'The orders that I may see',
      querystring: orderQuery,
      response: {200: pageSchema(listedOrder)},
    }),
    request =>
      request.read(org => listOrders(org, request.caller, request.query, clock().toISOString())),
  );

  app.get(
    '/overview',
    forManagers({summary: "Counts for a manager's Home", response: {200: overviewSchema}}),
    request => request.read(org => overviewOf(org, clock().toISOString())),
  );
}
