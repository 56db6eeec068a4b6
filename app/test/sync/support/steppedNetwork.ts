import {once} from 'node:events';
import {setImmediate} from 'node:timers/promises';
import axios from 'axios';
import {vi} from 'vitest';
import WebSocket from 'ws';

/**
 * Makes a run of several devices against the real server repeatable. Their timers are on a fake clock,
 * and their calls and live messages take turns, each to its end, in the order in which they were made.
 */
export function steppedNetwork(serverUrl: string) {
  const [overHttp, usualAdapter] = [axios.getAdapter('http'), axios.defaults.adapter];
  const turns: (() => Promise<unknown>)[] = [];
  const listening = new Set<() => Promise<void>>();
  vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval']});
  let rolls = 0;
  const jitter = vi.spyOn(Math, 'random').mockImplementation(() => (++rolls * Math.SQRT2) % 1);

  const network = {
    /** Sees each call as its turn comes, and makes it by calling `send`. */
    around: (_call, send) => send(),

    openSocket() {
      const heard: string[] = [];
      let real: WebSocket;
      async function exchange(message: object | string, last: string) {
        real.send(typeof message === 'string' ? message : JSON.stringify(message));
        while (!heard.some(text => JSON.parse(text).type === last)) {
          await once(real, 'message');
        }
        heard.splice(0).forEach(data => socket.onmessage?.({data}));
      }
      const hearAll = () => exchange({ping: 0}, 'pong');
      const socket = {
        send: (text: string) =>
          turns.push(() => exchange(text, text.includes('token') ? 'status' : 'pong')),
        close: () =>
          turns.push(async () => {
            listening.delete(hearAll);
            real.terminate();
          }),
      };
      turns.push(async () => {
        real = new WebSocket(`${serverUrl.replace('http', 'ws')}/live`);
        real.on('message', data => heard.push(String(data)));
        real.once('message', () => listening.add(hearAll));
        await once(real, 'open');
        socket.onopen?.();
      });
      return socket;
    },

    /** Moves the clock on, and then lets at most so many turns be taken. */
    async pass(ms: number, most = Infinity) {
      await vi.advanceTimersByTimeAsync(ms);
      for (let taken = 0; taken < most && turns.length > 0; taken++) {
        await turns.shift()();
        await setImmediate();
      }
    },

    close() {
      axios.defaults.adapter = usualAdapter;
      jitter.mockRestore();
      vi.useRealTimers();
    },
  };

  axios.defaults.adapter = call =>
    new Promise((resolve, reject) => {
      turns.push(async () => {
        await network.around(call, () => overHttp(call)).then(resolve, reject);
        if (call.method !== 'get') {
          listening.forEach(hearAll => turns.push(async () => listening.has(hearAll) && hearAll()));
        }
      });
    });
  return network;
}
