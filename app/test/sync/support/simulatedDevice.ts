import {randomUUID} from 'node:crypto';
import WebSocket from 'ws';
import {eventually} from '../../../../testing/harness';
import {withinLimits} from '@/device/withinLimits';
import type {DevicePorts} from '@/sync/devicePorts';
import {queueOf} from '@/sync/lookups';
import {UserSession} from '@/sync/UserSession';
import {limitedStorage} from '../../support/limitedStorage';

/** A phone's hardware in memory, under the app's real queue, store and sender. */
export class SimulatedDevice {
  readonly disks = new Map<string, Map<string, string>>();
  readonly photos = new Map<string, Buffer>();
  readonly toasts = [];
  session: UserSession;
  person;
  /** The server ended the sign-in. */
  signedOut = false;
  diskIsFull = false;
  overrides: Partial<DevicePorts> = {};
  private run = 0;

  /** Calls go to `address`, which may be a faulty link. Live updates come from `liveAddress`. */
  constructor(
    private readonly address: string,
    private readonly liveAddress = address,
  ) {}

  /** Kills the app if it runs, losing whatever it had not written, and starts it for a person. */
  async start(person) {
    await this.kill();
    this.person = person;
    this.signedOut = false;
    const keys = {address: this.address, token: person.token, userId: person.id};
    const session = new UserSession(keys, this.ports(this.run), () => {
      this.signedOut ||= session === this.session;
    });
    this.session = session;
    await session.open();
    return this;
  }

  /** Ends the app in good order, with all that it has on disk. */
  async close() {
    await this.session.close(false);
    await this.kill();
  }

  async kill() {
    this.run += 1;
    await this.session?.close(false);
  }

  get state() {
    return this.session.store.getState();
  }

  get entries() {
    return queueOf(this.state);
  }

  get orders() {
    return [...this.session.replayer.orders(this.state).values()];
  }

  caughtUp() {
    return eventually('the device to catch up', async () => {
      await this.session.cacheSync.catchUp();
      return this.state.assets.complete && this.state.orders._cursor;
    });
  }

  drained() {
    return eventually('the queue to empty', () =>
      this.entries.every(entry => entry.state !== 'waiting'),
    );
  }

  private ports(run: number): DevicePorts {
    const alive = () => run === this.run;
    const storageOf = userId => {
      const rows = this.disks.get(userId) ?? new Map();
      this.disks.set(userId, rows);
      const disk = limitedStorage(rows);
      return withinLimits({
        ...disk,
        setMany: async entries => {
          if (this.diskIsFull) {
            throw new Error('ENOSPC');
          }
          return alive() && disk.setMany(entries);
        },
        removeMany: async keys => alive() && disk.removeMany(keys),
      });
    };
    return {
      storageOf,
      readWholeStorage: async userId =>
        storageOf(userId).getMany(await storageOf(userId).getAllKeys()),
      newId: randomUUID,
      photoPart: async id =>
        this.photos.has(id) ? new File([this.photos.get(id)], 'image.jpg') : null,
      dropPhoto: async id => void (alive() && this.photos.delete(id)),
      toast: toast => this.toasts.push(toast),
      openSocket: () => new WebSocket(`${this.liveAddress.replace('http', 'ws')}/live`),
      watchNetwork: () => () => undefined,
      tellOtherTabs: () => undefined,
      watchOtherTabs: () => () => undefined,
      findNewerVersion: async () => undefined,
      firstRetryMs: 5,
      ...this.overrides,
    };
  }
}
