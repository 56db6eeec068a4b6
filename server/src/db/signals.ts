import type {LiveTopic, SyncKind} from '@mmt/domain';

/**
 * Word of a committed change, for every server process. It names what changed and carries none of
 * it, since PostgreSQL's NOTIFY takes only 8,000 bytes.
 */
export type Signal =
  | {kind: 'changed'; orgId: string; of: SyncKind; since: number}
  | {kind: 'notice'; orgId: string; userId: string; position: number}
  | {kind: 'stale'; orgId: string; topic: LiveTopic; userId?: string}
  | {kind: 'account'; userId: string};

export interface SignalListener {
  hear(signal: Signal): void;
  /** While the link is down, signals are being missed. */
  linkChanged(up: boolean): void;
}
