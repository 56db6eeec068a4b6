import {failureOf, type ApiClient} from '@/api/ApiClient';
import {onlineChanged} from '@/redux/connectionSlice';
import {type DevicePorts, retryDelay} from './devicePorts';
import type {UserStore} from './userStore';

export const PROBE_URL = '/health';
const PROBE_TIMEOUT_MS = 8000;

/** Decides whether the device is online by asking the server, and keeps asking while it is not. */
export class Reachability {
  private probing?: Promise<boolean>;
  private timer?: ReturnType<typeof setTimeout>;
  private latest = 0;
  private failures = 0;
  private stopped = false;

  constructor(
    private readonly client: ApiClient,
    private readonly store: UserStore,
    private readonly ports: DevicePorts,
    private readonly onChange: (online: boolean) => void,
  ) {}

  /** Many calls fail together, and share one probe. */
  check(): Promise<boolean> {
    return this.probing ?? this.checkAfresh();
  }

  /** After a change of network, a probe from before it proves nothing. */
  checkAfresh(): Promise<boolean> {
    const mine = ++this.latest;
    clearTimeout(this.timer);
    this.probing = this.client
      .call({url: PROBE_URL, timeout: PROBE_TIMEOUT_MS})
      .then(
        () => true,
        error => failureOf(error).status !== 0,
      )
      .then(online => {
        if (mine === this.latest && !this.stopped) {
          this.settle(online);
        }
        return online;
      });
    return this.probing;
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private settle(online: boolean): void {
    this.probing = undefined;
    this.failures = online ? 0 : this.failures + 1;
    if (!online) {
      this.timer = setTimeout(() => this.check(), retryDelay(this.ports, this.failures));
    }
    if (online !== this.store.getState().connection.online) {
      this.store.dispatch(onlineChanged(online));
      this.onChange(online);
    }
  }
}
