import type {EventEmitter} from 'node:events';

/** A thread or process that answers each job with one message. */
export interface Runner {
  events: EventEmitter;
  send(job: object): void;
  end(): unknown;
}

export interface SideWorker<Job, Result> {
  run(job: Job): Promise<Result>;
  close(): Promise<void>;
}

/**
 * Does heavy jobs one at a time, away from the thread that answers calls. The runner starts when it
 * is needed, afresh after a failure, and gives its memory back after `idleMs` with nothing to do.
 */
export function sideWorker<Job extends object, Result>(
  start: () => Runner,
  idleMs: number,
): SideWorker<Job, Result> {
  let current: Runner | undefined;
  let waiting: {resolve(result: Result): void; reject(error: Error): void} | undefined;
  let lastInLine: Promise<unknown> = Promise.resolve();
  let idle: NodeJS.Timeout | undefined;

  async function dismiss(): Promise<void> {
    const leaving = current;
    current = undefined;
    clearTimeout(idle);
    await leaving?.end();
  }

  function begin(): Runner {
    const runner = start();
    const fail = (error: Error): void => {
      if (current === runner) {
        void dismiss();
        waiting?.reject(error);
      }
    };
    runner.events
      .on('message', result => waiting?.resolve(result))
      .on('error', fail)
      .on('exit', code => fail(new Error(`A worker ended with code ${code}.`)));
    return runner;
  }

  async function ask(job: Job): Promise<Result> {
    clearTimeout(idle);
    const result = await new Promise<Result>((resolve, reject) => {
      waiting = {resolve, reject};
      (current ??= begin()).send(job);
    });
    idle = setTimeout(dismiss, idleMs);
    return result;
  }

  return {
    run(job) {
      const turn = lastInLine.then(() => ask(job));
      lastInLine = turn.catch(() => {});
      return turn;
    },
    close: () => lastInLine.then(dismiss),
  };
}
