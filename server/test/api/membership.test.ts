import {DAY_MS, DEFAULT_SETTINGS, INVITE_LIMITS} from '@mmt/domain';
import {describe, expect, onTestFinished, test} from 'vitest';
import {createPlant, eventually, freshEmail, signInAs} from '../../../testing/harness';
import {listenLive} from '../../../testing/liveListener';
import {openBed, sharedBed} from '../support/bed';

const bed = sharedBed();

describe("a plant's settings", () => {
  test('a patch changes only what it names, and bad values are refused by field', async () => {
    const {manager, requester, organization, configure} = await createPlant(bed);
    expect((await requester.get('/me')).organization).toMatchObject(DEFAULT_SETTINGS);
    await Promise.all([configure({phone: ' +49 30 123 '}), configure({remindAfterMinutes: 0})]);
    await configure({name: 'Renamed', timeZone: 'Asia/Tokyo'});
    expect((await requester.get('/me')).organization).toMatchObject({
      name: 'Renamed',
      timeZone: 'Asia/Tokyo',
      phone: '+49 30 123',
      remindAfterMinutes: 0,
      requireScan: false,
    });
    expect((await configure({phone: null})).phone).toBeNull();
    const bad = {
      name: ' ',
      timeZone: 'Mars/Base',
      remindAfterMinutes: 241,
      phone: '1\n2',
      requireScan: 'yes',
    };
    const {body} = await manager.send('PATCH', `/orgs/${organization.id}`, bad);
    expect(Object.keys(body.fields)).toEqual(Object.keys(bad));
  });

  test('an open socket follows them at once', async () => {
    const plant = await createPlant(bed, {settings: {requestersSeeCosts: true}});
    const {id} = await plant.orderIn('in_progress');
    const live = await listenLive(plant.requester);
    await plant.configure({requestersSeeCosts: false});
    await plant.technician.post(`/workorders/${id}/logs`, {minutes: 30});
    await live.heard('stale', ({topic}) => topic === 'profile');
    const {order} = await live.heard('order', heard => heard.order.logs.length > 0);
    expect(order.totals).toMatchObject({minutes: 30, total: null});
  });
});

describe('moving to another plant', () => {
  test('a founder by mistake, with an order there, is shown the invite and moves', async () => {
    const real = await createPlant(bed);
    const worker = await signInAs(bed, freshEmail(), 'Sample Worker');
    const otherDevice = await signInAs(bed, worker.email);
    await worker.post('/orgs', {name: 'Mistake', currency: 'EUR'});
    const saw = await worker.post('/assets', {name: 'Saw', tag: 'S1'});
    await real.raise({assetId: saw.id}, worker);
    const {key} = await worker.post(`/assets/${saw.id}/report-link`);
    const friend = await worker.post('/invites', {email: freshEmail(), role: 'requester'});
    const live = await listenLive(worker);

    const {id} = await real.manager.post('/invites', {
      email: worker.email,
      role: 'technician',
      hourlyRate: 30,
    });
    await live.heard('stale', ({topic}) => topic === 'profile');
    expect((await worker.get('/me')).invites).toEqual([
      {id, orgName: 'Sample Plant', role: 'technician'},
    ]);
    expect(await worker.post(`/invites/${id}/accept`)).toMatchObject({
      user: {name: 'Sample Worker', email: worker.email, role: 'technician', hourlyRate: 30},
      organization: real.organization,
      invites: [],
    });
    expect(await worker.all('/workorders')).toEqual([]);
    expect(await worker.all('/assets')).toHaveLength(2);
    expect((await otherDevice.send('GET', '/me')).status).toBe(401);
    expect((await (await signInAs(bed, friend.email)).get('/me')).organization).toBeNull();
    expect((await bed.stranger.send('POST', '/auth/poster', {key})).status).toBe(403);
  });

  test('the old plant keeps their name and a manager, and what they answered calls again', async () => {
    const [old, next] = [await createPlant(bed), await createPlant(bed)];
    const order = await old.orderIn('in_progress', {machineDown: true});
    const move = async (person: typeof old.manager) => {
      const {id} = await next.manager.post('/invites', {email: person.email, role: 'requester'});
      return person.send('POST', `/invites/${id}/accept`);
    };
    expect((await move(old.manager)).body.message).toMatch(/last manager/);
    expect((await move(old.technician)).body.user.hourlyRate).toBeNull();
    expect(await old.manager.all('/users')).toContainEqual(
      expect.objectContaining({
        id: old.technician.id,
        name: old.technician.name,
        active: false,
        email: null,
      }),
    );
    expect((await old.manager.get(`/workorders/${order.id}`)).calledAt).not.toBeNull();
    expect((await old.technician.send('GET', `/workorders/${order.id}`)).status).toBe(404);
  });

  test('someone deactivated gets as far as the invite, only while there is one', async () => {
    const [old, next] = [await createPlant(bed), await createPlant(bed)];
    const {email, id: userId} = old.requester;
    await old.raise();
    await old.manager.patch(`/users/${userId}`, {active: false});
    const invite = () => next.manager.post('/invites', {email, role: 'requester'});
    const first = await invite();
    const person = await signInAs(bed, email);
    expect(await person.get('/me')).toMatchObject({organization: null, invites: [{id: first.id}]});
    expect((await person.send('GET', '/workorders')).status).toBe(403);
    expect((await person.send('PATCH', '/me', {name: 'Someone else'})).status).toBe(403);
    expect((await old.requester.send('GET', '/me')).body.code).toBe('deactivated');
    await next.manager.delete(`/invites/${first.id}`);
    expect((await person.send('GET', '/me')).body.code).toBe('deactivated');
    await expect(signInAs(bed, email)).rejects.toThrow('403');

    const {organization, user} = await person.post(`/invites/${(await invite()).id}/accept`);
    expect([organization, user.active]).toEqual([next.organization, true]);
    expect((await old.requester.send('GET', '/me')).status).toBe(401);
  });

  test('a member can decline', async () => {
    const [own, other] = [await createPlant(bed), await createPlant(bed)];
    const {id} = await other.manager.post('/invites', {
      email: own.requester.email,
      role: 'manager',
    });
    expect(await own.requester.post(`/invites/${id}/decline`)).toMatchObject({
      organization: own.organization,
      invites: [],
    });
    expect(await other.manager.all('/invites')).toEqual([]);
  });
});

describe('invites', () => {
  test('an address gets five a day, whoever sends or withdraws them', async () => {
    const [one, two] = [await createPlant(bed), await createPlant(bed)];
    const terms = {email: freshEmail(), role: 'requester', name: 'Sample Invitee'};
    const answers = await Promise.all(
      Array.from({length: 30}, () => one.manager.send('POST', '/invites', terms)),
    );
    const sent = answers.filter(answer => answer.status !== 429);
    expect(sent).toHaveLength(INVITE_LIMITS.address);
    await one.manager.delete(`/invites/${sent[0]!.body.id}`);
    for (const {manager} of [one, two]) {
      expect((await manager.send('POST', '/invites', terms)).status).toBe(429);
    }
    bed.pass(DAY_MS);
    await two.manager.post('/invites', terms);
    expect((await signInAs(bed, terms.email)).name).toBe('Sample Invitee');
  });

  test('an organization has a daily cap', async () => {
    const {manager, organization} = await createPlant(bed);
    await bed.engine.db
      .updateTable('quotas')
      .set({used: INVITE_LIMITS.organization - 1})
      .where('orgId', '=', organization.id)
      .where('key', '=', 'invites')
      .execute();
    const invite = () => manager.send('POST', '/invites', {email: freshEmail(), role: 'requester'});
    expect((await invite()).status).toBe(201);
    expect((await invite()).body.message).toMatch(/5,000 invites a day/);
  });

  test('the manager is told of a mail that has not left, or was refused', async () => {
    const codes = new Map<string, string>();
    const mailer = {
      sendCode: async (to: string, code: string) => void codes.set(to, code),
      sendInvite: () => Promise.reject(new Error('550 No such user')),
    };
    const mailing = await openBed({mailer, channels: ['mail']});
    onTestFinished(mailing.close);
    const manager = await signInAs({...mailing, codeFor: async to => codes.get(to)!}, freshEmail());
    await manager.post('/orgs', {name: 'Sample Plant', currency: 'EUR'});
    const invite = () => manager.post('/invites', {email: freshEmail(), role: 'requester'});
    expect((await invite()).mail).toBe('waiting');
    const refused = invite();
    await eventually('the second invite', async () => (await manager.all('/invites')).length === 2);
    await mailing.sendOutbox();
    await refused;
    expect(await manager.all('/invites')).toMatchObject([{mail: 'failed'}, {mail: 'failed'}]);
  });
});

test('a closed server takes one organization, and mails no stranger after it', async () => {
  const closed = await openBed({newOrganizations: 'closed'});
  onTestFinished(closed.close);
  const early = await signInAs(closed, freshEmail());
  const plant = await createPlant(closed);
  expect((await early.send('POST', '/orgs', {name: 'Sample Plant', currency: 'EUR'})).status).toBe(
    403,
  );

  const email = freshEmail();
  const asked = await closed.stranger.send('POST', '/auth/code', {email});
  expect([asked.status, await closed.codeFor(email)]).toEqual([204, '']);
  await plant.manager.post('/invites', {email, role: 'requester'});
  expect((await (await signInAs(closed, email)).get('/me')).organization).toEqual(
    plant.organization,
  );
});
