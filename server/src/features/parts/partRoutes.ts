import {
  notFound,
  pageQuery,
  type Part,
  partInput,
  partPatch,
  partSchema,
  searchParam,
} from '@mmt/domain';
import {hasWords, sortedPage} from '../../db/paging';
import type {Plant} from '../../db/plant';
import {type Api, byId, MANAGERS, NO_CONTENT, pageSchema} from '../../http/shapes';
import {createPart, findPart, savePart, toPart} from './catalogue';

async function listedPart(plant: Plant, id: string): Promise<Part> {
  const part = await findPart(plant, id);
  if (!part || part.deleted) {
    throw notFound('part');
  }
  return part;
}

export async function partRoutes(app: Api): Promise<void> {
  app.get(
    '/parts',
    {
      schema: {
        summary: 'The parts catalogue, by name',
        querystring: pageQuery.extend({q: searchParam}),
        response: {200: pageSchema(partSchema)},
      },
    },
    request =>
      request.read(({db}) =>
        sortedPage(
          db
            .selectFrom('parts')
            .selectAll()
            .where('deleted', '=', 0)
            .where(hasWords(request.query.q)),
          request.query,
          toPart,
        ),
      ),
  );

  app.get(
    '/parts/:id',
    {schema: {summary: 'One part', params: byId, response: {200: partSchema}}},
    request => request.read(plant => listedPart(plant, request.params.id)),
  );

  app.post(
    '/parts',
    {
      config: MANAGERS,
      schema: {summary: 'Add a part', body: partInput, response: {201: partSchema}},
    },
    ({body}, reply) => reply.code(201).commit(plant => createPart(plant, body)),
  );

  app.patch(
    '/parts/:id',
    {
      config: MANAGERS,
      schema: {
        summary: 'Change a part',
        params: byId,
        body: partPatch,
        response: {200: partSchema},
      },
    },
    ({params, body}, reply) =>
      reply.commit(async plant =>
        savePart(plant, {...(await listedPart(plant, params.id)), ...body}),
      ),
  );

  app.delete(
    '/parts/:id',
    {
      config: MANAGERS,
      schema: {
        summary: 'Delete a part. Orders keep their snapshots of it',
        params: byId,
        response: NO_CONTENT,
      },
    },
    ({params}, reply) =>
      reply.code(204).commit(async plant => {
        await savePart(plant, {...(await listedPart(plant, params.id)), deleted: true});
      }),
  );
}
