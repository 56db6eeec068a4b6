import {type Poster, posterSchema, postersInput} from '@mmt/domain';
import * as z from 'zod';
import {loadAsset} from '@/features/assets/assetRows';
import {forManagers} from '@/http/routeOptions';
import {type Api, byId, NO_CONTENT} from '@/http/schemas';
import {findPoster, makePoster, revokePoster, toPoster} from './posters';

export async function posterRoutes(app: Api): Promise<void> {
  app.get(
    '/assets/:id/report-link',
    forManagers({
      summary: "A machine's poster, if it has one",
      params: byId,
      response: {200: z.object({poster: posterSchema.nullable()})},
    }),
    request =>
      request.read(async org => {
        const found = await findPoster(org, (await loadAsset(org, request.params.id)).id);
        return {poster: found ? toPoster(found, await app.publicUrlOf(org)) : null};
      }),
  );

  app.post(
    '/assets/:id/report-link',
    forManagers({
      summary: "Make a machine's poster, or get the one that it has",
      params: byId,
      response: {201: posterSchema},
    }),
    ({params}, reply) =>
      reply.code(201).commit(async org => makePoster(org, params.id, await app.publicUrlOf(org))),
  );

  app.post(
    '/report-links',
    forManagers({
      summary: 'The same for many machines',
      body: postersInput,
      response: {201: z.object({items: z.array(posterSchema)})},
    }),
    ({body}, reply) =>
      reply.code(201).commit(async org => {
        const address = await app.publicUrlOf(org);
        const items: Poster[] = [];
        for (const assetId of new Set(body.assetIds)) {
          items.push(await makePoster(org, assetId, address));
        }
        return {items};
      }),
  );

  app.delete(
    '/assets/:id/report-link',
    forManagers({summary: "Revoke a machine's poster", params: byId, response: NO_CONTENT}),
    ({params}, reply) => reply.code(204).commit(org => revokePoster(org, params.id)),
  );
}
