import {createHmac} from 'node:crypto';
import {DAY_MS, MINUTE_MS} from '@mmt/domain';
import {afterEach, beforeEach, describe, expect, test} from 'vitest';
import {webhookPoster} from '@/features/outbox/webhook';
import {smtpMailer} from '@/mail';
import {createPlant, type TestPlant} from '../../../testing/harness';
import {TestMailServer} from '../../../testing/mailServer';
import {TestWebhookReceiver} from '../../../testing/webhookReceiver';
import {type Bed, openBed} from '../support/bed';

let bed: Bed;
let plant: TestPlant;
afterEach(() => bed.close());

async function sendAfter(ms: number): Promise<void> {
  bed.pass(ms);
  await bed.sendOutbox();
}

describe('mail', () => {
  let mail: TestMailServer;
  beforeEach(async () => {
    mail = await new TestMailServer().start();
    const mailer = smtpMailer(mail.env.SMTP_URL, mail.env.MAIL_FROM);
    bed = await openBed({mailer, channels: ['mail']});
    plant = await createPlant({url: bed.url, codeFor: mail.codeFor});
    await sendAfter(0);
    return () => mail.stop();
  });
  const subjects = (person = plant.manager) => mail.to(person).map(({subject}) => subject);

  test('says what, which machine and where, keeps what was typed as text, and links to the order', async () => {
    const {manager, requester, press} = plant;
    await manager.send('GET', '/me', undefined, {host: 'plant.example:8080'});
    await manager.get('/me');
    await requester.send('GET', '/me', undefined, {host: 'other.example'});
    await manager.patch(`/assets/${press.id}`, {name: 'Füller <b>3</b>'});
    const {id} = await plant.raise({
      machineDown: true,
      title: 'Burning\r\nBcc: x@example.com',
      description: 'Smoke\n.\n<a href="x">here</a>',
    });
    await sendAfter(0);
    const [sent, ...others] = mail.to(manager);
    expect(others).toEqual([]);
    expect(sent).toMatchObject({
      rcpt: [manager.email],
      html: false,
      subject: 'Machine down - Füller <b>3</b> (P3-001), Hall A - Burning Bcc: x@example.com',
    });
    expect(sent?.headers.has('bcc')).toBe(false);
    expect(sent?.text).toContain('> Smoke\n> .\n> <a href="x">here</a>');
    expect(sent?.text).toContain(`\nhttp://plant.example:8080/app/orders/${id}\n`);
  });

  test('a power cut that stops 40 machines makes two mails, and a call waits behind no lesser news', async () => {
    await plant.advance(await plant.raise({}, plant.manager), 'resolved');
    await sendAfter(0);
    const ids: string[] = [];
    while (ids.length < 40) {
      ids.push((await plant.raise({machineDown: true})).id);
      await sendAfter(1000);
    }
    expect(subjects()).toEqual([
      expect.stringMatching(/^Resolved/),
      expect.stringMatching(/^Machine down/),
    ]);
    await sendAfter(20_000);
    expect(subjects()).toHaveLength(2);
    await sendAfter(1000);
    expect(subjects()[2]).toBe('Machine down - Press 3 (P3-001), Hall A - Oil leak (and 38 more)');
    const links = mail.to(plant.manager)[2]?.text?.match(/(?<=orders\/)\S+/g);
    expect(links).toEqual(ids.slice(1));
  });

  test('follows its own switches, and reaches no one without an address', async () => {
    const {manager, technician, requester} = plant;
    await technician.patch('/me', {mutedNotices: ['comment'], mailedNotices: ['comment']});
    const order = await plant.orderIn('in_progress');
    await requester.post(`/workorders/${order.id}/comments`, {text: 'Any news?'});
    await technician.post(`/workorders/${order.id}/parts`, {
      name: 'Seal',
      quantity: 1,
      unitCost: 77.77,
    });
    await plant.advance(order, 'resolved');
    await plant.advance(await plant.raise({}, await plant.addTablet()), 'cancelled');
    await plant.advance(await plant.raise({}, await plant.addGuest()), 'cancelled');
    expect((await manager.get('/channels')).mail.waiting).toBe(2);
    await sendAfter(0);
    expect(subjects(technician)).toEqual([expect.stringMatching(/^New comment/)]);
    expect(await technician.all('/notifications')).toMatchObject([{kind: 'assigned'}]);
    expect(subjects(requester)).toEqual([expect.stringMatching(/^Resolved: is it fixed\?/)]);
    expect(mail.to(requester)[0]?.text).not.toMatch(/77\.77|97\.77|20\.00|EUR|€/);
  });

  test('is tried again under the same id, and a manager reads why it failed', async () => {
    const status = async () => (await plant.manager.get('/channels')).mail;
    mail.mode = 'swallow';
    await plant.raise({machineDown: true});
    await sendAfter(0);
    expect(await status()).toMatchObject({
      failing: true,
      waiting: 1,
      failure: expect.stringContaining('Try again'),
    });
    mail.mode = 'accept';
    await sendAfter(DAY_MS - MINUTE_MS);
    const [first, second] = mail.to(plant.manager);
    expect(second?.messageId).toBe(first?.messageId);
    expect(await status()).toMatchObject({failing: false, waiting: 0, sentAt: bed.now()});

    mail.mode = 'refuse';
    await plant.raise({machineDown: true});
    await sendAfter(MINUTE_MS);
    await sendAfter(DAY_MS);
    expect(await status()).toMatchObject({failing: true, waiting: 0});
    expect(await plant.manager.send('POST', '/channels/mail/test')).toMatchObject({
      status: 503,
      body: {message: expect.stringContaining('Mailbox busy')},
    });
    mail.mode = 'accept';
    await plant.manager.post('/channels/mail/test');
    expect(subjects().at(-1)).toBe('A test from Machine Maintenance');
    expect(await status()).toMatchObject({failing: false});
  });

  test('what waited is not sent to someone who has lost the order, nor a reminder once answered', async () => {
    const relief = await plant.addPerson('technician');
    const {id} = await plant.orderIn('assigned', {machineDown: true});
    bed.pass(10 * MINUTE_MS);
    await bed.sendReminders();
    await plant.manager.patch(`/workorders/${id}`, {assigneeIds: [relief.id]});
    await relief.post(`/workorders/${id}/answer`);
    await sendAfter(0);
    expect(subjects(plant.technician)).toEqual([]);
    expect(subjects()).toEqual(['Machine down - Press 3 (P3-001), Hall A - Oil leak']);
    expect(mail.to(plant.manager)[0]?.text).toContain(`${relief.name} has answered it.`);
  });
});

describe('the webhook', () => {
  let pager: TestWebhookReceiver;
  beforeEach(async () => {
    pager = await new TestWebhookReceiver().start();
    const postWebhook = webhookPoster(pager.env.WEBHOOK_URL, pager.env.WEBHOOK_SECRET);
    bed = await openBed({postWebhook, channels: ['webhook'], publicUrl: 'https://plant.example'});
    plant = await createPlant(bed);
    return () => pager.stop();
  });

  test('gets each notification, signed, with its organization, recipient and push token', async () => {
    await plant.manager.patch('/me', {pushToken: 'pager-7'});
    const order = await plant.raise({title: '"Öl" <b>leak</b>'});
    await sendAfter(0);
    const [notification] = await plant.manager.all('/notifications');
    const {headers, body} = pager.to(plant.manager)[0]!;
    expect(JSON.parse(body)).toMatchObject({
      type: 'notification',
      data: {
        organization: {id: plant.organization.id, name: 'Sample Plant'},
        recipient: {id: plant.manager.id, pushToken: 'pager-7'},
        notification: {...notification, orderTitle: order.title},
        url: `https://plant.example/app/orders/${order.id}`,
      },
    });
    const signed = `${notification.id}.${headers['webhook-timestamp']}.${body}`;
    expect(headers).toMatchObject({
      'webhook-id': notification.id,
      'webhook-signature': `v1,${createHmac('sha256', pager.key).update(signed).digest('base64')}`,
    });
  });

  test('an event that it refuses holds up no other, and comes again under its id', async () => {
    pager.answer = body => (body.includes('Refused') ? 500 : 204);
    await plant.raise({title: 'Refused'});
    await plant.raise({title: 'Taken'});
    await sendAfter(0);
    await sendAfter(2000);
    expect(pager.to(plant.manager).map(({body}) => body)).toEqual([
      expect.stringContaining('Taken'),
    ]);
    expect((await plant.manager.get('/channels')).webhook.failure).toBe(
      'The webhook answered 500.',
    );
    pager.answer = () => 204;
    await sendAfter(2000);
    expect(pager.to(plant.manager)[1]?.headers['webhook-id']).toBe(
      pager.received[0]?.headers['webhook-id'],
    );
  });
});
