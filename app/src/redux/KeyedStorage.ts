import type {KeyValueStorage, StoredTexts} from '@/device/keyValueStorage';

/** The keys of one slice. Undefined stands for a key that is gone. */
export type Entries = Record<string, unknown>;

/**
 * A redux-persist storage engine that gives each key of a slice its own place on disk and writes
 * only those that changed. A long queue then costs no more per change than a short one, and two
 * browser tabs cannot overwrite each other's entries.
 */
export class KeyedStorage {
  private handed: Entries = {};
  private unwritten: Entries = {};
  private onDisk = new Map<string, string>();
  private turn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly disk: KeyValueStorage,
    private readonly slice: string,
    private readonly onWritten: () => void,
  ) {}

  /** The slices share one reading of the whole disk. */
  openFrom(wholeDisk: StoredTexts): void {
    this.handed = this.changesIn(wholeDisk);
  }

  async getItem(): Promise<Entries | undefined> {
    return this.onDisk.size > 0 ? this.handed : undefined;
  }

  setItem(_key: string, state: Entries): Promise<void> {
    for (const key of Object.keys({...this.handed, ...state})) {
      if (state[key] !== this.handed[key]) {
        this.unwritten[key] = state[key];
      }
    }
    this.handed = {...state};
    return this.written();
  }

  removeItem(key: string): Promise<void> {
    return this.setItem(key, {});
  }

  /** Resolves once all that was handed over is on disk, and rejects if the disk refuses. */
  written(): Promise<void> {
    return this.inTurn(async () => {
      const batch = this.unwritten;
      this.unwritten = {};
      try {
        await this.write(batch);
      } catch (error) {
        this.unwritten = {...batch, ...this.unwritten};
        throw error;
      }
    });
  }

  /** What differs on disk from when it was last read or written here. */
  changesOnDisk(): Promise<Entries> {
    return this.inTurn(async () => {
      const places = this.ownAmong(await this.disk.getAllKeys());
      return this.changesIn(await this.disk.getMany(places));
    });
  }

  private changesIn(stored: StoredTexts): Entries {
    const changes: Entries = {};
    for (const place of new Set([...this.onDisk.keys(), ...this.ownAmong(Object.keys(stored))])) {
      const text = stored[place] || undefined;
      if (text !== this.onDisk.get(place)) {
        changes[place.slice(this.place('').length)] = text && JSON.parse(text);
        this.remember(place, text);
      }
    }
    return changes;
  }

  private ownAmong(places: string[]): string[] {
    const prefix = this.place('');
    return places.filter(place => place.startsWith(prefix));
  }

  private async write(batch: Entries): Promise<void> {
    const texts = Object.entries(batch)
      .map(([key, value]): [string, string | undefined] => [this.place(key), JSON.stringify(value)])
      .filter(([place, text]) => text !== this.onDisk.get(place));
    const gone = texts.filter(([, text]) => text === undefined).map(([place]) => place);
    // Keys that go are emptied along with those that change, so that one write makes the whole step.
    if (gone.length < texts.length) {
      await this.disk.setMany(
        Object.fromEntries(texts.map(([place, text]) => [place, text ?? ''])),
      );
    }
    if (gone.length > 0) {
      await this.disk.removeMany(gone);
    }
    texts.forEach(([place, text]) => this.remember(place, text));
    if (texts.length > 0) {
      this.onWritten();
    }
  }

  private remember(place: string, text: string | undefined): void {
    if (text === undefined) {
      this.onDisk.delete(place);
    } else {
      this.onDisk.set(place, text);
    }
  }

  private place(key: string): string {
    return `${this.slice}/${key}`;
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = this.turn.then(work);
    this.turn = result.catch(() => undefined);
    return result;
  }
}
