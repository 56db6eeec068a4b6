import {LIVE_BEAT_MS, type LiveMessage} from '@mmt/domain';
import type {ApiClient} from '@/api/ApiClient';
import {type DevicePorts, retryDelay} from './devicePorts';

export type LiveEvent = LiveMessage | {type: 'lost'};

/** The WebSocket on which the server tells of changes. It reconnects until it is closed. */
export class LiveLink {
  private readonly listeners = new Set<(event: LiveEvent) => void>();
  private socket?: WebSocket;
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;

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
    this.socket = socket;
    socket.onopen = () => socket.send(JSON.stringify({token: this.client.token}));
    socket.onerror = socket.onclose = () => this.lost();
    socket.onmessage = ({data}) => {
      this.failures = 0;
      this.expectBeat();
      this.emit(JSON.parse(data as string) as LiveMessage);
    };
    this.expectBeat();
  }

  close(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = this.socket.onclose = this.socket.onmessage = null;
      this.socket.onerror = () => undefined;
      this.socket.close();
      this.socket = undefined;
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
