import {
  LIVE_BEAT_MS,
  type Packed,
  RecordPacker,
  type SyncKind,
  type SyncMessage,
  type SyncRecords,
} from '@mmt/domain';
import type {ApiClient} from '@/api/ApiClient';
import {type DevicePorts, retryDelay} from './devicePorts';

export type LiveEvent = SyncMessage<SyncRecords[SyncKind]> | {type: 'lost'};

const PONG_WITHIN_MS = 3000;

/** The WebSocket on which the server tells of changes. It reconnects until it is closed. */
export class LiveLink {
  private readonly listeners = new Set<(event: LiveEvent) => void>();
  private socket?: WebSocket;
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;
  /** The server has spoken on this socket, and has left no ping unanswered since. */
  private responsive = false;
  private pings = 0;
  private endPing?: (answered: boolean) => void;

  constructor(
    private readonly client: ApiClient,
    private readonly ports: DevicePorts,
  ) {}

  listen(listener: (event: LiveEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  open(): void {
    this.close();
    const socket = this.ports.openSocket(`${this.client.address.replace(/^http/, 'ws')}/live`);
    const packer = new RecordPacker();
    this.socket = socket;
    socket.onopen = () => socket.send(JSON.stringify({token: this.client.token, sync: true}));
    socket.onerror = socket.onclose = () => this.lost();
    socket.onmessage = ({data}) => this.receive(JSON.parse(data as string), packer);
    this.expectBeat();
  }

  /** One at a time. It gives whether the server answered. */
  async ping(): Promise<boolean> {
    if (!this.responsive || this.socket?.readyState !== this.socket?.OPEN) {
      return false;
    }
    this.socket?.send(JSON.stringify({ping: ++this.pings}));
    return new Promise(resolve => {
      const timer = setTimeout(() => this.endPing?.(false), PONG_WITHIN_MS);
      this.endPing = answered => {
        clearTimeout(timer);
        this.endPing = undefined;
        this.responsive = answered;
        resolve(answered);
      };
    });
  }

  close(): void {
    clearTimeout(this.timer);
    this.endPing?.(false);
    this.responsive = false;
    if (this.socket) {
      this.socket.onopen = this.socket.onclose = this.socket.onmessage = null;
      this.socket.onerror = () => undefined;
      this.socket.close();
      this.socket = undefined;
    }
  }

  private receive(message: SyncMessage<Packed>, packer: RecordPacker): void {
    this.failures = 0;
    this.responsive = true;
    this.expectBeat();
    if (message.type === 'changes') {
      const items = message.changes.items.map(item => packer.unpack<SyncRecords[SyncKind]>(item));
      this.emit({...message, changes: {...message.changes, items}});
    } else if (message.type !== 'pong') {
      this.emit(message);
    } else if (message.ping === this.pings) {
      this.endPing?.(true);
    }
  }

  /** A connection that dies out of range of the Wi-Fi says nothing, so silence counts as loss. */
  private expectBeat(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.lost(), 2.5 * LIVE_BEAT_MS);
  }

  private lost(): void {
    this.close();
    this.timer = setTimeout(() => this.open(), retryDelay(this.ports, ++this.failures));
    this.emit({type: 'lost'});
  }

  private emit(event: LiveEvent): void {
    this.listeners.forEach(listener => listener(event));
  }
}
