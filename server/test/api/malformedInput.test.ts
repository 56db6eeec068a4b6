import {problemSchema} from '@mmt/domain';
import {expect, test} from 'vitest';
import {type Answer, createPlant, multipartBody} from '../../../testing/harness';
import {openBed, perDatabase, sharedBed} from '../support/bed';
import {dice} from '../../../testing/dice';
import {type FurnishedPlant, furnishedPlant, operationsOf} from '../support/routeWalk';

const bed = sharedBed();

const cursorOf = (value: unknown) => Buffer.from(JSON.stringify(value)).toString('base64url');
const TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'x'.repeat(3000),
    '漏'.repeat(200),
    '\ufdfa'.repeat(200),
    '__proto__',
    '../..',
    '%',
    '\\',
    '\u0301',
  ],
  ...["' or 1=1 --", '"a" OR b*', 'NEAR(a b)', 'a:* & !b', '<script>'],
  ...['-1', '1e400', '2147483648', '9007199254740991', '0x10', 'NaN'],
  ...[
    '2027-02-30',
    '0000-01-01',
    '1970-01-01',
    '2199-12-31',
    '9999-12-31T23:59:59Z',
    '1970-01-01T00:00:00+14:00',
    '2199-12-31T23:59:59-12:00',
  ],
  ...[
    [2 ** 53 - 1, 2 ** 31 - 1],
    [-(2 ** 53) + 1, -(2 ** 31)],
    [0, 2 ** 40],
    ['\0', '\0'],
    ['\ud800', ''],
    -5,
    1e99,
    null,
  ].map(cursorOf),
];
const VALUES = [
  ...TEXTS,
  null,
  true,
  0,
  -0.5,
  1e-9,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  [],
  [null],
  ['\0'],
  [[]],
  ['a', 'a'],
  {},
  {length: 1},
  Array(200).fill('a'),
];
const BODIES = [
  '{',
  'null',
  '[]',
  '"text"',
  '{"__proto__": {"a": 1}}',
  '{"minutes": 1e999}',
  '['.repeat(50_000) + ']'.repeat(50_000),
  '\xff\xfe',
];

const encode = (text: string) => new URLSearchParams({text}).toString().slice('text='.length);

test('no malformed value on any route gets a server error', async () => {
  const {chance, pick} = dice(perDatabase({sqlite: 8, postgres: 7}));
  let calls = 0;
  const faults: string[] = [];
  const check = ({status, body}: Answer, what: unknown) => {
    calls += 1;
    if (status >= 500 || (status >= 400 && !problemSchema.safeParse(body).success)) {
      faults.push(`${status} ${JSON.stringify(what).slice(0, 300)}`);
    }
  };
  const some = <T>(values: T[], count: number) => Array.from({length: count}, () => pick(values));

  // A plant serves one route after another, until one of them may have changed it.
  let untouched: FurnishedPlant | undefined;
  // Lists share their filters, so what one refuses is only sampled on the rest. Cursors are their own.
  const refused = new Set<string>();
  for (const operation of (await operationsOf(bed.stranger)).filter(
    ({template}) => template !== '/live',
  )) {
    const {method, template} = operation;
    const plant = (untouched ??= await furnishedPlant(bed));
    const {path, query, body, file} = await plant.callOf(operation);
    async function send(target: string, sent: unknown = body, headers = {}) {
      const answer = await plant.manager.send(method, target, sent, headers);
      check(answer, [method, target, headers, Buffer.isBuffer(sent) ? `${sent}` : sent]);
      if (method !== 'GET' && ![400, 401, 404].includes(answer.status)) {
        untouched = undefined;
      }
      return answer.status;
    }

    for (const name of operation.queryNames) {
      for (const text of TEXTS.filter(each => !refused.has(`${name}=${each}`) || chance(15))) {
        const status = await send(`${path}?${new URLSearchParams({...query, [name]: text})}`);
        if (status === 400 && name !== 'cursor') {
          refused.add(`${name}=${text}`);
        }
      }
      await send(`${path}?${name}=1&${name}=2`);
    }
    for (const name of operation.bodyNames) {
      for (const value of some(VALUES, 14)) {
        if (file) {
          const form = multipartBody({...body, [name]: String(value)}, file);
          await send(path, form.bytes, form.headers);
        } else {
          await send(path, {...body, [name]: value});
        }
      }
    }
    for (const text of template.includes('{')
      ? [...some(TEXTS, 8).map(encode), '%zz', '%00']
      : []) {
      await send(template.replace(/\{\w+\}/g, text));
    }
    for (const raw of method === 'GET' ? [] : BODIES) {
      await send(path, Buffer.from(raw, 'latin1'), {
        'content-type': pick([
          'application/json',
          'application/json',
          'text/plain',
          'multipart/form-data',
          ';',
        ]),
      });
    }
    for (const header of ['idempotency-key', 'x-device-time', 'authorization']) {
      await send(path, body && {...body, occurredAt: bed.now()}, {
        [header]: pick(['', 'x y', 'x'.repeat(500), 'Bearer']),
      });
    }
  }
  expect(faults).toEqual([]);
  expect(calls).toBeGreaterThan(4000);
}, 300_000);

test('a 400 names its cause, and a body past the limit gets 413', async () => {
  const {requester, press} = await createPlant(bed);
  const {body} = await requester.send('POST', '/workorders', {
    assetId: press.id,
    title: 'ab',
    category: 'other',
    machineDown: 'yes',
  });
  expect(Object.keys(body.fields)).toEqual(['title', 'machineDown']);
  expect(body.message).toMatch(/^Title needs at least 3 characters\. machineDown: .*boolean/);
  expect(await requester.send('POST', '/workorders', {title: 'x'.repeat(270_000)})).toMatchObject({
    status: 413,
    body: {code: 'too_large'},
  });
});

test('past the rate limit one person gets 429, and the others go on', async () => {
  const limited = await openBed({requestsPerMinute: 20});
  const {requester, technician} = await createPlant(limited);
  const answers = await Promise.all(
    Array.from({length: 25}, () => requester.send('GET', '/assets')),
  );
  const others = await technician.send('GET', '/assets');
  await limited.close();
  const refused = answers.filter(answer => answer.status === 429);
  expect(refused).toHaveLength(6);
  expect(refused[0]).toMatchObject({
    body: {code: 'too_often'},
    headers: {'retry-after': expect.any(String)},
  });
  expect(others.status).toBe(200);
});

test('one past a limit on text, nesting or entries is refused', async () => {
  const plant = await createPlant(bed);
  const {manager, technician} = plant;
  const order = `/workorders/${(await plant.orderIn('in_progress')).id}`;
  const asset = `/assets/${plant.press.id}`;
  for (const [path, field, most] of [
    [order, 'title', 80],
    [order, 'description', 2000],
    [asset, 'name', 120],
    [asset, 'tag', 200],
  ] as const) {
    await manager.patch(path, {[field]: 'x'.repeat(most)});
    const {body} = await manager.send('PATCH', path, {[field]: 'x'.repeat(most + 1)});
    expect(Object.keys(body.fields)).toEqual([field]);
  }
  const deep = Buffer.from(`{"assigneeIds":${'['.repeat(50_000)}${']'.repeat(50_000)}}`);
  for (const body of [deep, {assigneeIds: Array(51).fill(technician.id)}]) {
    expect(
      (await manager.send('PATCH', order, body, {'content-type': 'application/json'})).status,
    ).toBe(400);
  }
  const seal = {name: 'Seal', quantity: 1};
  for (let count = 0; count < 200; count++) {
    await technician.post(`${order}/parts`, seal);
  }
  expect((await technician.send('POST', `${order}/parts`, seal)).status).toBe(422);
});
