import {
  assetChangesSchema,
  assetInput,
  assetPatch,
  assetSchema,
  meterInput,
  pageQuery,
  searchParam,
  textField,
} from '@mmt/domain';
import * as z from 'zod';
import {hasWords, sortedPage} from '@/db/paging';
import {type Api, byId, MANAGERS, NO_CONTENT, pageSchema} from '@/http/schemas';
import {assetByTag, assetChanges, loadAsset, toAsset} from './assetRows';
import {changeAsset, createAsset, recordMeter, removeAsset} from './assetWrites';

/** A scanned code may hold far more than a tag can, and is then simply unknown. */
const assetQuery = pageQuery.extend({
  q: searchParam,
  tag: textField('The tag', 0, 4000).optional(),
});
const changesQuery = z.object({since: z.coerce.number().int().min(0).default(0)});
const response = {200: assetSchema};

export async function assetRoutes(app: Api): Promise<void> {
  app.get(
    '/assets',
    {
      schema: {
        summary: 'Assets by name, archived ones included',
        querystring: assetQuery,
        response: {200: pageSchema(assetSchema)},
      },
    },
    request =>
      request.read(async org => {
        const {tag, q} = request.query;
        let assets = org.db.selectFrom('assets').selectAll().where(hasWords(q));
        if (tag !== undefined) {
          assets = assets.where('id', '=', (await assetByTag(org, tag))?.id ?? '');
        }
        return sortedPage(assets, request.query, toAsset);
      }),
  );

  app.get(
    '/assets/changes',
    {
      schema: {
        summary: 'What changed since a revision',
        querystring: changesQuery,
        response: {200: assetChangesSchema},
      },
    },
    request => request.read(org => assetChanges(org, request.query.since)),
  );

  app.get('/assets/:id', {schema: {summary: 'One asset', params: byId, response}}, request =>
    request.read(org => loadAsset(org, request.params.id)),
  );

  app.post(
    '/assets',
    {
      config: MANAGERS,
      schema: {summary: 'Add an asset', body: assetInput, response: {201: assetSchema}},
    },
    ({body}, reply) => reply.code(201).commit(org => createAsset(org, body)),
  );

  app.patch(
    '/assets/:id',
    {
      config: MANAGERS,
      schema: {
        summary: 'Change, archive or restore an asset',
        params: byId,
        body: assetPatch,
        response,
      },
    },
    ({params, body}, reply) => reply.commit(org => changeAsset(org, params.id, body)),
  );

  app.delete(
    '/assets/:id',
    {
      config: MANAGERS,
      schema: {
        summary: 'Delete an asset, or archive one that has orders',
        params: byId,
        response: {...response, ...NO_CONTENT},
      },
    },
    ({params}, reply) =>
      reply.commit(async org => {
        const archived = await removeAsset(org, params.id);
        void reply.code(archived ? 200 : 204);
        return archived;
      }),
  );

  app.post(
    '/assets/:id/meter',
    {
      schema: {
        summary: 'Enter an hour reading, which generates the plans that it makes due',
        params: byId,
        body: meterInput,
        response,
      },
    },
    ({params, body}, reply) =>
      reply.commit((org, actor) => recordMeter(org, actor, params.id, body)),
  );
}
