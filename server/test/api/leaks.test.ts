import {expect, test} from 'vitest';
import {scopeToOrg} from '@/db/scopeToOrg';
import {prepared} from '@/db/prepared';
import {type ApiCaller, createPlant, freshEmail, signInAs} from '../../../testing/harness';
import {listenLive} from '../../../testing/liveListener';
import {sharedBed} from '../support/bed';
import {smallJpeg} from '../support/pictures';
import {furnishedPlant, type Operation, operationsOf} from '../support/routeWalk';

const bed = sharedBed();

const OPEN_TO_ALL = ['/auth/code', '/auth/verify', '/health', '/live', '/openapi.json'];
const FOR_MANAGERS =
  /^(\w+ \/(plans|analytics|overview)|(GET|POST) \/invites$|DELETE \/invites|(PATCH|DELETE) \/(users|assets|parts)|POST \/(assets|parts)$)/;
const ENDS_THE_WALK = ['/auth/signout', '/me/leave', '/orgs'];

type Victim = Awaited<ReturnType<typeof furnishedPlant>>;

/** Calls every route, aimed at the victim's records. Lists are also asked with filters that fit them. */
async function walk(caller: ApiCaller, victim: Victim) {
  const operations = await operationsOf(bed.stranger);
  const filters: Record<string, string> = {
    q: 'secret',
    assetId: victim.press.id,
    assigneeId: victim.technician.id,
    requesterId: victim.requester.id,
    tag: 'P3-001',
    full: 'true',
    size: 'thumb',
  };
  const answers = [];
  for (const operation of operations.filter(
    ({template}) => !caller.token || !ENDS_THE_WALK.includes(template),
  )) {
    const {path, query, body} = victim.callOf(operation);
    const extras = operation.queryNames
      .filter(name => name in filters)
      .map(name => ({[name]: filters[name]!}));
    for (const extra of [{}, ...extras]) {
      const answer = operation.multipart
        ? await caller.upload(victim.order.id, {kind: 'issue'}, await smallJpeg())
        : await caller.send(
            operation.method,
            `${path}?${new URLSearchParams({...query, ...extra})}`,
            body,
          );
      answers.push({...operation, ...answer, name: `${operation.method} ${operation.template}`});
    }
  }
  expect(answers.length).toBeGreaterThan(50);
  return answers;
}

const orderSecrets = (victim: Victim) => [
  'Secret',
  victim.order.id,
  victim.photo.id,
  victim.requester.email,
  victim.technician.email,
  victim.invite.email,
];
const everythingOf = ({manager, order}: Victim) =>
  Promise.all(
    [`/workorders/${order.id}`, '/parts', '/plans', '/invites'].map(path => manager.get(path)),
  );
const hasIdOf = ({template}: Operation) => template.includes('{id}');

test('a stranger gets 401 from all but the open routes', async () => {
  const answers = await walk(bed.stranger, await furnishedPlant(bed));
  for (const {name, template, status, access, headers} of answers) {
    expect(headers['x-machine-maintenance'], name).toBe('1');
    expect(access === 'public', name).toBe(OPEN_TO_ALL.includes(template));
    expect(OPEN_TO_ALL.includes(template) || status === 401, name).toBe(true);
  }
});

test("another organization's manager, and someone with none, learn and change nothing", async () => {
  const victim = await furnishedPlant(bed);
  const before = [
    await everythingOf(victim),
    await victim.manager.all('/assets'),
    await victim.manager.all('/users'),
  ];
  const secrets = [
    ...orderSecrets(victim),
    victim.organization.id,
    victim.press.id,
    victim.part.id,
    victim.technician.id,
  ];
  for (const outsider of [(await createPlant(bed)).manager, await signInAs(bed, freshEmail())]) {
    for (const answer of await walk(outsider, victim)) {
      expect(
        secrets.filter(secret => answer.bytes.includes(secret)),
        answer.name,
      ).toEqual([]);
      expect(
        hasIdOf(answer) ? [403, 404, 409] : [200, 201, 204, 401, 403, 404, 409],
        answer.name,
      ).toContain(answer.status);
    }
  }
  expect([
    await everythingOf(victim),
    await victim.manager.all('/assets'),
    await victim.manager.all('/users'),
  ]).toEqual(before);
});

test.each(['requester', 'technician'] as const)(
  'an uninvolved %s learns nothing of an order or of people',
  async role => {
    const victim = await furnishedPlant(bed);
    const bystander = await victim.addPerson(role);
    const before = await everythingOf(victim);
    for (const {name, template, status, bytes} of await walk(bystander, victim)) {
      expect(
        orderSecrets(victim).filter(secret => bytes.includes(secret)),
        name,
      ).toEqual([]);
      if (template.startsWith('/workorders/')) {
        expect(status, name).toBe(404);
      } else if (FOR_MANAGERS.test(name)) {
        expect(status, name).toBe(403);
      }
    }
    expect(await everythingOf(victim)).toEqual(before);
  },
);

test('the same walk as the manager does reach the records, and never a push token', async () => {
  const victim = await furnishedPlant(bed);
  const answers = await walk(victim.manager, victim);
  expect(
    answers
      .filter(answer => answer.status === 400 || answer.status >= 500)
      .map(answer => answer.name),
  ).toEqual([]);
  expect(answers.filter(answer => answer.bytes.includes('Secret title')).length).toBeGreaterThan(3);
  expect(answers.filter(answer => answer.bytes.includes('Secret push token'))).toEqual([]);
});

test('live updates tell bystanders and outsiders nothing of an order', async () => {
  const [victim, other] = [await furnishedPlant(bed), await createPlant(bed)];
  const people = [
    await victim.addPerson('requester'),
    await victim.addPerson('technician'),
    other.manager,
  ];
  const listeners = await Promise.all(people.map(listenLive));
  await victim.requester.post(`/workorders/${victim.order.id}/comments`, {text: 'Secret'});
  await victim.advance(victim.order, 'closed');
  // Messages keep their order, so anything about the order would have come before this.
  for (const {manager} of [victim, other]) {
    await manager.post('/parts', {name: 'Marker', unit: 'pc', unitCost: 1});
  }
  for (const listener of listeners) {
    await listener.heard('stale', ({topic}) => topic === 'parts');
    expect(
      orderSecrets(victim).filter(secret => JSON.stringify(listener.messages).includes(secret)),
    ).toEqual([]);
  }
  expect(listeners[2]!.messages.map(message => message.type)).not.toContain('asset');
});

test('a query that forgets the organization still reaches only its own', async () => {
  const [ours, theirs] = [await furnishedPlant(bed), await furnishedPlant(bed)];
  const orgId = ours.organization.id;
  const db = scopeToOrg(bed.engine.db, orgId);
  const joined = await db
    .selectFrom('orders as o')
    .innerJoin('workLogs', 'workLogs.number', 'o.number')
    .crossJoin('plans')
    .select('o.orgId')
    .execute();
  expect(joined).toEqual([{orgId}]);
  const either = db
    .selectFrom('assets')
    .select('id')
    .where(eb => eb.or([eb('id', '=', theirs.press.id), eb('tag', '=', 'P3-001')]));
  expect(await either.execute()).toEqual([{id: ours.press.id}]);
  const nested = db
    .selectFrom('organizations')
    .select(eb => eb.selectFrom('users').select(eb.fn.countAll().as('all')).as('people'));
  expect(await nested.execute()).toEqual([{people: 3}]);

  const owners = prepared((handle: typeof db) => handle.selectFrom('orders').select('orgId'));
  for (const {id} of [ours.organization, theirs.organization]) {
    expect(await owners(scopeToOrg(bed.engine.db, id))).toEqual([{orgId: id}]);
  }

  await db.updateTable('parts').set({name: 'Renamed'}).execute();
  await db.deleteFrom('plans').execute();
  const planted = await db
    .insertInto('deletedAssets')
    .values({orgId: theirs.organization.id, id: 'x', revision: 99})
    .returning('orgId')
    .execute();
  expect(planted).toEqual([{orgId}]);
  expect([await theirs.manager.all('/parts'), await theirs.manager.all('/plans')]).toEqual([
    [theirs.part],
    [theirs.plan],
  ]);
});
