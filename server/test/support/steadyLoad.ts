import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Order} from '@mmt/domain';
import {expect, onTestFinished} from 'vitest';
import {type Answer, type ApiCaller, eventually, type TestPlant} from '../../../testing/harness';
import {colourAt, smallJpeg} from './pictures';

const COLOURS = {r: 'red', g: 'lime', b: 'blue'};
const STEPS = ['raise', 'photo', 'assign', 'start', 'log'] as const;

/** One order's way through the steps. No write carries an id, so only its key can stop a double. */
export interface Job {
  title: string;
  colour: keyof typeof COLOURS;
  acknowledged: number;
}

/** Clients that work as the app's queue does: each write is sent with one key until it is answered. */
export function steadyLoad({manager, technician, requester, press}: TestPlant, clients = 6) {
  const jobs: Job[] = [];
  const setbacks: (Answer | 'no answer')[] = [];
  let writes = 0;
  let ending = false;
  let abandoned = false;
  onTestFinished(() => void (abandoned = true));

  async function deliver(job: Job, send: (key: Record<string, string>) => Promise<Answer>) {
    const key = {'idempotency-key': randomUUID()};
    for (; !abandoned; await sleep(50)) {
      const answer = await send(key).catch(() => 'no answer' as const);
      if (answer !== 'no answer' && answer.status < 500) {
        expect(answer.status, String(answer.bytes)).toBeLessThan(300);
        job.acknowledged += 1;
        writes += 1;
        return answer.body;
      }
      setbacks.push(answer);
    }
    throw new Error(`The server never took a write of ${job.title}.`);
  }

  async function client() {
    while (!ending) {
      const colour = (['r', 'g', 'b'] as const)[jobs.length % 3]!;
      const job = {title: `Job ${jobs.length}`, colour, acknowledged: 0};
      jobs.push(job);
      const post = (by: ApiCaller, path: string, body: object) =>
        deliver(job, key => by.send('POST', path, body, key));
      const request = {assetId: press.id, title: job.title, category: 'other', machineDown: true};
      const {id} = await post(requester, '/workorders', request);
      const photo = await smallJpeg(COLOURS[colour]);
      await deliver(job, key => requester.upload(id, {kind: 'issue'}, photo, key));
      const path = `/workorders/${id}`;
      await post(manager, `${path}/status`, {to: 'assigned', assigneeIds: [technician.id]});
      await post(technician, `${path}/status`, {to: 'in_progress'});
      await post(technician, `${path}/logs`, {minutes: 90});
    }
  }

  const running = Promise.all(Array.from({length: clients}, client));
  return {
    setbacks,
    /** What has been acknowledged up to now. */
    jobs: () => structuredClone(jobs),
    /** Waits until so many more writes have gone through. */
    async progress(count: number) {
      const goal = writes + count;
      await Promise.race([running, eventually('writes to go through', () => writes >= goal)]);
    },
    /** Lets each client finish its order. */
    async end() {
      ending = true;
      await running;
    },
  };
}

/** Every acknowledged write is there, none is there twice, and each order is whole. */
export async function expectNothingLost(manager: ApiCaller, jobs: Job[]) {
  const orders = await manager.all<Order>('/workorders?full=true&sort=oldest&limit=200');
  expect(orders.map(order => order.number)).toEqual(orders.map((_order, index) => index + 1));
  expect(new Set(orders.map(order => order.title)).size).toBe(orders.length);
  const {byStatus} = await manager.get('/overview');
  expect(byStatus.open + byStatus.assigned + byStatus.in_progress).toBe(orders.length);
  expect(await manager.all('/workorders?q=job&limit=200')).toHaveLength(orders.length);

  for (const {title, colour, acknowledged} of jobs.filter(job => job.acknowledged > 0)) {
    const order = orders.find(each => each.title === title);
    expect(order, title).toBeDefined();
    const {id, version, events, attachments, logs, totals} = order!;
    const done = STEPS.slice(0, version);
    expect(version).toBeGreaterThanOrEqual(acknowledged);
    expect(version).toBeLessThanOrEqual(STEPS.length);
    expect([events.length, attachments.length, logs.length, totals.total]).toEqual([
      1 + Number(done.includes('assign')) + Number(done.includes('start')),
      Number(done.includes('photo')),
      Number(done.includes('log')),
      done.includes('log') ? 60 : 0,
    ]);
    for (const size of attachments[0] ? ['full', 'thumb'] : []) {
      const path = `/workorders/${id}/attachments/${attachments[0]!.id}?size=${size}`;
      expect(await colourAt((await manager.send('GET', path)).bytes)).toBe(colour);
    }
  }
}
