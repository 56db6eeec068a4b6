import {
  assetInput,
  assetPatch,
  assetSchema,
  fixSchema,
  locationSchema,
  locationsOf,
  meterInput,
  notFound,
  pageQuery,
} from '@mmt/domain';
import {forGuestsToo, forManagers, forMembers} from '@/http/routeOptions';
import {type Api, byId, NO_CONTENT, pageSchema} from '@/http/schemas';
import {maySeeAsset} from '@/http/sessions';
import {loadAsset} from './assetRows';
import {changeAsset, createAsset, recordMeter, removeAsset} from './assetWrites';
import {listFixes} from './fixes';
import {assetQuery, listAssets} from './listAssets';

const response = {200: assetSchema};

export async function assetRoutes(app: Api): Promise<void> {
  app.get(
    '/assets',
    forMembers({
      summary: 'Assets by name, archived ones included',
      querystring: assetQuery,
      response: {200: pageSchema(assetSchema)},
    }),
    request => request.read(org => listAssets(org, request.query)),
  );

  app.get(
    '/assets/:id',
    forGuestsToo({summary: 'One asset', params: byId, response}),
    async request => {
      const {caller, params} = request;
      if (!maySeeAsset(caller, params.id)) {
        throw notFound('asset');
      }
      return request.read(org => loadAsset(org, params.id));
    },
  );

  app.get(
    '/assets/:id/fixes',
    forMembers({
      summary: 'Its resolved and closed orders, newest first and without money',
      params: byId,
      querystring: pageQuery,
      response: {200: pageSchema(fixSchema).extend({revision: assetSchema.shape.revision})},
    }),
    request =>
      request.read(org => listFixes(org, request.caller, request.params.id, request.query)),
  );

  app.get(
    '/locations',
    forMembers({
      summary: 'Every location with its number of assets, on one page',
      response: {200: pageSchema(locationSchema)},
    }),
    request =>
      request.read(async ({db}) => ({
        items: locationsOf(await db.selectFrom('assets').select('location').execute()),
        nextCursor: null,
      })),
  );

  app.post(
    '/assets',
    forManagers({summary: 'Add an asset', body: assetInput, response: {201: assetSchema}}),
    ({body}, reply) => reply.code(201).commit(org => createAsset(org, body)),
  );

  app.patch(
    '/assets/:id',
    forManagers({
      summary: 'Change, archive or restore an asset',
      params: byId,
      body: assetPatch,
      response,
    }),
    ({params, body}, reply) => reply.commit(org => changeAsset(org, params.id, body)),
  );

  app.delete(
    '/assets/:id',
    forManagers({
      summary: 'Delete an asset, or archive one that has orders',
      params: byId,
      response: {...response, ...NO_CONTENT},
    }),
    ({params}, reply) =>
      reply.commit(async org => {
        const archived = await removeAsset(org, params.id);
        void reply.code(archived ? 200 : 204);
        return archived;
      }),
  );

  app.post(
    '/assets/:id/meter',
    forMembers({
      summary: 'Enter an hour reading, which generates the plans that it makes due',
      params: byId,
      body: meterInput,
      response,
    }),
    ({params, body}, reply) =>
      reply.commit((org, actor) => recordMeter(org, actor, params.id, body)),
  );
}
