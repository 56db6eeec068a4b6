import {notFound, type Part, partInput, partPatch, partSchema} from '@mmt/domain';
import type {OrgContext} from '@/db/orgContext';
import {forManagers, forMembers} from '@/http/routeOptions';
import {type Api, byId, NO_CONTENT, pageSchema} from '@/http/schemas';
import {createPart, findPart, listParts, partQuery, savePart} from './catalogue';

async function listedPart(org: OrgContext, id: string): Promise<Part> {
  const part = await findPart(org, id);
  if (!part || part.deleted) {
    throw notFound('part');
  }
  return part;
}

export async function partRoutes(app: Api): Promise<void> {
  app.get(
    '/parts',
    forMembers({
      summary: 'The parts catalogue, by name',
      querystring: partQuery,
      response: {200: pageSchema(partSchema)},
    }),
    request => request.read(org => listParts(org, request.query)),
  );

  app.get(
    '/parts/:id',
    forMembers({summary: 'One part', params: byId, response: {200: partSchema}}),
    request => request.read(org => listedPart(org, request.params.id)),
  );

  app.post(
    '/parts',
    forManagers({summary: 'Add a part', body: partInput, response: {201: partSchema}}),
    ({body}, reply) => reply.code(201).commit(org => createPart(org, body)),
  );

  app.patch(
    '/parts/:id',
    forManagers({
      summary: 'Change a part',
      params: byId,
      body: partPatch,
      response: {200: partSchema},
    }),
    ({params, body}, reply) =>
      reply.commit(async org => savePart(org, {...(await listedPart(org, params.id)), ...body})),
  );

  app.delete(
    '/parts/:id',
    forManagers({
      summary: 'Delete a part. Orders keep their snapshots of it',
      params: byId,
      response: NO_CONTENT,
    }),
    ({params}, reply) =>
      reply.code(204).commit(async org => {
        await savePart(org, {...(await listedPart(org, params.id)), deleted: true});
      }),
  );
}
