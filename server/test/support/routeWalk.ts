import {randomUUID} from 'node:crypto';
import {
  type Answer,
  type ApiCaller,
  createPlant,
  freshEmail,
  type Headers,
  multipartBody,
  type PlantOptions,
  type Reachable,
  type TestPlant,
  type TestUser,
} from '../../../testing/harness';
import {listenLive} from '../../../testing/liveListener';
import {smallJpeg} from './pictures';

export interface Operation {
  method: string;
  template: string;
  access: string;
  queryNames: string[];
  /** A value for each query parameter that it cannot do without. */
  query: Record<string, string>;
  bodyNames: string[];
  multipart: boolean;
}

const DAYS: Record<string, string> = {from: '2020-01-01', to: '2100-12-31'};

let description: Promise<any> | undefined;

/** Every route that the server describes. */
export async function operationsOf(caller: ApiCaller): Promise<Operation[]> {
  const {paths} = await (description ??= caller.get('/openapi.json'));
  return Object.entries<Record<string, any>>(paths).flatMap(([template, methods]) =>
    Object.entries(methods).map(([method, operation]) => {
      const [type = '', content] =
        Object.entries<any>(operation.requestBody?.content ?? {})[0] ?? [];
      const inQuery: any[] = (operation.parameters ?? []).filter(
        (each: any) => each.in === 'query',
      );
      const needed = inQuery
        .filter(each => each.required)
        .map(({name, schema}) => [name, DAYS[name] ?? schema.enum?.[0]]);
      return {
        method: method.toUpperCase(),
        template,
        access: operation['x-access'],
        queryNames: inQuery.map(each => each.name),
        query: Object.fromEntries(needed),
        bodyNames: Object.keys(content?.schema.properties ?? {}),
        multipart: type.startsWith('multipart'),
      };
    }),
  );
}

interface Furnishing extends PlantOptions {
  /** Who raises its order, in place of the requester. */
  reporter?(plant: TestPlant): Promise<TestUser>;
}

/** Only amounts of money have three or four digits before a point, so this finds them in any text. */
export const AMOUNT = /\b\d{3,4}\.\d/;

/** A plant with one of everything, and a well-formed call of any route that aims at those. */
export async function furnishedPlant(server: Reachable, options: Furnishing = {}) {
  const plant = await createPlant(server, options);
  const {manager, technician, press} = plant;
  await manager.patch(`/users/${technician.id}`, {hourlyRate: 947.31});
  await manager.patch(`/assets/${press.id}`, {notes: 'For members only'});
  const reporter = (await options.reporter?.(plant)) ?? plant.requester;
  const words = {
    title: 'Secret title',
    description: 'Secret description',
    reporterName: 'Secret name',
  };
  const order = await plant.advance(
    await plant.raise({...words, machineDown: true}, reporter),
    'in_progress',
  );
  const path = `/workorders/${order.id}`;
  const part = await manager.post('/parts', {name: 'Seal', unit: 'pc', unitCost: 812.57});
  const log = await technician.post(`${path}/logs`, {minutes: 50, note: 'Secret log'});
  const usage = await technician.post(`${path}/parts`, {
    name: 'Secret part',
    quantity: 1,
    unitCost: 713.91,
  });
  await reporter.post(`${path}/comments`, {text: 'Secret comment'});
  await reporter.patch('/me', {pushToken: 'Secret push token'});
  const jpeg = await smallJpeg();
  const photo = (await reporter.upload(order.id, {kind: 'issue'}, jpeg)).body;
  const invite = await manager.post('/invites', {email: freshEmail(), role: 'manager'});
  const schedule = {intervalDays: 30, nextDueAt: '2100-01-01T00:00:00Z'};
  const plan = await manager.post('/plans', {
    assetId: press.id,
    title: 'Secret plan',
    checklist: ['Oil'],
    priority: 'low',
    ...schedule,
  });
  const lateEntry = {id: randomUUID(), workOrderId: order.id, text: 'Secret entry'};
  await technician.post('/late-entries', lateEntry);
  const keys: string[] = [(await plant.posterOf()).key, (await manager.post('/board-link')).key];
  const sheet = Buffer.from('Name,Tag\nSecret import,I-1\n');
  let preview: Promise<{id: string}> | undefined;

  const ids: Record<string, string> = {
    workorders: order.id,
    assets: press.id,
    parts: part.id,
    plans: plan.id,
    users: technician.id,
    invites: invite.id,
    orgs: plant.organization.id,
    'late-entries': lateEntry.id,
  };
  const values: Record<string, unknown> = {
    email: freshEmail(),
    code: '000000',
    key: 'wrong',
    name: 'Changed',
    currency: 'EUR',
    role: 'technician',
    tag: 'P3-001',
    location: 'Hall B',
    hours: 5,
    unit: 'pc',
    unitCost: 1,
    assetId: press.id,
    assetIds: [press.id],
    ofId: order.id,
    title: 'Changed',
    category: 'other',
    machineDown: true,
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

  /** A preview takes a process of its own, so it is made only for a route that needs it. */
  async function idUnder(collection: string) {
    if (collection !== 'imports') {
      return ids[collection];
    }
    const {bytes, headers} = multipartBody({kind: 'assets'}, sheet);
    return (await (preview ??= manager.post('/imports', bytes, headers))).id;
  }

  async function callOf({template, bodyNames, query, multipart}: Operation) {
    const params: Record<string, string | undefined> = {
      id: template.includes('{id}') ? await idUnder(template.split('/')[1]!) : undefined,
      entryId: template.includes('/logs/') ? log.id : usage.id,
      attachmentId: photo.id,
      channel: 'mail',
    };
    const named = bodyNames.filter(name => name in values).map(name => [name, values[name]]);
    const [kind, file] = template === '/imports' ? ['assets', sheet] : ['issue', jpeg];
    return {
      path: template.replace(/\{(\w+)\}/g, (_all, name) => params[name] ?? noSuch(template)),
      query,
      body: multipart ? {kind} : bodyNames.length > 0 ? Object.fromEntries(named) : undefined,
      file: multipart ? file : undefined,
    };
  }
  return {...plant, reporter, order, log, usage, part, plan, invite, photo, keys, callOf};
}

export type FurnishedPlant = Awaited<ReturnType<typeof furnishedPlant>>;

export interface WalkedAnswer extends Operation, Answer {
  name: string;
}

const ENDS_THE_WALK = ['/auth/signout', '/me/leave', '/orgs'];

/**
 * Calls every route, aimed at the victim's records. Lists are also asked with filters that fit
 * them, and each write is repeated under its idempotency key.
 */
export async function walk(caller: ApiCaller, victim: FurnishedPlant): Promise<WalkedAnswer[]> {
  const filters: Record<string, string> = {
    q: 'secret',
    assetId: victim.press.id,
    assigneeId: victim.technician.id,
    requesterId: victim.reporter.id,
    location: 'Hall A',
    tag: 'P3-001',
    full: 'true',
    size: 'thumb',
    since: '0',
  };
  const operations = (await operationsOf(caller))
    .filter(({template}) => !caller.token || !ENDS_THE_WALK.includes(template))
    .sort((a, b) => Number(a.method === 'DELETE') - Number(b.method === 'DELETE'));
  const answers: WalkedAnswer[] = [];
  for (const operation of operations) {
    const {method, template, queryNames} = operation;
    const {path, query, body, file} = await victim.callOf(operation);
    const form = file && multipartBody(body, file);
    const headers: Headers = {...form?.headers, 'idempotency-key': randomUUID()};
    const extras = queryNames
      .filter(name => name in filters)
      .map(name => ({[name]: filters[name]!}));
    for (const extra of [{}, ...(method === 'GET' ? extras : [{}])]) {
      const target = `${path}?${new URLSearchParams({...query, ...extra})}`;
      const answer = await caller.send(method, target, form?.bytes ?? body, headers);
      answers.push({...operation, ...answer, name: `${method} ${template}`});
    }
  }
  return answers;
}

/** Opens both kinds of live socket, and gives a way to read all that they have been sent. */
export async function overhear({url, token}: ApiCaller): Promise<() => string> {
  const sockets = await Promise.all([false, true].map(sync => listenLive({url, token, sync})));
  return () => JSON.stringify(sockets.map(socket => socket.messages));
}

function noSuch(template: string): never {
  throw new Error(`The walk has no record to put into ${template}. Add one.`);
}
