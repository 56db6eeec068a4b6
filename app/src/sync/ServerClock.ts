import {clockRead} from '@/redux/clockSlice';
import type {TimeStamp} from '@/redux/queueSlice';
import type {UserStore} from './userStore';

/** The header `Date` is in whole seconds, and a busy server may reuse it for a little longer. */
const SLACK_MS = 2000;

const STORE_EVERY_MS = 15_000;

/** The server's time, as well as a device can tell whose own clock may be wrong or be set. */
export class ServerClock {
  private heard?: {at: number; uptime: number};
  private measured = false;
  private readonly startUptime = performance.now();

  constructor(private readonly store: UserStore) {}

  now(): number {
    return Math.max(Date.now() + this.offset, this.earliestNow());
  }

  /** False until a reply has come, and again once the device has slept or its clock has been set. */
  isMeasured(): boolean {
    return this.measured && Math.abs(Date.now() + this.offset - this.earliestNow()) < SLACK_MS;
  }

  /** A reply dated `serverTime` has just come, to a call that took `tookMs`. */
  replied(serverTime: number, tookMs: number): void {
    const least = serverTime - Date.now();
    const offset =
      [0, this.offset].find(
        each => each >= least - SLACK_MS && each <= least + tookMs + SLACK_MS,
      ) ?? least + 500;
    this.measured = true;
    this.hear(Date.now() + offset, offset);
  }

  /** The server has been heard, without saying the time. */
  inTouch(): void {
    this.hear(this.earliestNow(), this.offset);
  }

  stamp(): TimeStamp {
    return {deviceTime: Date.now(), offset: this.offset, notBefore: this.earliestNow()};
  }

  /**
   * When a stamp was really made, judged once the server has been heard again. The device's clock may
   * have been set after it was made, or before, or both.
   */
  timeOf({deviceTime, offset = this.offset, notBefore}: TimeStamp): number {
    const now = this.now();
    const likely = [deviceTime + offset, deviceTime + this.offset].find(
      time => time >= notBefore - SLACK_MS && time <= now + SLACK_MS,
    );
    return Math.min(likely ?? (notBefore || now), now);
  }

  private get offset(): number {
    return this.store.getState().clock.offset;
  }

  /** Uptime cannot be set, but it stands still while the device sleeps or the app is closed. */
  private earliestNow(): number {
    const {at, uptime} = this.heard ?? {
      at: this.store.getState().clock.heardAt,
      uptime: this.startUptime,
    };
    return at && Math.floor(at + performance.now() - uptime);
  }

  private hear(heardAt: number, offset: number): void {
    this.heard = {at: heardAt, uptime: performance.now()};
    const stored = this.store.getState().clock;
    if (offset !== stored.offset || Math.abs(heardAt - stored.heardAt) > STORE_EVERY_MS) {
      this.store.dispatch(clockRead({offset, heardAt}));
    }
  }
}
