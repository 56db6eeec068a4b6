import {randomUUID} from 'node:crypto';
import {
  amendAsset,
  type Asset,
  type AssetChange,
  assetSchema,
  claimedTime,
  clearWarningInput,
  forbidden,
  mayWarn,
  type Page,
  pageQuery,
  type WarningEvent,
  warningEventSchema,
  warningInput,
} from '@mmt/domain';
import type {FastifyReply} from 'fastify';
import * as z from 'zod';
import type {OrgContext} from '@/db/orgContext';
import {pageOf} from '@/db/pageOf';
import {type PageRequest, readCursor} from '@/db/paging';
import {findUser} from '@/db/users';
import {onServerClock} from '@/features/orders/amending';
import {forMembers} from '@/http/routeOptions';
import {type Api, byId, pageSchema} from '@/http/schemas';
import {loadAsset, saveAsset} from './assetRows';

function changeWarning(reply: FastifyReply, assetId: string, change: AssetChange): Promise<Asset> {
  return reply.commit(async (org, actor) => {
    const {now} = org;
    const before = await loadAsset(org, assetId);
    const user = await findUser(org, actor.id);
    const body = onServerClock(reply, change.body, now);
    const context = {actor, now, newId: randomUUID, user: () => user};
    const after = amendAsset(before, {...change, body} as AssetChange, context);
    const saved = await saveAsset(org, before, after);
    const warning = after.warning ?? before.warning;
    if (warning && saved.revision !== before.revision) {
      await org.db
        .insertInto('warningEvents')
        .values({
          assetId,
          revision: saved.revision,
          kind: after.warning ? 'set' : 'cleared',
          text: warning.text,
          byUserId: actor.id,
          byName: user?.name ?? '',
          at: claimedTime(body, now),
        })
        .execute();
    }
    return saved;
  });
}

async function listWarningEvents(
  org: OrgContext,
  assetId: string,
  {limit, cursor}: PageRequest,
): Promise<Page<WarningEvent>> {
  await loadAsset(org, assetId);
  const events = org.db.selectFrom('warningEvents').selectAll().where('assetId', '=', assetId);
  const rest = cursor ? events.where('revision', '<', readCursor(cursor, z.int32())) : events;
  const rows = await rest
    .orderBy('revision', 'desc')
    .limit(limit + 1)
    .execute();
  return pageOf(rows, limit, last => last.revision);
}

const response = {200: assetSchema};

export async function warningRoutes(app: Api): Promise<void> {
  app.post(
    '/assets/:id/warning',
    forMembers({
      summary: 'Set or replace the warning that everyone sees on this machine',
      params: byId,
      body: warningInput,
      response,
    }),
    ({params, body}, reply) => changeWarning(reply, params.id, {type: 'setWarning', body}),
  );

  app.delete(
    '/assets/:id/warning',
    forMembers({
      summary: 'Clear its warning',
      params: byId,
      querystring: clearWarningInput,
      response,
    }),
    ({params, query}, reply) =>
      changeWarning(reply, params.id, {type: 'clearWarning', body: query}),
  );

  app.get(
    '/assets/:id/warnings',
    forMembers({
      summary: 'Who set and cleared its warnings, newest first',
      params: byId,
      querystring: pageQuery,
      response: {200: pageSchema(warningEventSchema)},
    }),
    request => {
      if (!mayWarn(request.caller)) {
        throw forbidden('Only a technician or a manager can read past warnings.');
      }
      return request.read(org => listWarningEvents(org, request.params.id, request.query));
    },
  );
}
