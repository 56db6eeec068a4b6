import {DAY_MS, HOUR_MS, LIVE_SIGNED_OUT, MINUTE_MS} from '@mmt/domain';
import {describe, expect, test} from 'vitest';
import {createPlant, freshEmail, signInAs} from '../../../testing/harness';
import {listenLive} from '../../../testing/liveListener';
import {sharedBed} from '../support/bed';

const bed = sharedBed();
const ask = (email: string) => bed.stranger.send('POST', '/auth/code', {email});
const verify = (email: string, code: string) =>
  bed.stranger.send('POST', '/auth/verify', {email, code});
const codeOf = async (email: string) => {
  await ask(email);
  return bed.codeFor(email);
};
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

describe('sign-in codes', () => {
  test('a code works once, however the address and the code are typed', async () => {
    const email = freshEmail();
    const code = await codeOf(` ${email.toUpperCase()} `);
    const first = await verify(email, `${code.slice(0, 3)} ${code.slice(3)}`);
    expect(first.body).toMatchObject({
      user: {email, orgId: null, named: false},
      organization: null,
    });
    expect((await verify(email, code)).status).toBe(401);
  });

  test('a code lasts 10 minutes', async () => {
    bed.pass(0);
    const [early, late] = [freshEmail(), freshEmail()];
    const codes = [await codeOf(early), await codeOf(late)];
    bed.pass(10 * MINUTE_MS - 1);
    expect((await verify(early, codes[0]!)).status).toBe(200);
    bed.pass(1);
    expect((await verify(late, codes[1]!)).body.message).toMatch(/no longer works/);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries at once the right code gets %i', async (tries, status) => {
    const email = freshEmail();
    const code = await codeOf(email);
    const wrong = await Promise.all(
      Array.from({length: tries}, () => verify(email, otherThan(code))),
    );
    expect(wrong.map(answer => answer.body.code)).toEqual(Array(tries).fill('wrong_code'));
    expect((await verify(email, code)).status).toBe(status);
  });

  test('an address gets 10 codes an hour', async () => {
    const email = freshEmail();
    const answers = await Promise.all(Array.from({length: 13}, () => ask(email)));
    expect(answers.map(answer => answer.status).sort()).toEqual([
      ...Array(10).fill(204),
      429,
      429,
      429,
    ]);
    bed.pass(HOUR_MS + 1000);
    expect((await ask(email)).status).toBe(204);
  });

  test('known and unknown addresses get the same empty answer', async () => {
    const known = await signInAs(bed, freshEmail());
    for (const answer of [await ask(known.email), await ask(freshEmail())]) {
      expect([answer.status, answer.bytes.length]).toEqual([204, 0]);
    }
  });

  test('codes and tokens are stored only as hashes', async () => {
    const person = await signInAs(bed, freshEmail());
    const code = await codeOf(person.email);
    const {db} = bed.engine;
    const rows = [
      ...(await db
        .selectFrom('signInCodes')
        .selectAll()
        .where('email', '=', person.email)
        .execute()),
      ...(await db.selectFrom('sessions').selectAll().where('userId', '=', person.id).execute()),
    ];
    expect(rows).toHaveLength(3);
    expect(rows.flatMap(Object.values)).not.toContain(code);
    expect(JSON.stringify(rows)).not.toContain(person.token);
  });
});

describe('tokens', () => {
  test('a token ends after 30 days unused, and use keeps it alive', async () => {
    const person = await signInAs(bed, freshEmail());
    for (const [days, status] of [
      [29, 200],
      [29, 200],
      [30.1, 401],
    ] as const) {
      bed.pass(days * DAY_MS);
      expect((await person.send('GET', '/me')).status).toBe(status);
    }
  });

  test('signing out revokes that token and clears the push token', async () => {
    const phone = await signInAs(bed, freshEmail());
    const desk = await signInAs(bed, phone.email);
    await phone.patch('/me', {pushToken: 'device-1'});
    const form = {'content-type': 'application/x-www-form-urlencoded'};
    expect((await phone.send('POST', '/auth/signout', undefined, form)).status).toBe(204);
    expect((await phone.send('GET', '/me')).status).toBe(401);
    expect((await desk.get('/me')).user.pushToken).toBeNull();
  });
});

describe('organizations and invites', () => {
  test('the founder becomes its manager, with the same token', async () => {
    const founder = await signInAs(bed, freshEmail());
    expect((await founder.send('GET', '/assets')).body.code).toBe('no_organization');
    expect(
      (await founder.send('POST', '/orgs', {name: 'A', currency: 'XYZ'})).body.fields,
    ).toHaveProperty('currency');
    const org = await founder.post('/orgs', {
      name: ' Plant ',
      currency: 'eur',
      timeZone: 'Europe/Berlin',
    });
    expect(org).toMatchObject({name: 'Plant', currency: 'EUR', timeZone: 'Europe/Berlin'});
    expect(await founder.get('/me')).toMatchObject({
      user: {role: 'manager', orgId: org.id},
      organization: org,
    });
    expect((await founder.send('POST', '/orgs', {name: 'B', currency: 'EUR'})).status).toBe(409);
  });

  test('a single invite is accepted on verify, with its latest role and rate', async () => {
    const {manager, organization} = await createPlant(bed);
    const email = freshEmail();
    await manager.post('/invites', {email, role: 'requester'});
    await manager.post('/invites', {
      email: email.toUpperCase(),
      role: 'technician',
      hourlyRate: 41.1234,
    });
    expect(await manager.all('/invites')).toHaveLength(1);
    const {body} = await verify(email, await codeOf(email));
    expect(body).toMatchObject({user: {role: 'technician', hourlyRate: 41.1234}, organization});
    expect(await manager.all('/invites')).toEqual([]);
    expect((await manager.send('POST', '/invites', {email, role: 'manager'})).status).toBe(409);
  });

  test('with several invites the person chooses, and signing in never moves a member', async () => {
    const [a, b] = [await createPlant(bed), await createPlant(bed)];
    const email = freshEmail();
    await a.manager.post('/invites', {email, role: 'requester'});
    const second = await b.manager.post('/invites', {email, role: 'technician'});
    const person = await signInAs(bed, email);
    expect((await person.get('/me')).invites).toHaveLength(2);
    expect((await person.post(`/invites/${second.id}/accept`)).organization).toEqual(
      b.organization,
    );
    expect((await (await signInAs(bed, email)).get('/me')).organization).toEqual(b.organization);
  });

  test('a withdrawn invite does nothing', async () => {
    const {manager} = await createPlant(bed);
    const invite = await manager.post('/invites', {email: freshEmail(), role: 'manager'});
    await manager.delete(`/invites/${invite.id}`);
    expect((await (await signInAs(bed, invite.email)).get('/me')).organization).toBeNull();
  });

  test('someone with no history can leave, unless that strands the others', async () => {
    const plant = await createPlant(bed);
    const newcomer = await plant.addPerson('technician');
    expect((await plant.manager.send('POST', '/me/leave')).body.message).toMatch(/last manager/);
    await plant.orderIn('assigned');
    for (const involved of [plant.requester, plant.technician]) {
      expect((await involved.send('POST', '/me/leave')).status).toBe(409);
    }
    expect(await newcomer.post('/me/leave')).toMatchObject({user: {orgId: null, hourlyRate: 0}});
    expect(await plant.manager.all('/users')).toHaveLength(3);
  });

  test('an organization made by mistake goes with its only member', async () => {
    const founder = await signInAs(bed, freshEmail());
    await founder.post('/orgs', {name: 'Mistake', currency: 'EUR'});
    const asset = await founder.post('/assets', {name: 'Saw', tag: 'S1', location: ''});
    await founder.post('/plans', {
      assetId: asset.id,
      title: 'Oil it',
      checklist: [],
      priority: 'low',
      intervalHours: 5,
      nextDueHours: 5,
    });
    const invite = await founder.post('/invites', {email: freshEmail(), role: 'requester'});
    await founder.post('/me/leave');
    expect((await (await signInAs(bed, invite.email)).get('/me')).organization).toBeNull();
    await founder.post('/orgs', {name: 'Right one', currency: 'USD'});
    expect(await founder.all('/assets')).toEqual([]);
  });
});

describe('managing people', () => {
  test('deactivating ends access at once, keeps the name and flags the work', async () => {
    const plant = await createPlant(bed);
    const {manager, technician, requester} = plant;
    const order = await plant.orderIn('in_progress');
    await manager.patch(`/users/${technician.id}`, {active: false});
    expect(await technician.send('GET', '/me')).toMatchObject({
      status: 403,
      body: {code: 'deactivated'},
    });
    expect((await verify(technician.email, await codeOf(technician.email))).status).toBe(403);
    expect(await requester.all('/users')).toContainEqual({
      id: technician.id,
      name: technician.name,
    });
    expect(await manager.get('/overview')).toMatchObject({stranded: 1, load: {[technician.id]: 1}});
    expect(await manager.all('/workorders?stranded=true')).toMatchObject([{id: order.id}]);
    await manager.patch(`/users/${technician.id}`, {active: true});
    expect((await technician.send('GET', '/me')).status).toBe(401);
    expect((await signInAs(bed, technician.email)).id).toBe(technician.id);
  });

  test('a manager signs someone out everywhere, open sockets included', async () => {
    const {manager, technician} = await createPlant(bed);
    const live = await listenLive(await signInAs(bed, technician.email));
    await manager.post(`/users/${technician.id}/signout`);
    expect(await live.closed).toBe(LIVE_SIGNED_OUT);
    expect((await technician.send('GET', '/me')).status).toBe(401);
    await (await signInAs(bed, technician.email)).get('/assets');
  });

  test('a change of role applies at once', async () => {
    const plant = await createPlant(bed);
    const order = await plant.orderIn('assigned');
    await plant.manager.patch(`/users/${plant.technician.id}`, {role: 'requester'});
    expect((await plant.technician.send('GET', `/workorders/${order.id}`)).status).toBe(404);
    expect(await plant.technician.all('/workorders')).toEqual([]);
  });

  test('one active manager always remains, even when two demote each other at once', async () => {
    const plant = await createPlant(bed);
    const first = plant.manager;
    for (const change of [{active: false}, {role: 'technician'}]) {
      expect((await first.send('PATCH', `/users/${first.id}`, change)).status).toBe(409);
    }
    const second = await plant.addPerson('manager');
    const answers = await Promise.all([
      first.send('PATCH', `/users/${second.id}`, {role: 'requester'}),
      second.send('PATCH', `/users/${first.id}`, {role: 'requester'}),
    ]);
    expect(answers.map(answer => answer.status).sort()).toEqual([200, 403]);
  });

  test('nobody raises their own role or rate', async () => {
    const {technician} = await createPlant(bed);
    const {user} = await technician.patch('/me', {role: 'manager', hourlyRate: 99});
    expect(user).toMatchObject({role: 'technician', hourlyRate: 40});
  });
});
