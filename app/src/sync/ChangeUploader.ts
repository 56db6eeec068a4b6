import type {Order, PhotoInput} from '@mmt/domain';
import type {AxiosRequestConfig} from 'axios';
import {ApiCallError, failureOf, type ApiClient} from '@/api/ApiClient';
import {callFor} from '@/api/orders/orderRequests';
import {uploadMoved} from '@/redux/connectionSlice';
import {ordersForgotten, ordersSeen} from '@/redux/ordersSlice';
import type {QueueEntry} from '@/redux/queueSlice';
import type {DevicePorts} from './devicePorts';
import type {UserStore} from './userStore';

const UPLOAD_TIMEOUT_MS = 120_000;

/** Carries one entry to the server and brings the order back. */
export class ChangeUploader {
  constructor(
    private readonly client: ApiClient,
    private readonly store: UserStore,
    private readonly ports: DevicePorts,
  ) {}

  async deliver({id, orderId, change}: QueueEntry): Promise<void> {
    const call = {...callFor(orderId, change), headers: {'Idempotency-Key': id}};
    await (change.type === 'photo'
      ? this.upload(call, orderId, change.body)
      : this.client.call(call));
  }

  /** A repeated change gets its first answer again, so only a fresh read is the present state. */
  async refresh(orderId: string): Promise<Order | undefined> {
    try {
      const order = await this.client.call<Order>({url: `/workorders/${orderId}`});
      this.store.dispatch(ordersSeen([order]));
      return order;
    } catch (error) {
      if (failureOf(error).status === 404) {
        this.store.dispatch(ordersForgotten([orderId]));
        return undefined;
      }
      // Whatever this failure was, it is no verdict on the change.
      throw new ApiCallError({...failureOf(error), status: 0});
    }
  }

  private async upload(
    call: AxiosRequestConfig,
    orderId: string,
    {id, kind}: PhotoInput,
  ): Promise<void> {
    const file = await this.ports.photoPart(id);
    if (!file) {
      return this.confirmUploaded(orderId, id);
    }
    const data = new FormData();
    data.append('id', id);
    data.append('kind', kind);
    data.append('file', file as Blob);
    const moved = (share: number | null): void =>
      void this.store.dispatch(uploadMoved({id, share}));
    let ended = false;
    moved(0);
    try {
      await this.client.call({
        ...call,
        data,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({progress = 0}) => !ended && moved(progress),
      });
    } finally {
      ended = true;
      moved(null);
    }
  }

  /** The file goes once it is uploaded, which another tab or a run cut short may have done. */
  private async confirmUploaded(orderId: string, id: string): Promise<void> {
    const order = await this.refresh(orderId);
    if (!order?.attachments.some(photo => photo.id === id && photo.uploadState === 'uploaded')) {
      throw new ApiCallError({
        status: 410,
        code: 'gone',
        message: 'The photo is no longer on this device.',
      });
    }
  }
}
