/** Runs `work` one at a time. Calls made while it runs share one more run after it. */
export function coalesced(work: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | undefined;
  let next: Promise<void> | undefined;
  const again = (): Promise<void> => {
    next = undefined;
    return run();
  };
  const run = (): Promise<void> =>
    running
      ? (next ??= running.then(again, again))
      : (running = work().finally(() => (running = undefined)));
  return run;
}

/** Hands the first item on at once, and those that follow it together, at most once in `everyMs`. */
export class Batcher<Item> {
  private waiting: Item[] = [];
  private pause?: ReturnType<typeof setTimeout>;
  private stopped = false;

  constructor(
    private readonly everyMs: number,
    private readonly take: (items: Item[]) => void,
  ) {}

  add(...items: Item[]): void {
    this.waiting.push(...items);
    if (!this.pause && !this.stopped && this.waiting.length > 0) {
      this.pause = setTimeout(() => {
        this.pause = undefined;
        this.add();
      }, this.everyMs);
      this.flush();
    }
  }

  flush(): void {
    if (this.waiting.length > 0 && !this.stopped) {
      this.take(this.waiting.splice(0));
    }
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.pause);
  }
}
