import {DAY_MS, GUEST_LIMITS, HOUR_MS, NEW_GUESTS_AN_HOUR, readEntryLink} from '@mmt/domain';
import {describe, expect, test} from 'vitest';
import {type ApiCaller, callerOf, createPlant} from '../../../testing/harness';
import {listenLive} from '../../../testing/liveListener';
import {forgetPassingGuests} from '@/features/guests/forgetGuests';
import {forgetIdleSessions} from '@/http/sessions';
import {sharedBed} from '../support/bed';
import {smallJpeg} from '../support/pictures';

const bed = sharedBed();
const follow = (key: string) => bed.stranger.send('POST', '/auth/link', {key});
const arrive = (key: string, by = bed.stranger) =>
  by.send('POST', '/auth/guest', {key, name: 'Sample Guest'});
const report = (by: ApiCaller, assetId: string, fields = {}) =>
  by.send('POST', '/workorders', {
    assetId,
    title: 'Jammed',
    category: 'other',
    machineDown: false,
    ...fields,
  });
const times = <T>(count: number, make: () => Promise<T>) =>
  Promise.all(Array.from({length: count}, make));
const counted = (answers: {status: number}[], status: number) =>
  answers.filter(each => each.status === status).length;

describe('people without e-mail', () => {
  test('a link signs its person in once, however many devices scan it at once', async () => {
    const {manager, organization} = await createPlant(bed);
    const user = await manager.post('/users', {
      name: '<b>Sample</b> Fitter',
      role: 'technician',
      hourlyRate: 35,
    });
    expect(user).toMatchObject({
      email: null,
      name: '<b>Sample</b> Fitter',
      hourlyRate: 35,
      shared: false,
    });
    const {key, url} = await manager.post(`/users/${user.id}/signin-link`);
    expect(readEntryLink(url)).toEqual({kind: 'signIn', address: bed.url, key});
    expect(Buffer.from(key, 'base64url')).toHaveLength(16);

    const answers = await times(5, () => follow(key));
    expect(answers.map(({body}) => body.code).sort()).toEqual([
      ...Array(4).fill('link_used'),
      undefined,
    ]);
    expect(answers.find(({status}) => status === 200)?.body).toMatchObject({
      user: {id: user.id, named: true},
      organization,
    });
    const stored = await bed.engine.db.selectFrom('signInLinks').selectAll().execute();
    expect(JSON.stringify(stored)).not.toContain(key);
  });

  test('an expired, a withdrawn and a wrong link each say so, and what to do', async () => {
    const {manager} = await createPlant(bed);
    const {id} = await manager.post('/users', {name: 'Sample Operator', role: 'requester'});
    const newKey = async () => (await manager.post(`/users/${id}/signin-link`)).key;
    bed.pass(0);
    const [early, late] = [await newKey(), await newKey()];
    bed.pass(DAY_MS - 1);
    expect((await follow(early)).status).toBe(200);
    bed.pass(1);
    expect((await follow(late)).body.message).toMatch(/expired\. Ask a manager/);
    for (const wrong of ['', late.slice(1)]) {
      expect((await follow(wrong)).body.message).toMatch(/not valid\. Ask a manager/);
    }
    const lost = await newKey();
    await manager.patch(`/users/${id}`, {active: false});
    expect((await follow(lost)).body.code).toBe('deactivated');
    await manager.patch(`/users/${id}`, {active: true});
    expect((await follow(lost)).body.code).toBe('link_expired');
  });

  test('no link leads to a manager or to someone with an address', async () => {
    const plant = await createPlant(bed);
    const {manager, technician} = plant;
    const fitter = await plant.addByLink({name: 'Sample Fitter', role: 'technician'});
    const tablet = await plant.addTablet();
    const refused = [
      await manager.send('POST', `/users/${technician.id}/signin-link`),
      await manager.send('POST', '/users', {name: 'Sample', role: 'manager'}),
      await manager.send('POST', '/users', {name: 'Sample', role: 'technician', shared: true}),
      await manager.send('PATCH', `/users/${fitter.id}`, {role: 'manager', active: false}),
      await manager.send('PATCH', `/users/${tablet.id}`, {role: 'technician'}),
      await tablet.send('PATCH', '/me', {name: 'Mine now'}),
      await fitter.send('POST', '/me/leave'),
    ];
    expect(refused.map(answer => answer.status)).toEqual([409, 422, 422, 422, 422, 403, 409]);
  });
});

describe('posters', () => {
  test('a machine has none until it is made, and then keeps it', async () => {
    const {manager, press, otherPress, posterOf} = await createPlant(bed);
    expect(await manager.get(`/assets/${press.id}/report-link`)).toEqual({poster: null});
    const poster = await posterOf();
    expect(readEntryLink(poster.url)).toEqual({
      kind: 'poster',
      address: bed.url,
      assetId: press.id,
      key: poster.key,
    });
    const {items} = await manager.post('/report-links', {assetIds: [press.id, otherPress.id]});
    expect(items).toEqual([poster, await posterOf(otherPress)]);
  });

  test('a guest reports that machine, follows it live and answers "Is it fixed?"', async () => {
    const plant = await createPlant(bed);
    const guest = await plant.addGuest();
    const live = await listenLive(guest);
    const order = await plant.raise({}, guest);
    const path = `/workorders/${order.id}`;
    expect(await plant.manager.get(path)).toMatchObject({
      fromGuest: true,
      reporterName: 'Sample Guest',
    });
    expect((await report(guest, plant.otherPress.id)).status).toBe(404);
    expect((await guest.upload(order.id, {kind: 'issue'}, await smallJpeg())).status).toBe(201);
    await guest.post(`${path}/comments`, {text: 'It got worse'});
    await plant.advance(order, 'resolved');
    await live.heard('order', ({order: {status}}) => status === 'resolved');
    await guest.post(`${path}/status`, {to: 'in_progress', note: 'It still jams'});
    await plant.advance(order, 'resolved');
    await guest.post(`${path}/status`, {to: 'closed'});
    expect(await guest.all('/workorders')).toMatchObject([{status: 'closed'}]);
    expect(await plant.manager.all('/users')).toHaveLength(3);
    expect(
      (await plant.manager.send('PATCH', `/users/${guest.id}`, {role: 'technician'})).status,
    ).toBe(404);
  });

  test('a token makes the same guest, and a name does not', async () => {
    const [plant, other] = [await createPlant(bed), await createPlant(bed)];
    const guest = await plant.addGuest();
    const order = await plant.raise({}, guest);
    expect(await (await plant.addGuest()).all('/workorders')).toEqual([]);

    const {key} = await plant.posterOf(plant.otherPress);
    expect((await arrive(key, guest)).body).toMatchObject({
      token: guest.token,
      user: {id: guest.id},
      asset: {name: 'Press 4'},
    });
    expect((await report(guest, plant.otherPress.id)).status).toBe(201);
    expect(
      (await guest.send('PATCH', `/workorders/${order.id}`, {assetId: plant.otherPress.id})).status,
    ).toBe(403);
    for (const [poster, holder] of [
      [await other.posterOf(), guest],
      [{key}, plant.requester],
    ] as const) {
      const {user} = (await arrive(poster.key, holder)).body;
      expect([user.guest, user.id === holder.id]).toEqual([true, false]);
    }
  });

  test("a guest's request is found by its own poster, and another machine's opens the form", async () => {
    const plant = await createPlant(bed);
    const guest = await plant.addGuest();
    const order = await plant.raise({}, guest);
    const followsAt = async (asset: {id: string}) =>
      (await arrive((await plant.posterOf(asset)).key, guest)).body.following;
    expect([await followsAt(plant.otherPress), await followsAt(plant.press)]).toEqual([
      false,
      true,
    ]);

    const lathe = await plant.manager.post('/assets', {
      name: 'Lathe',
      tag: 'L-1',
      location: 'Hall B',
    });
    await plant.manager.patch(`/workorders/${order.id}`, {assetId: lathe.id});
    expect(await followsAt(plant.press)).toBe(true);
  });

  test('a guest who reported nothing is forgotten once their sign-in has ended', async () => {
    const plant = await createPlant(bed);
    const [passing, reporting] = [await plant.addGuest(), await plant.addGuest()];
    await plant.raise({}, reporting);
    bed.pass(29 * DAY_MS);
    const recent = await plant.addGuest();
    bed.pass(2 * DAY_MS);
    const {db} = bed.engine;
    await forgetIdleSessions(db, new Date(bed.now()));
    await forgetPassingGuests(db);

    const ids = [passing, reporting, recent, plant.technician].map(({id}) => id);
    const kept = (rows: {id: string}[]) => ids.map(id => rows.some(row => row.id === id));
    expect(kept(await db.selectFrom('users').select('id').execute())).toEqual([
      false,
      true,
      true,
      true,
    ]);
    const held = await db.selectFrom('posterGuests').select('userId as id').execute();
    expect(kept(held)).toEqual([false, true, true, false]);
  });

  test('a guest who came without a name gives it with their request', async () => {
    const {press, posterOf} = await createPlant(bed);
    const {key} = await posterOf();
    const guest = callerOf(bed, await bed.stranger.post('/auth/poster', {key}));
    expect((await report(guest, press.id)).body.fields).toHaveProperty('reporterName');
    expect((await report(guest, press.id, {reporterName: 'Sample Ana'})).body.reporterName).toBe(
      'Sample Ana',
    );
    expect((await guest.get('/me')).user).toMatchObject({name: 'Sample Ana', named: true});
  });

  test('revoking ends requests and reopens, gives the phone number, and leaves following', async () => {
    const plant = await createPlant(bed, {settings: {phone: '2200'}});
    const {manager, press} = plant;
    const {key} = await plant.posterOf();
    const guest = await plant.addGuest();
    const order = await plant.advance(await plant.raise({}, guest), 'resolved');
    const reopen = () =>
      guest.send('POST', `/workorders/${order.id}/status`, {
        to: 'in_progress',
        note: 'It still jams',
      });
    await manager.delete(`/assets/${press.id}/report-link`);
    const renewed = await plant.posterOf();
    expect(renewed.key).not.toBe(key);
    for (const answer of [await arrive(key), await report(guest, press.id), await reopen()]) {
      expect(answer).toMatchObject({
        status: 403,
        body: {code: 'poster_revoked', message: expect.stringContaining('ring 2200')},
      });
    }
    await guest.post(`/workorders/${order.id}/comments`, {text: 'Thanks'});
    await arrive(renewed.key, guest);
    expect((await reopen()).status).toBe(200);
  });

  test('the poster of an archived or deleted machine says so', async () => {
    const plant = await createPlant(bed, {settings: {phone: '2200'}});
    await plant.orderIn('cancelled');
    for (const asset of [plant.press, plant.otherPress]) {
      const {key} = await plant.posterOf(asset);
      await plant.manager.delete(`/assets/${asset.id}`);
      expect((await arrive(key)).body).toMatchObject({
        code: 'poster_archived',
        fields: {phone: '2200'},
      });
    }
  });

  test('a flood gets 429, makes one call, and stops no one else', async () => {
    const plant = await createPlant(bed);
    const {guest: each, poster: all} = GUEST_LIMITS.requests;
    const flood = async () => {
      const guest = await plant.addGuest();
      return times(each + 2, () => report(guest, plant.press.id, {machineDown: true}));
    };
    const first = await flood();
    expect([counted(first, 201), counted(first, 429)]).toEqual([each, 2]);
    expect(counted((await times(4, flood)).flat(), 201)).toBe(all - each);
    expect((await plant.manager.all('/workorders')).filter(order => order.calledAt)).toHaveLength(
      1,
    );

    const {key} = await plant.posterOf();
    expect(counted(await times(NEW_GUESTS_AN_HOUR, () => arrive(key)), 429)).toBe(5);
    expect((await plant.raise({machineDown: true})).calledAt).not.toBeNull();
    await plant.raise({assetId: plant.otherPress.id}, await plant.addGuest(plant.otherPress));
    bed.pass(HOUR_MS);
    await plant.raise({}, await plant.addGuest());
  });

  test("a guest's photos and comments are limited too", async () => {
    const plant = await createPlant(bed);
    const guest = await plant.addGuest();
    const jpeg = await smallJpeg();
    const orders = await times(6, () => plant.raise({}, guest));
    const uploads = [];
    for (const {id} of orders) {
      uploads.push(...(await times(5, () => guest.upload(id, {kind: 'issue'}, jpeg))));
    }
    expect([counted(uploads, 201), counted(uploads, 429)]).toEqual([GUEST_LIMITS.photos.guest, 5]);
    const comment = () =>
      guest.send('POST', `/workorders/${orders[0]!.id}/comments`, {text: 'Hello?'});
    expect(counted(await times(GUEST_LIMITS.changes.guest + 1, comment), 429)).toBe(1);
  });
});
