import multipart from '@fastify/multipart';
import {
  idField,
  lateEntryBody,
  lateEntryPhotoSchema,
  lateEntrySchema,
  notFound,
  orderSchema,
} from '@mmt/domain';
import {onServerClock} from '@/features/orders/amending';
import {PHOTO_DOWNLOAD, PHOTO_UPLOAD} from '@/features/photos/photoRoutes';
import type {PhotoStore} from '@/features/photos/photoStore';
import {UPLOAD_LIMITS, withUpload} from '@/features/photos/receive';
import {orgOf} from '@/http/access';
import {forManagers, forMembers} from '@/http/routeOptions';
import {type Api, byId, NO_CONTENT} from '@/http/schemas';
import {addLateEntryPhoto, bookLateEntry, createLateEntry, loadLateEntry} from './lateEntries';

export async function lateEntryRoutes(app: Api, {photos}: {photos: PhotoStore}): Promise<void> {
  await app.register(multipart, {limits: UPLOAD_LIMITS});

  app.post(
    '/late-entries',
    forMembers({
      summary: 'Send the managers work that came too late for its order',
      body: lateEntryBody,
      response: NO_CONTENT,
    }),
    ({body}, reply) =>
      reply.code(204).commit((org, actor) =>
        createLateEntry(org, actor, {
          ...onServerClock(reply, body, org.now),
          logs: body.logs?.map(log => onServerClock(reply, log, org.now)),
          parts: body.parts?.map(part => onServerClock(reply, part, org.now)),
        }),
      ),
  );

  app.get(
    '/late-entries/:id',
    forManagers({summary: 'A late entry', params: byId, response: {200: lateEntrySchema}}),
    request => request.read(org => loadLateEntry(org, request.caller, request.params.id)),
  );

  app.post(
    '/late-entries/:id/book',
    forManagers({
      summary: 'Put a late entry on its order',
      params: byId,
      response: {200: orderSchema},
    }),
    ({params}, reply) => reply.commit((org, actor) => bookLateEntry(org, actor, params.id)),
  );

  app.post(
    '/late-entries/:id/attachments',
    forMembers(
      {
        summary: 'Add a photo to my late entry',
        params: byId,
        response: {201: lateEntryPhotoSchema},
      },
      PHOTO_UPLOAD,
    ),
    async (request, reply) => {
      const entry = await request.read(org =>
        loadLateEntry(org, request.caller, request.params.id),
      );
      return withUpload(request, ({id, kind}, upload) =>
        photos.add(orgOf(request).orgId, upload, stored =>
          reply
            .code(201)
            .commit((org, actor) => addLateEntryPhoto(org, actor, entry.id, {id, kind, ...stored})),
        ),
      );
    },
  );

  app.get(
    '/late-entries/:id/attachments/:attachmentId',
    forManagers({
      summary: "A late entry's photo",
      params: byId.extend({attachmentId: idField}),
      ...PHOTO_DOWNLOAD,
    }),
    async (request, reply) => {
      const entry = await request.read(org =>
        loadLateEntry(org, request.caller, request.params.id),
      );
      const photo = entry.photos.find(({id}) => id === request.params.attachmentId);
      if (!photo) {
        throw notFound('photo');
      }
      return photos.send(reply, photo.storageKey, request.query.size);
    },
  );
}
