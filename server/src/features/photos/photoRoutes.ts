import {randomUUID} from 'node:crypto';
import {readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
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
  DomainError,
  timedInput,
} from '@mmt/domain';
import type {FastifyReply} from 'fastify';
import * as z from 'zod';
import {orgOf} from '@/http/access';
import {StoredReply} from '@/http/idempotency';
import {type Api, byId, NO_CONTENT} from '@/http/schemas';
import {amend} from '@/features/orders/amending';
import {visibleOrder} from '@/features/orders/loadOrder';
import {bareContext, contextFor} from '@/features/orders/orderWrites';
import {startPhotoProcessor} from './normalize';
import {photoPath, removePhoto, storePhoto} from './photoFiles';
import {receiveUpload, UPLOAD_LIMITS, uploadFields} from './receive';

const byPhoto = byId.extend({attachmentId: idField});

const photoOn = (order: Order, id: string): Attachment | undefined =>
  order.attachments.find(photo => photo.id === id);

export async function photoRoutes(
  app: Api,
  {root, clock, script}: {root: string; clock(): Date; script: URL},
): Promise<void> {
  await app.register(multipart, {limits: UPLOAD_LIMITS});
  const processor = startPhotoProcessor(script);
  app.addHook('onClose', processor.close);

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
    if (foreseen?.uploadState === 'uploaded') {
      return commit();
    }
    const photo = await processor.normalize(upload);
    const storageKey = await storePhoto(root, orgOf(request).orgId, photo);
    const attachment = await commit({storageKey, width: photo.width, height: photo.height}).catch(
      async error => {
        // After any other failure the commit may have gone through, so the files stay.
        if (error instanceof DomainError || error instanceof StoredReply) {
          await removePhoto(root, storageKey);
        }
        throw error;
      },
    );
    if (attachment.storageKey !== storageKey) {
      await removePhoto(root, storageKey);
    }
    return attachment;
  }

  app.post(
    '/workorders/:id/attachments',
    {
      config: {
        describedAs: {
          consumes: ['multipart/form-data'],
          body: uploadFields.extend({file: z.file()}),
        },
      },
      schema: {summary: 'Upload a photo', params: byId, response: {201: attachmentSchema}},
    },
    async (request, reply) => {
      const orderId = request.params.id;
      await request.read(org => visibleOrder(org, request.caller, orderId));
      const upload = join(tmpdir(), `machine-maintenance-${randomUUID()}`);
      try {
        const {id = randomUUID(), ...fields} = await receiveUpload(request, upload);
        return await attach(reply.code(201), orderId, {id, ...fields}, upload);
      } finally {
        await rm(upload, {force: true});
      }
    },
  );

  app.delete(
    '/workorders/:id/attachments/:attachmentId',
    {
      schema: {
        summary: 'Give up on an announced photo that has not arrived',
        params: byPhoto,
        querystring: timedInput,
        response: NO_CONTENT,
      },
    },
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
    {
      schema: {
        summary: 'A photo or its thumbnail',
        params: byPhoto,
        querystring: z.object({size: z.enum(['full', 'thumb']).default('full')}),
        produces: ['image/jpeg'],
        response: {200: z.unknown().describe('The JPEG')},
      },
    },
    async (request, reply) => {
      const {id, attachmentId} = request.params;
      const order = await request.read(org => visibleOrder(org, request.caller, id));
      const storageKey = photoOn(order, attachmentId)?.storageKey;
      if (!storageKey) {
        throw notFound('photo');
      }
      const bytes = await readFile(photoPath(root, storageKey, request.query.size));
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=31536000, immutable')
        .header('vary', 'authorization')
        .send(bytes);
    },
  );
}
