import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import {expect, test} from 'vitest';
import {sideWorker} from '@/sideWorker';

const DOUBLER = `
  const {parentPort} = require('node:worker_threads');
  parentPort.on('message', ({value}) => {
    if (value === 'crash') process.exit(9);
    parentPort.postMessage(value * 2);
  });`;

test('a worker that dies fails only its own job, and an idle one ends until it is needed', async () => {
  const threads: Worker[] = [];
  const worker = sideWorker<{value: unknown}, number>(() => {
    const thread = new Worker(DOUBLER, {eval: true});
    threads.push(thread);
    return {events: thread, send: job => thread.postMessage(job), end: () => thread.terminate()};
  }, 20);
  const results = [1, 'crash', 3].map(value => worker.run({value}).catch(error => error.message));
  expect(await Promise.all(results)).toEqual([2, 'A worker ended with code 9.', 6]);
  await once(threads[1]!, 'exit');
  expect(await worker.run({value: 4})).toBe(8);
  expect(threads).toHaveLength(3);
  await worker.close();
});
