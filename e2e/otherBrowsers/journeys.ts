import type {Order} from '@mmt/domain';
import {describe, expect} from 'vitest';
import type {TestPerson, TestPlant} from '../../testing/harness';
import {launchFirefox} from './firefox';
import {testIn} from './fixtures';
import type {Phone} from './Phone';
import {labelPhoto, uprightPhoto} from './photos';
import {launchWebKit} from './webkit';

async function onlyOrder({manager}: TestPlant): Promise<Order> {
  const orders = await manager.all('/workorders');
  expect(orders).toHaveLength(1);
  return manager.get(`/workorders/${orders[0].id}`);
}

async function expectUprightPhoto(plant: TestPlant): Promise<void> {
  await expect
    .poll(async () =>
      (await onlyOrder(plant)).attachments.map(({width, height}) => width! / height!),
    )
    .toEqual([3 / 4]);
}

describe.each([
  ['WebKitGTK', launchWebKit],
  ['Firefox ESR', launchFirefox],
])('%s', (browser, launch) => {
  const test = testIn(browser, launch);

  test('three people take a request from raised to closed, and its requester follows it live', async ({
    server,
    plant,
    visit,
    save,
  }) => {
    const signIn = async ({email}: TestPerson): Promise<Phone> => {
      const phone = await visit(server.url);
      await phone.type('E-mail', email);
      await phone.press('Send code');
      await phone.type('Sign-in code', await server.codeFor(email));
      return phone;
    };
    const [requester, manager, technician] = await Promise.all([
      signIn(plant.requester),
      signIn(plant.manager),
      signIn(plant.technician),
    ]);
    const {name} = plant.technician;

    await requester.press('New request');
    await requester.press(/^Machine:/);
    await requester.press(/^Press 3/);
    await requester.type('Title', 'Oil leak at the ram');
    await requester.chooseFile('Gallery', save('leak.jpg', await uprightPhoto()));
    await requester.seesPicture('Photo 1');
    await requester.press('Submit request');
    await requester.sees('Sent. No one has seen it yet', 'receipt');
    await expectUprightPhoto(plant);

    await manager.pressPart('order-card');
    await manager.seesPicture('View photo 1');
    await requester.sees('Seen by Sample Manager', 'receipt');
    await manager.press('Assign');
    await manager.press(new RegExp(name));
    await manager.press('Assign');

    await technician.pressPart('order-card');
    await technician.press('On my way');
    await requester.sees(`${name} is on the way`, 'receipt');
    await technician.press('Start');
    await technician.press('Scan the tag');
    const showLabel = async ({tag}: {tag: string}): Promise<void> =>
      technician.chooseFile('Use a photo of the label', save(`${tag}.jpg`, await labelPhoto(tag)));
    await showLabel(plant.otherPress);
    await technician.sees('That tag is on Press 4');
    await showLabel(plant.press);
    await requester.sees(`${name} is at the machine`, 'receipt');

    await technician.press('Log time');
    await technician.type('Minutes', '90');
    await technician.press('Save time');
    await technician.press('Add part');
    await technician.type('Part', 'Rod seal');
    await technician.type('Quantity', '2');
    await technician.type('Unit cost', '12.50');
    await technician.press('Save part');
    await technician.press('Resolve');
    await technician.type('Resolution note', 'Replaced the rod seal.');
    await technician.press('Resolve');

    await requester.sees('Replaced the rod seal.');
    await requester.press('Yes, close');
    await requester.press('Close order');
    await manager.sees('Closed', 'order-heading');
    await manager.driver.reload();
    await manager.sees('€85.00', 'total-Total');
    expect(await onlyOrder(plant)).toMatchObject({
      title: 'Oil leak at the ram',
      status: 'closed',
      assetVerifiedMethod: 'scanned',
    });
  });

  test('a guest reports from a poster with a photo, finds it again and follows it to its end', async ({
    plant,
    visit,
    save,
  }) => {
    const poster = await plant.posterOf();
    const guest = await visit(poster.url);
    await guest.sees('Press 3');
    await guest.type('Title', 'Guard is loose');
    await guest.type('Your name', 'Sample Guest');
    await guest.chooseFile('Gallery', save('guard.jpg', await uprightPhoto()));
    await guest.seesPicture('Photo 1');
    await guest.press('Submit request');
    await guest.sees('Sent. No one has seen it yet', 'receipt');
    await expectUprightPhoto(plant);
    const order = await onlyOrder(plant);
    expect(order).toMatchObject({title: 'Guard is loose', fromGuest: true});

    await guest.driver.reload();
    await guest.sees('Guard is loose', 'order-heading');
    await guest.seesPicture('View photo 1');

    await guest.driver.open(poster.url);
    await guest.pressPart('order-card');
    await guest.sees('Guard is loose', 'order-heading');
    await plant.advance(order, 'resolved');
    await guest.sees('Resolved: is it fixed?');
    await guest.press('Yes, close');
    await guest.press('Close order');
    await expect.poll(() => onlyOrder(plant)).toMatchObject({status: 'closed'});
  });
});
