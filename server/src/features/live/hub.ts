import {setImmediate} from 'node:timers/promises';
import {
  DomainError,
  LIVE_DEACTIVATED,
  LIVE_SIGNED_OUT,
  type LiveTopic,
  type SyncKind,
} from '@mmt/domain';
import type {FastifyBaseLogger} from 'fastify';
import type {WebSocket} from 'ws';
import {type Backend, readOrg} from '@/db/orgContext';
import type {Signal, SignalListener} from '@/db/signals';
import {identify} from '@/http/sessions';
import {lastRevision, logSince} from '@/features/sync/changeLog';
import {readBatch, syncStatusOf} from '@/features/sync/readChanges';
import {Subscriber} from './Subscriber';
import {tellOfInbox} from './tellOfInbox';

const TRY_AGAIN_LATER = 1013;

/** When more than this changes at once, devices are left to fetch it. */
const ROWS_A_BATCH = 100;

const MANAGERS_TOPICS: LiveTopic[] = ['plans', 'board', 'channels'];

type SignalOf<Kind> = Extract<Signal, {kind: Kind}>;

/** Turns signals into messages for the sockets of this process, each by what its user may see. */
export class LiveHub implements SignalListener {
  private readonly subscribers = new Map<WebSocket, Subscriber>();
  private readonly backend: Backend;
  private readonly log: FastifyBaseLogger;
  private linked = true;
  /** One thing at a time, so that a lost role applies before whatever was committed after it. */
  private lastInLine: Promise<void> = Promise.resolve();
  /** The logs whose reading waits in line, and will also cover what is signalled until then. */
  private readonly unread = new Set<string>();
  private accessChangesInLine = 0;

  constructor(backend: Backend, log: FastifyBaseLogger) {
    this.backend = backend;
    this.log = log;
  }

  admit(socket: WebSocket, tokenHash: string, syncs: boolean): void {
    socket.once('close', () => this.subscribers.delete(socket));
    this.inTurn(() => this.recognize(socket, tokenHash, syncs));
  }

  /** Nothing more is read from the socket until it has its answer, so it cannot fill the line. */
  ping(socket: WebSocket, ping: number): void {
    const subscriber = this.subscribers.get(socket);
    if (subscriber?.syncs && !socket.isPaused) {
      socket.pause();
      const own = (): Subscriber[] => (this.subscribers.has(socket) ? [subscriber] : []);
      this.inTurn(async () => {
        socket.resume();
        await this.passChanges('orders', own, () => subscriber.send({type: 'pong', ping}));
      });
    }
  }

  hear(signal: Signal): void {
    if (signal.kind === 'changed') {
      this.hearChange(signal);
    } else if (signal.kind === 'notice') {
      this.inTurn(() => tellOfInbox(this.backend.engine, this.audienceOf(signal), signal.position));
    } else if (
      signal.kind === 'account' ||
      (signal.kind === 'stale' && signal.topic === 'profile')
    ) {
      this.accessChangesInLine++;
      this.inTurn(async () => {
        this.accessChangesInLine--;
        for (const {socket, caller, syncs} of this.audienceOf(signal)) {
          await this.recognize(socket, caller.tokenHash, syncs);
        }
      });
    } else if (signal.kind === 'stale') {
      this.inTurn(() => this.passTopic(signal));
    }
  }

  linkChanged(up: boolean): void {
    this.linked = up;
    if (!up) {
      this.dismissAll();
    }
  }

  beat(): void {
    this.subscribers.forEach(subscriber => subscriber.send({type: 'beat'}));
  }

  async settled(): Promise<void> {
    for (let last; last !== this.lastInLine;) {
      await (last = this.lastInLine);
    }
  }

  /** Clients that may have missed something reconnect, and so catch up. */
  private dismissAll(): void {
    this.subscribers.forEach(({socket}) => socket.close(TRY_AGAIN_LATER));
    this.subscribers.clear();
  }

  private inTurn(step: () => Promise<void>): void {
    this.lastInLine = this.lastInLine.then(step).catch(error => {
      this.log.error({err: error}, 'A live update could not be sent');
      this.dismissAll();
    });
  }

  private audienceOf({orgId, userId}: {orgId?: string; userId?: string}): Subscriber[] {
    return [...this.subscribers.values()].filter(
      ({caller}) => (!userId || caller.id === userId) && (!orgId || caller.org?.orgId === orgId),
    );
  }

  private async recognize(socket: WebSocket, tokenHash: string, syncs: boolean): Promise<void> {
    try {
      const caller = await identify(this.backend, tokenHash);
      const status =
        syncs && caller.org
          ? await readOrg(this.backend.engine, caller.org, org => syncStatusOf(org, caller))
          : undefined;
      if (!this.linked || socket.readyState !== socket.OPEN) {
        return socket.close(TRY_AGAIN_LATER);
      }
      const known = this.subscribers.get(socket);
      const subscriber = known ?? new Subscriber(socket, caller, syncs);
      this.subscribers.set(socket, subscriber);
      subscriber.send(known ? {type: 'stale', topic: 'profile'} : {type: 'ready'});
      subscriber.resume(caller, status);
    } catch (error) {
      this.subscribers.delete(socket);
      if (error instanceof DomainError) {
        socket.close(error.status === 401 ? LIVE_SIGNED_OUT : LIVE_DEACTIVATED);
      } else {
        socket.close(TRY_AGAIN_LATER);
      }
    }
  }

  private hearChange(signal: SignalOf<'changed'>): void {
    const name = `${signal.orgId} ${signal.of}`;
    if (!this.unread.has(name)) {
      this.unread.add(name);
      this.inTurn(() => {
        this.unread.delete(name);
        this.audienceOf(signal).forEach(subscriber => subscriber.startAt(signal.of, signal.since));
        return this.passChanges(signal.of, () => this.audienceOf(signal));
      });
    }
  }

  /** Passes on one batch, and gets in line again for what is left. */
  private async passChanges(
    kind: SyncKind,
    listeners: () => Subscriber[],
    done?: () => void,
  ): Promise<void> {
    let audience = listeners().filter(subscriber => subscriber.follows(kind));
    const facts = audience[0]?.caller.org;
    if (!facts) {
      return;
    }
    const since = Math.min(...audience.map(subscriber => subscriber.position(kind)));
    const batch = await readOrg(this.backend.engine, facts, async org => {
      const rows = await logSince(org.db, kind, since, ROWS_A_BATCH);
      if (rows.length === ROWS_A_BATCH) {
        const last = await lastRevision(org.db, kind);
        audience.filter(({syncs}) => syncs).forEach(subscriber => subscriber.skipTo(kind, last));
        audience = audience.filter(({syncs}) => !syncs);
      }
      const viewers = audience.map(({caller}) => caller);
      return readBatch(org, kind, viewers.length > 0 ? rows : [], viewers);
    });
    // What was just read may have been committed after someone lost the right to see it.
    const doubtful = this.accessChangesInLine > 0;
    if (!doubtful) {
      audience.forEach(subscriber => subscriber.deliver(batch));
    }
    if (doubtful || batch.rows.length === ROWS_A_BATCH) {
      this.inTurn(() => setImmediate().then(() => this.passChanges(kind, listeners, done)));
    } else {
      done?.();
    }
  }

  private async passTopic(signal: SignalOf<'stale'>): Promise<void> {
    const {topic} = signal;
    const audience = this.audienceOf(signal).filter(({caller}) =>
      MANAGERS_TOPICS.includes(topic) ? caller.role === 'manager' : !caller.guest,
    );
    audience.forEach(subscriber => subscriber.send({type: 'stale', topic}));
    for (const subscriber of topic === 'notices' ? audience : []) {
      await tellOfInbox(this.backend.engine, [subscriber]);
    }
  }
}
