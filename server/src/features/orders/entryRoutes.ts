import {
  idField,
  logInput,
  logPatch,
  partUsageSchema,
  timedInput,
  usageInput,
  usagePatch,
  workLogSchema,
} from '@mmt/domain';
import {forMembers} from '@/http/routeOptions';
import {type Api, byId, NO_CONTENT} from '@/http/schemas';
import {amend} from './amending';

const params = byId.extend({entryId: idField});
const REMOVAL = {params, querystring: timedInput, response: NO_CONTENT};

const nothing = (): void => {};

/** An order's work logs and parts. */
export async function entryRoutes(app: Api): Promise<void> {
  app.post(
    '/workorders/:id/logs',
    forMembers({summary: 'Log time', params: byId, body: logInput, response: {201: workLogSchema}}),
    ({params: {id}, body}, reply) =>
      amend(reply.code(201), id, {type: 'addLog', body}, order => order.logs.at(-1)),
  );

  app.patch(
    '/workorders/:id/logs/:entryId',
    forMembers({
      summary: 'Change a work log',
      params,
      body: logPatch,
      response: {200: workLogSchema},
    }),
    ({params: {id, entryId}, body}, reply) =>
      amend(reply, id, {type: 'editLog', entryId, body}, order =>
        order.logs.find(log => log.id === entryId),
      ),
  );

  app.delete(
    '/workorders/:id/logs/:entryId',
    forMembers({summary: 'Delete a work log', ...REMOVAL}),
    ({params: {id, entryId}, query}, reply) =>
      amend(reply.code(204), id, {type: 'deleteLog', entryId, body: query}, nothing),
  );

  app.post(
    '/workorders/:id/parts',
    forMembers({
      summary: 'Add a used part',
      params: byId,
      body: usageInput,
      response: {201: partUsageSchema},
    }),
    ({params: {id}, body}, reply) =>
      amend(reply.code(201), id, {type: 'addPart', body}, order => order.parts.at(-1)),
  );

  app.patch(
    '/workorders/:id/parts/:entryId',
    forMembers({
      summary: 'Change a used part',
      params,
      body: usagePatch,
      response: {200: partUsageSchema},
    }),
    ({params: {id, entryId}, body}, reply) =>
      amend(reply, id, {type: 'editPart', entryId, body}, order =>
        order.parts.find(used => used.id === entryId),
      ),
  );

  app.delete(
    '/workorders/:id/parts/:entryId',
    forMembers({summary: 'Delete a used part', ...REMOVAL}),
    ({params: {id, entryId}, query}, reply) =>
      amend(reply.code(204), id, {type: 'deletePart', entryId, body: query}, nothing),
  );
}
