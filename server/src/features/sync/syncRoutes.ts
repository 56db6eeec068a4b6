import {
  assetSchema,
  changesSchema,
  orderSchema,
  partSchema,
  planSchema,
  SYNC_KINDS,
  type SyncKind,
  type SyncRecords,
  syncStatusSchema,
  userSchema,
  userSummarySchema,
} from '@mmt/domain';
import * as z from 'zod';
import {forGuestsToo, forMembers} from '@/http/routeOptions';
import type {Api} from '@/http/schemas';
import {changesSince, syncStatusOf} from './readChanges';

const ITEM_SCHEMAS: Record<SyncKind, z.ZodType<SyncRecords[SyncKind]>> = {
  users: z.union([userSchema, userSummarySchema]),
  orders: orderSchema,
  assets: assetSchema,
  parts: partSchema,
  plans: planSchema,
};

const cursorQuery = z.object({
  since: z.coerce.number().int().min(0).optional(),
  scope: z.string().max(64).optional(),
});

export async function syncRoutes(app: Api): Promise<void> {
  app.get(
    '/sync',
    forGuestsToo({summary: 'The latest revision of each kind', response: {200: syncStatusSchema}}),
    request => request.read(org => syncStatusOf(org, request.caller)),
  );

  app.get(
    '/assets/changes',
    forMembers({
      summary: 'What changed since a revision, like `/sync/assets`',
      querystring: cursorQuery,
      response: {200: changesSchema(ITEM_SCHEMAS.assets)},
    }),
    request => {
      const {since: revision = 0, scope} = request.query;
      return request.read(org => changesSince(org, request.caller, 'assets', {revision, scope}));
    },
  );

  for (const kind of SYNC_KINDS) {
    app.get(
      `/sync/${kind}`,
      forGuestsToo({
        summary: `The ${kind} that I may see and that changed since a revision`,
        querystring: cursorQuery,
        response: {200: changesSchema(ITEM_SCHEMAS[kind])},
      }),
      request => {
        const {since: revision, scope} = request.query;
        return request.read(org => changesSince(org, request.caller, kind, {revision, scope}));
      },
    );
  }
}
