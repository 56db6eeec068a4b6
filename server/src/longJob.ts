import {setTimeout} from 'node:timers/promises';
import {giveHeapRoom} from './smallHeap';

/** In a small heap, a job of this length would spend up to half of its time collecting garbage. */
const LONG_MS = 1000;

/**
 * `giveWay` lets other calls in between the steps of a job. The embedded database never yields by
 * itself, and a call needs several turns of the event loop, so one turn would not do.
 */
export function startLongJob(): {giveWay(): Promise<void>} {
  const start = performance.now();
  return {
    giveWay() {
      if (performance.now() - start > LONG_MS) {
        giveHeapRoom();
      }
      return setTimeout(2);
    },
  };
}
