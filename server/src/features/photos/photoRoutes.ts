import multipart from '@fastify/multipart';
import {
  type Amendment,
  amendOrder,
  type Attachment,
  attachmentSchema,
  idField,
  notFound,
  type Order,
  type PhotoInput,
  timedInput,
} from '@mmt/domain';
import type {FastifyReply} from 'fastify';
import * as z from 'zod';
import {orgOf} from '@/http/access';
import {type Api, byId, NO_CONTENT} from '@/http/schemas';
import {amend} from '@/features/orders/amending';
import {readableOrder, visibleOrder} from '@/features/orders/loadOrder';
import {bareContext, contextFor} from '@/features/orders/orderWrites';
import {forGuestsToo} from '@/http/routeOptions';
import type {PhotoStore} from './photoStore';
import {UPLOAD_LIMITS, uploadFields, withUpload} from './receive';

export const PHOTO_UPLOAD = {
  describedAs: {consumes: ['multipart/form-data'], body: uploadFields.extend({file: z.file()})},
};

export const PHOTO_DOWNLOAD = {
  querystring: z.object({size: z.enum(['full', 'thumb']).default('full')}),
  produces: ['image/jpeg'],
  response: {200: z.unknown().describe('The JPEG')},
};

const byPhoto = byId.extend({attachmentId: idField});

const photoOn = (order: Order, id: string): Attachment | undefined =>
  order.attachments.find(photo => photo.id === id);

export async function photoRoutes(
  app: Api,
  {photos, clock}: {photos: PhotoStore; clock(): Date},
): Promise<void> {
  await app.register(multipart, {limits: UPLOAD_LIMITS});

  async function attach(
    reply: FastifyReply,
    orderId: string,
    body: PhotoInput,
    upload: string,
  ): Promise<Attachment> {
    const {request} = reply;
    const commit = (stored?: PhotoInput['stored']): Promise<Attachment> =>
      amend(reply, orderId, {type: 'photo', body: {...body, stored}}, order =>
        photoOn(order, body.id),
      );

    // The rules get a first look before the costly decoding.
    const foreseen = await request.read(async org => {
      const order = await visibleOrder(org, request.caller, orderId);
      const change: Amendment = {type: 'photo', body};
      const base = bareContext(request.caller, clock().toISOString());
      return photoOn(
        amendOrder(order, change, await contextFor(org, base, order, change)),
        body.id,
      );
    });
    return foreseen?.uploadState === 'uploaded'
      ? commit()
      : photos.add(orgOf(request).orgId, upload, commit);
  }

  app.post(
    '/workorders/:id/attachments',
    forGuestsToo(
      {summary: 'Upload a photo', params: byId, response: {201: attachmentSchema}},
      PHOTO_UPLOAD,
    ),
    async (request, reply) => {
      const orderId = request.params.id;
      await request.read(org => visibleOrder(org, request.caller, orderId));
      return withUpload(request, (fields, upload) =>
        attach(reply.code(201), orderId, fields, upload),
      );
    },
  );

  app.delete(
    '/workorders/:id/attachments/:attachmentId',
    forGuestsToo({
      summary: 'Remove a photo, or give up on one that has not arrived',
      params: byPhoto,
      querystring: timedInput,
      response: NO_CONTENT,
    }),
    ({params: {id, attachmentId}, query}, reply) =>
      amend(
        reply.code(204),
        id,
        {type: 'abandonPhoto', entryId: attachmentId, body: query},
        () => undefined,
      ),
  );

  app.get(
    '/workorders/:id/attachments/:attachmentId',
    forGuestsToo({summary: 'A photo or its thumbnail', params: byPhoto, ...PHOTO_DOWNLOAD}),
    async (request, reply) => {
      const {id, attachmentId} = request.params;
      const order = await request.read(org => readableOrder(org, request.caller, id));
      const storageKey = photoOn(order, attachmentId)?.storageKey;
      if (!storageKey) {
        throw notFound('photo');
      }
      return photos.send(reply, storageKey, request.query.size);
    },
  );
}
