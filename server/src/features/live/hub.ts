import {
  LIVE_DEACTIVATED,
  LIVE_SIGNED_OUT,
  type LiveMessage,
  maySee,
  DomainError,
} from '@mmt/domain';
import type {FastifyBaseLogger} from 'fastify';
import type {WebSocket} from 'ws';
import {type Backend, type OrgContext, readOrg} from '@/db/orgContext';
import type {Signal, SignalListener} from '@/db/signals';
import {type Caller, identify} from '@/http/sessions';
import {findAsset} from '@/features/assets/assetRows';
import {notificationsUpTo} from '@/features/notifications/inbox';
import {findOrder} from '@/features/orders/loadOrder';

const TRY_AGAIN_LATER = 1013;

/** A client this far behind is dropped. It catches up when it connects again. */
const BACKLOG_BYTES = 4 * 1024 * 1024;

type Audience = [WebSocket, Caller][];

function tell(audience: Audience, message: LiveMessage): void {
  const text = audience.length > 0 ? JSON.stringify(message) : '';
  for (const [socket] of audience) {
    if (socket.bufferedAmount > BACKLOG_BYTES) {
      socket.terminate();
    } else {
      socket.send(text);
    }
  }
}

/** Turns signals into messages for the sockets of this process, each by what its person may see. */
export class LiveHub implements SignalListener {
  private readonly sockets = new Map<WebSocket, Caller>();
  private readonly backend: Backend;
  private readonly log: FastifyBaseLogger;
  private linked = true;
  /** One thing at a time, so that a lost role applies before whatever was committed after it. */
  private lastInLine: Promise<void> = Promise.resolve();

  constructor(backend: Backend, log: FastifyBaseLogger) {
    this.backend = backend;
    this.log = log;
  }

  admit(socket: WebSocket, tokenHash: string): void {
    socket.once('close', () => this.sockets.delete(socket));
    this.inTurn(() => this.recognize(socket, tokenHash, {type: 'ready'}));
  }

  hear(signal: Signal): void {
    this.inTurn(() => this.pass(signal));
  }

  linkChanged(up: boolean): void {
    this.linked = up;
    if (!up) {
      this.dismissAll();
    }
  }

  beat(): void {
    tell([...this.sockets], {type: 'beat'});
  }

  settled(): Promise<void> {
    return this.lastInLine;
  }

  /** Clients that may have missed something reconnect, and so catch up. */
  private dismissAll(): void {
    this.sockets.forEach((_caller, socket) => socket.close(TRY_AGAIN_LATER));
    this.sockets.clear();
  }

  private inTurn(step: () => Promise<void>): void {
    this.lastInLine = this.lastInLine.then(step).catch(error => {
      this.log.error({err: error}, 'A live update could not be sent');
      this.dismissAll();
    });
  }

  private async recognize(
    socket: WebSocket,
    tokenHash: string,
    greeting: LiveMessage,
  ): Promise<void> {
    try {
      const caller = await identify(this.backend, tokenHash);
      if (this.linked && socket.readyState === socket.OPEN) {
        this.sockets.set(socket, caller);
        tell([[socket, caller]], greeting);
      } else {
        socket.close(TRY_AGAIN_LATER);
      }
    } catch (error) {
      this.sockets.delete(socket);
      if (error instanceof DomainError) {
        socket.close(error.status === 401 ? LIVE_SIGNED_OUT : LIVE_DEACTIVATED);
      } else {
        socket.close(TRY_AGAIN_LATER);
      }
    }
  }

  private async pass(signal: Signal): Promise<void> {
    const userId = 'userId' in signal ? signal.userId : undefined;
    const audience = [...this.sockets].filter(
      ([, {id, org}]) =>
        id === (userId ?? id) && (signal.kind === 'account' || org?.orgId === signal.orgId),
    );
    const listener = audience[0]?.[1];
    if (signal.kind === 'account') {
      for (const [socket, {tokenHash}] of audience) {
        await this.recognize(socket, tokenHash, {type: 'stale', topic: 'profile'});
      }
    } else if (signal.kind === 'stale') {
      const entitled = audience.filter(
        ([, {role}]) =>
          !['plans', 'board', 'channels'].includes(signal.topic) || role === 'manager',
      );
      tell(entitled, {type: 'stale', topic: signal.topic});
    } else if (listener?.org) {
      await readOrg(this.backend.engine, listener.org, org =>
        this.passRecord(org, signal, audience, listener),
      );
    }
  }

  private async passRecord(
    org: OrgContext,
    signal: Signal,
    audience: Audience,
    listener: Caller,
  ): Promise<void> {
    if (signal.kind === 'order') {
      const order = await findOrder(org, signal.id);
      if (order) {
        const lost = ([, caller]: Audience[number]): boolean =>
          caller.role !== 'requester' &&
          signal.formerAssigneeIds.includes(caller.id) &&
          !maySee(order, caller);
        tell(
          audience.filter(([, caller]) => maySee(order, caller)),
          {type: 'order', order},
        );
        tell(audience.filter(lost), {type: 'orderGone', id: order.id});
      }
    } else if (signal.kind === 'asset') {
      const asset = await findAsset(org, signal.id);
      if (asset) {
        tell(audience, {type: 'asset', asset});
      }
    } else if (signal.kind === 'notice') {
      const [found] = await notificationsUpTo(org, listener, signal.position, 1);
      if (found?.position === signal.position) {
        tell(audience, {type: 'notice', notice: found.notice});
      }
    }
  }
}
