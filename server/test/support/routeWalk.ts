import type {ApiCaller} from '../../../testing/harness';
import {createPlant, freshEmail, type Reachable} from '../../../testing/harness';
import {smallJpeg} from './pictures';

export interface Operation {
  method: string;
  template: string;
  access: string;
  queryNames: string[];
  bodyNames: string[];
  multipart: boolean;
}

/** Every route that the server describes. */
export async function operationsOf(caller: ApiCaller): Promise<Operation[]> {
  const {paths} = await caller.get('/openapi.json');
  return Object.entries<Record<string, any>>(paths).flatMap(([template, methods]) =>
    Object.entries(methods).map(([method, operation]) => {
      const [type = '', content] =
        Object.entries<any>(operation.requestBody?.content ?? {})[0] ?? [];
      return {
        method: method.toUpperCase(),
        template,
        access: operation['x-access'],
        queryNames: (operation.parameters ?? [])
          .filter((each: any) => each.in === 'query')
          .map((each: any) => each.name),
        bodyNames: Object.keys(content?.schema.properties ?? {}),
        multipart: type.startsWith('multipart'),
      };
    }),
  );
}

/** A plant with one of everything, and a well-formed call of any route that aims at those. */
export async function furnishedPlant(server: Reachable) {
  const plant = await createPlant(server);
  const {manager, technician, requester, press} = plant;
  const order = await plant.orderIn('in_progress', {
    title: 'Secret title',
    description: 'Secret description',
    machineDown: true,
  });
  const path = `/workorders/${order.id}`;
  const part = await manager.post('/parts', {name: 'Seal', unit: 'pc', unitCost: 12.5});
  const log = await technician.post(`${path}/logs`, {minutes: 5, note: 'Secret log'});
  const usage = await technician.post(`${path}/parts`, {name: 'Secret part', quantity: 1});
  await requester.post(`${path}/comments`, {text: 'Secret comment'});
  await requester.patch('/me', {pushToken: 'Secret push token'});
  const photo = (await requester.upload(order.id, {kind: 'issue'}, await smallJpeg())).body;
  const invite = await manager.post('/invites', {email: freshEmail(), role: 'manager'});
  const schedule = {intervalDays: 30, nextDueAt: '2100-01-01T00:00:00Z'};
  const plan = await manager.post('/plans', {
    assetId: press.id,
    title: 'Secret plan',
    checklist: ['Oil'],
    priority: 'low',
    ...schedule,
  });

  const ids: Record<string, string> = {
    workorders: order.id,
    assets: press.id,
    parts: part.id,
    plans: plan.id,
    users: technician.id,
    invites: invite.id,
  };
  const values: Record<string, unknown> = {
    email: freshEmail(),
    code: '000000',
    name: 'Changed',
    currency: 'EUR',
    role: 'manager',
    tag: 'P3-001',
    location: 'Hall B',
    hours: 5,
    unit: 'pc',
    unitCost: 1,
    assetId: press.id,
    title: 'Changed',
    category: 'other',
    machineDown: false,
    checklist: [],
    priority: 'high',
    ...schedule,
    to: 'on_hold',
    note: 'Changed',
    method: 'typed',
    index: 0,
    done: true,
    text: 'Changed',
    minutes: 7,
    quantity: 2,
    workOrderId: order.id,
  };

  function callOf({template, bodyNames}: Operation) {
    const params: Record<string, string | undefined> = {
      id: ids[template.split('/')[1]!],
      entryId: template.includes('/logs/') ? log.id : usage.id,
      attachmentId: photo.id,
    };
    const body = Object.fromEntries(
      bodyNames.filter(name => name in values).map(name => [name, values[name]]),
    );
    return {
      path: template.replace(/\{(\w+)\}/g, (_all, name) => params[name] ?? noSuch(template)),
      query: (template === '/analytics' ? {from: '2020-01-01', to: '2100-12-31'} : {}) as Record<
        string,
        string
      >,
      body: bodyNames.length > 0 ? body : undefined,
    };
  }
  return {...plant, order, part, plan, invite, photo, callOf};
}

function noSuch(template: string): never {
  throw new Error(`The walk has no record to put into ${template}. Add one.`);
}
