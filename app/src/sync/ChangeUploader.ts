import {DEVICE_TIME_HEADER, type LateEntryBody, type Order, type PhotoInput} from '@mmt/domain';
import type {AxiosRequestConfig} from 'axios';
import {ApiCallError, type ApiClient, failureOf, FILE_TIMEOUT_MS} from '@/api/ApiClient';
import {callFor, orderCall} from '@/api/orderApi';
import {uploadMoved} from '@/redux/connectionSlice';
import {ordersForgotten, ordersSeen} from '@/redux/ordersSlice';
import type {QueueEntry} from '@/redux/queueSlice';
import type {CacheSync} from './CacheSync';
import {changeText, changeTitle} from './changeWords';
import type {DevicePorts} from './devicePorts';
import type {ServerClock} from './ServerClock';
import type {UserStore} from './userStore';

const LATE_ENTRY_LENGTH = 4000;

const iso = (time: number): string => new Date(time).toISOString();

/** Carries the queue's entries to the server. */
export class ChangeUploader {
  constructor(
    private readonly parts: {
      client: ApiClient;
      store: UserStore;
      cacheSync: CacheSync;
      clock: ServerClock;
      ports: DevicePorts;
    },
  ) {}

  async deliver(entry: QueueEntry): Promise<void> {
    const {id, orderId, assetId, change} = entry;
    const {client, clock} = this.parts;
    const {occurredAt} = change.body;
    const doneAt = await this.doneAt(entry);
    // The server goes by how much later this header is than `occurredAt`, so a retry has the same body.
    const age = clock.now() - doneAt;
    const headers = {
      'Idempotency-Key': id,
      Prefer: 'return=minimal',
      ...(occurredAt && {[DEVICE_TIME_HEADER]: iso(Date.parse(occurredAt) + age)}),
    };
    const call = {...callFor(assetId ?? orderId, change), headers};
    if (change.type !== 'photo') {
      await client.call(call);
    } else if (!(await this.upload(call, change.body))) {
      await this.confirmUploaded(orderId, change.body.id);
    }
  }

  /** Resolves once the device's copy shows what a delivered entry did. */
  awaitEffect({assetId}: QueueEntry): Promise<void> {
    return this.parts.cacheSync.refresh(assetId ? 'assets' : 'orders');
  }

  /** Undefined for an order that the user may no longer see. */
  async fetchOrder(orderId: string): Promise<Order | undefined> {
    const {client, store} = this.parts;
    try {
      const order = await client.call<Order>(orderCall(orderId));
      store.dispatch(ordersSeen([order]));
      return order;
    } catch (error) {
      if (failureOf(error).status === 404) {
        store.dispatch(ordersForgotten([orderId]));
        return undefined;
      }
      // Whatever this failure was, it is no verdict on the change.
      throw new ApiCallError({...failureOf(error), status: 0});
    }
  }

  /** Hands a refused entry and its photos to the managers, once for each `id`. */
  async deliverLate(id: string, entry: QueueEntry, photos: PhotoInput[]): Promise<void> {
    const {client, clock} = this.parts;
    const {orderId, subject, change} = entry;
    const occurredAt = iso(await this.doneAt(entry));
    const data: LateEntryBody = {
      id,
      workOrderId: orderId,
      occurredAt,
      text: [subject, changeTitle(change), changeText(change)]
        .join('\n')
        .slice(0, LATE_ENTRY_LENGTH),
      ...(change.type === 'addLog' && {logs: [{...change.body, occurredAt}]}),
      ...(change.type === 'addPart' && {parts: [{...change.body, occurredAt}]}),
    };
    const headers = {'Idempotency-Key': id, [DEVICE_TIME_HEADER]: iso(clock.now())};
    await client.call({method: 'POST', url: '/late-entries', headers, data});
    for (const photo of photos) {
      await this.upload({method: 'POST', url: `/late-entries/${id}/attachments`}, photo);
    }
  }

  private async doneAt({stamp, change, place}: QueueEntry): Promise<number> {
    const {client, clock} = this.parts;
    if (!clock.isMeasured()) {
      // Any reply tells the time.
      await client.call({url: '/sync'});
    }
    // An entry from release 1.0.0 has only the device's own time.
    const deviceTime = Date.parse(change.body.occurredAt ?? '') || place;
    return clock.timeOf(stamp ?? {deviceTime, notBefore: 0});
  }

  /** Gives false if the photo is no longer on the device. */
  private async upload(call: AxiosRequestConfig, {id, kind}: PhotoInput): Promise<boolean> {
    const {client, store, ports} = this.parts;
    const file = await ports.photoPart(id);
    if (!file) {
      return false;
    }
    const data = new FormData();
    data.append('id', id);
    data.append('kind', kind);
    data.append('file', file as Blob);
    const moved = (share: number | null): void => void store.dispatch(uploadMoved({id, share}));
    let ended = false;
    moved(0);
    try {
      await client.call({
        ...call,
        data,
        timeout: FILE_TIMEOUT_MS,
        onUploadProgress: ({progress = 0}) => !ended && moved(progress),
      });
      return true;
    } finally {
      ended = true;
      moved(null);
    }
  }

  /** The file goes once it is uploaded, which another tab or a run cut short may have done. */
  private async confirmUploaded(orderId: string, id: string): Promise<void> {
    const order = await this.fetchOrder(orderId);
    if (!order?.attachments.some(photo => photo.id === id && photo.uploadState === 'uploaded')) {
      throw new ApiCallError({
        status: 410,
        code: 'gone',
        message: 'The photo is no longer on this device.',
      });
    }
  }
}
