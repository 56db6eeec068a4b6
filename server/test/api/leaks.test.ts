import {describe, expect, test} from 'vitest';
import {scopeToOrg} from '@/db/scopeToOrg';
import {prepared} from '@/db/prepared';
import {
  ApiCaller,
  createPlant,
  eventually,
  freshEmail,
  signInAs,
  type TestPlant,
} from '../../../testing/harness';
import {sharedBed} from '../support/bed';
import {
  AMOUNT,
  type FurnishedPlant,
  furnishedPlant,
  overhear,
  walk,
  type WalkedAnswer,
} from '../support/routeWalk';

const bed = sharedBed();

const OPEN_TO_ALL = /^\/(auth\/(?!signout)|health|live|openapi|board$)/;
const FOR_MANAGERS = new RegExp(
  [
    ' /(plans|analytics|overview|imports|exports|channels|board-link|orgs/|users/)',
    '^(GET|POST) /invites$',
    '^DELETE /invites',
    '^POST /(assets|parts|users)$',
    '^(PATCH|DELETE) /(assets|parts)/.id.$',
    '^GET /late-entries',
    '(report-links?|duplicate|book)$',
  ].join('|'),
);
const FOR_GUESTS = new RegExp(
  [
    '^(GET|PATCH) /me$',
    ' /(sync|notifications)',
    '^GET /assets/.id.$',
    ' /workorders(/.id.(/(status|comments|attachments.*))?)?$',
  ].join('|'),
);

/** What no one but a manager gets. */
const managersSecrets = (victim: FurnishedPlant) => [
  ...['Secret plan', 'Secret entry', 'Secret import', ...victim.keys],
  ...[victim.technician.email, victim.manager.email, victim.invite.email],
];
const orderSecrets = (victim: FurnishedPlant) => [
  'Secret',
  victim.order.id,
  victim.photo.id,
  victim.requester.email,
  ...managersSecrets(victim),
];
const membersSecrets = (victim: FurnishedPlant) => [
  'For members only',
  'Press 4',
  victim.otherPress.id,
  victim.part.id,
  victim.requester.name,
];

const found = (text: string, secrets: (string | RegExp)[]) =>
  secrets.flatMap(secret =>
    typeof secret === 'string'
      ? text.includes(secret)
        ? secret
        : []
      : (secret.exec(text)?.[0] ?? []),
  );

const namesOf = (answers: WalkedAnswer[]) => [
  ...new Set(answers.map(({name, status}) => `${name} ${status}`)),
];

function leaksIn(answers: WalkedAnswer[], secrets: (string | RegExp)[]) {
  expect(answers.length).toBeGreaterThan(100);
  expect(namesOf(answers.filter(({status}) => status >= 500))).toEqual([]);
  return answers
    .filter(({template}) => template !== '/openapi.json')
    .flatMap(({name, bytes}) => found(String(bytes), secrets).map(secret => `${name}: ${secret}`));
}

const everythingOf = ({manager, order}: FurnishedPlant) =>
  Promise.all(
    [`/workorders/${order.id}`, '/parts', '/plans', '/invites', '/board-link', '/me'].map(path =>
      manager.get(path),
    ),
  );

/** Changes every kind of record, and waits until all live messages about that have gone out. */
async function stir(victim: FurnishedPlant) {
  const {manager, technician, order} = victim;
  const heard = await overhear(manager);
  const path = `/workorders/${order.id}`;
  await victim.advance(order, 'in_progress');
  await technician.post(`${path}/comments`, {text: 'Secret remark'});
  await technician.patch(`${path}/logs/${victim.log.id}`, {minutes: 70});
  await technician.patch(`${path}/parts/${victim.usage.id}`, {unitCost: 655.44});
  await technician.delete(`${path}/parts/${victim.usage.id}`);
  await victim.advance(order, 'closed');
  await manager.patch(`/users/${technician.id}`, {hourlyRate: 958.42});
  await manager.patch(`/parts/${victim.part.id}`, {unitCost: 823.68});
  await manager.patch(`/plans/${victim.plan.id}`, {priority: 'high'});
  await manager.patch(`/assets/${victim.otherPress.id}`, {model: 'Last change'});
  await eventually('the last change', () => heard().includes('Last change'));
  // The hub does one thing at a time, so a new socket is greeted only after those were sent.
  await overhear(manager);
}

test('a stranger gets 401 from all but the open routes', async () => {
  const victim = await furnishedPlant(bed);
  const answers = await walk(bed.stranger, victim);
  for (const {name, template, status, access, headers} of answers) {
    expect(headers['x-machine-maintenance'], name).toBe('1');
    expect(access === 'public', name).toBe(OPEN_TO_ALL.test(template));
    expect(OPEN_TO_ALL.test(template) || status === 401, name).toBe(true);
  }
  expect(leaksIn(answers, orderSecrets(victim))).toEqual([]);
});

test("another organization's manager, and someone with none, learn and change nothing", async () => {
  const victim = await furnishedPlant(bed);
  const state = () =>
    Promise.all([
      everythingOf(victim),
      victim.manager.all('/assets'),
      victim.manager.all('/users'),
    ]);
  const before = await state();
  const secrets = [
    ...orderSecrets(victim),
    victim.organization.id,
    victim.press.id,
    victim.part.id,
    victim.technician.id,
  ];
  const outsiders = [(await createPlant(bed)).manager, await signInAs(bed, freshEmail())];
  const sockets = await Promise.all(outsiders.map(overhear));
  for (const outsider of outsiders) {
    // A preview shows its sender their own file.
    const answers = (await walk(outsider, victim)).filter(({name}) => name !== 'POST /imports');
    expect(leaksIn(answers, secrets)).toEqual([]);
    const aimed = answers.filter(({template}) => template.includes('{id}'));
    expect(namesOf(aimed.filter(({status}) => status !== 403 && status !== 404))).toEqual([]);
  }
  expect(await state()).toEqual(before);
  await stir(victim);
  expect(sockets.flatMap(heard => found(heard(), secrets))).toEqual([]);
});

const PEOPLE = {
  requester: (plant: TestPlant) => plant.addPerson('requester'),
  technician: (plant: TestPlant) => plant.addPerson('technician'),
  tablet: (plant: TestPlant) => plant.addTablet(),
  guest: (plant: TestPlant) => plant.addGuest(),
};

describe.each([false, true])('with techniciansTakeWork %s', techniciansTakeWork => {
  const settings = {techniciansTakeWork};

  test.each(Object.entries(PEOPLE))(
    'an uninvolved %s learns nothing of an order or of people, and of open orders and past fixes only as a taker',
    async (kind, add) => {
      const victim = await furnishedPlant(bed, {settings});
      const bystander = await add(victim);
      await victim.orderIn('closed', {title: 'Old repair'});
      const heard = await overhear(bystander);
      await victim.raise({title: 'On offer', machineDown: true});
      const takes = techniciansTakeWork && kind === 'technician';
      // The order was on offer once, so a taker is told its id as one that is gone.
      const wasOffered = takes && victim.order.id;
      const secrets = [
        ...orderSecrets(victim).filter(secret => secret !== wasOffered),
        ...(kind === 'guest' ? membersSecrets(victim) : []),
      ];
      const before = await everythingOf(victim);
      const answers = await walk(bystander, victim);
      expect(leaksIn(answers, secrets)).toEqual([]);
      const replies = answers.map(({bytes}) => bytes).join();
      expect(found(replies, ['On offer', 'Old repair'])).toHaveLength(takes ? 2 : 0);
      const isClosed = ({name, template}: WalkedAnswer) =>
        FOR_MANAGERS.test(name) ||
        (kind === 'guest' && !FOR_GUESTS.test(name) && !OPEN_TO_ALL.test(template));
      const wrong = answers.filter(answer =>
        isClosed(answer)
          ? answer.status !== 403
          : answer.template.startsWith('/workorders/') && answer.status !== 404,
      );
      expect(namesOf(wrong)).toEqual([]);
      expect(await everythingOf(victim)).toEqual(before);
      await stir(victim);
      expect(found(heard(), secrets)).toEqual([]);
      expect(heard().includes('On offer')).toBe(takes);
    },
  );
});

const MONEY = [AMOUNT, /"(\w*([rR]ate|[cC]ost|Cents)\w*|labour|total)":\[?\d+/];

test.each(['requester', 'tablet', 'guest'] as const)(
  'the %s of an order is sent no rate or amount',
  async kind => {
    const victim = await furnishedPlant(bed, {
      reporter: PEOPLE[kind],
      settings: {requestersSeeCosts: true},
    });
    const {reporter, order} = victim;
    const edit = () =>
      reporter.send(
        'PATCH',
        `/workorders/${order.id}`,
        {title: 'Secret edit'},
        {'idempotency-key': 'kept'},
      );
    expect(found(String((await edit()).bytes), MONEY)).toHaveLength(kind === 'guest' ? 0 : 2);

    await victim.configure({requestersSeeCosts: false});
    const secrets = [
      ...MONEY,
      ...managersSecrets(victim),
      ...(kind === 'guest' ? membersSecrets(victim) : []),
    ];
    expect(found(String((await edit()).bytes), secrets)).toEqual([]);
    const heard = await overhear(reporter);
    const answers = await walk(reporter, victim);
    await stir(victim);
    expect(leaksIn([...answers, ...(await walk(reporter, victim))], secrets)).toEqual([]);
    expect(heard()).toContain('Secret remark');
    expect(found(heard(), secrets)).toEqual([]);
  },
);

test("the board's token reads the board and nothing else", async () => {
  const victim = await furnishedPlant(bed);
  const {token} = await bed.stranger.post('/auth/board', await victim.manager.post('/board-link'));
  const board = new ApiCaller(bed.url, token);
  const heard = await overhear(board);
  const answers = await walk(board, victim);
  expect(
    namesOf(answers.filter(({template, status}) => !OPEN_TO_ALL.test(template) && status !== 401)),
  ).toEqual([]);
  const secrets = [
    /Secret \w+/,
    /Secret (?!title)/,
    ...MONEY,
    ...orderSecrets(victim).slice(1),
    ...membersSecrets(victim),
  ];
  expect(leaksIn(answers, secrets)).toEqual(['GET /board: Secret title']);
  await stir(victim);
  expect(found(heard(), secrets)).toEqual([]);
});

test('the same walk as the manager does reach the records, and never a push token', async () => {
  const victim = await furnishedPlant(bed);
  const answers = await walk(victim.manager, victim);
  expect(namesOf(answers.filter(({status}) => status === 400))).toEqual([]);
  expect(leaksIn(answers, ['Secret push token'])).toEqual([]);
  const secrets = [...orderSecrets(victim), ...membersSecrets(victim), ...MONEY];
  expect(secrets.filter(secret => leaksIn(answers, [secret]).length === 0)).toEqual([]);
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
    .insertInto('quotas')
    .values({orgId: theirs.organization.id, key: 'x', used: 1, until: ''})
    .returning('orgId')
    .execute();
  expect(planted).toEqual([{orgId}]);
  expect([await theirs.manager.all('/parts'), await theirs.manager.all('/plans')]).toEqual([
    [theirs.part],
    [theirs.plan],
  ]);
});
