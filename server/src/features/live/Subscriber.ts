import {
  type Asset,
  type Changes,
  type LiveMessage,
  type Order,
  type Packed,
  RecordPacker,
  type SyncKind,
  type SyncMessage,
  type SyncStatus,
} from '@mmt/domain';
import type {WebSocket} from 'ws';
import type {Caller} from '@/http/sessions';
import {type Batch, shareOf} from '@/features/sync/readChanges';
import {SOURCES} from '@/features/sync/sources';

/** A client this far behind is dropped. It catches up when it connects again. */
const BACKLOG_BYTES = 4 * 1024 * 1024;

type Revisions = Partial<SyncStatus['revisions']>;

/** For a socket that keeps no copies: orders and assets one by one, and word of the rest. */
function singleMessages(
  kind: SyncKind,
  {items, deletedIds}: Pick<Changes, 'items' | 'deletedIds'>,
): LiveMessage[] {
  switch (kind) {
    case 'orders':
      return [
        ...(items as Order[]).map(order => ({type: 'order' as const, order})),
        ...deletedIds.map(id => ({type: 'orderGone' as const, id})),
      ];
    case 'assets':
      return [
        ...(items as Asset[]).map(asset => ({type: 'asset' as const, asset})),
        ...(deletedIds.length > 0 ? [{type: 'stale', topic: kind} as const] : []),
      ];
    default:
      return [{type: 'stale', topic: kind === 'users' ? 'people' : kind}];
  }
}

/** One user's socket, and how far it has been told of each kind. */
export class Subscriber {
  readonly socket: WebSocket;
  /** It keeps copies, and so gets pages of changes. */
  readonly syncs: boolean;
  caller: Caller;
  private readonly packer = new RecordPacker();
  private scope = '';
  /** How far the log has been gone through for it. */
  private passed: Revisions = {};
  /** The last revision that it heard of. Nothing between that and `passed` concerned it. */
  private told: Revisions = {};

  constructor(socket: WebSocket, caller: Caller, syncs: boolean) {
    this.socket = socket;
    this.caller = caller;
    this.syncs = syncs;
  }

  send(message: LiveMessage | SyncMessage<Packed>): void {
    if (this.socket.bufferedAmount > BACKLOG_BYTES) {
      this.socket.terminate();
    } else {
      this.socket.send(JSON.stringify(message));
    }
  }

  /** Goes on as this caller. One that syncs fetches for itself whatever came before `status`. */
  resume(caller: Caller, status?: SyncStatus): void {
    if (status || caller.org?.orgId !== this.caller.org?.orgId) {
      this.passed = {...status?.revisions};
      this.told = {...status?.revisions};
    }
    this.caller = caller;
    if (status) {
      this.scope = status.scope;
      this.send({type: 'status', status, serverStart: performance.timeOrigin});
    }
  }

  /** One that keeps no copies follows a kind from the first change that is signalled. */
  startAt(kind: SyncKind, revision: number): void {
    this.passed[kind] ??= revision;
  }

  follows(kind: SyncKind): boolean {
    return kind in this.passed && SOURCES[kind].isFor(this.caller);
  }

  position(kind: SyncKind): number {
    return this.passed[kind] ?? 0;
  }

  deliver(batch: Batch): void {
    const {kind} = batch;
    const share = shareOf(batch, this.caller, this.position(kind));
    const revision = Math.max(this.position(kind), batch.rows.at(-1)?.revision ?? 0);
    this.passed[kind] = revision;
    if (share.items.length + share.deletedIds.length === 0) {
      return;
    }
    if (!this.syncs) {
      return singleMessages(kind, share).forEach(message => this.send(message));
    }
    const items = share.items.map(item => this.packer.pack(item));
    const changes = {...share, items, revision, scope: this.scope, more: false, reset: false};
    this.send({type: 'changes', kind, since: this.told[kind] ?? 0, changes});
    this.told[kind] = revision;
  }

  /** Leaves it to fetch the changes up to a revision at its own pace. */
  skipTo(kind: SyncKind, revision: number): void {
    if (revision > this.position(kind)) {
      this.passed[kind] = this.told[kind] = revision;
      this.send({type: 'behind', kind, revision});
    }
  }
}
