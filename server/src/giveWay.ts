import {setTimeout} from 'node:timers/promises';

/**
 * Lets other calls in between the steps of a long job. The embedded database never yields by itself,
 * and a call needs several turns of the event loop, so one turn would not do.
 */
export const giveWay = (): Promise<void> => setTimeout(2);
