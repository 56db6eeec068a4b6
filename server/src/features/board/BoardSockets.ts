import {LIVE_SIGNED_OUT} from '@mmt/domain';
import type {WebSocket} from 'ws';
import type {Signal} from '@/db/signals';
import type {UnscopedDb} from '@/db/tables';
import {orgOfBoard} from './boardTokens';

/** Changes this close together make a board fetch once. */
const GATHER_MS = 250;

interface Watcher {
  orgId: string;
  tokenHash: string;
  behind: boolean;
}

/** The live updates of wall boards, which carry no record: they only say to fetch the board again. */
export class BoardSockets {
  private readonly watchers = new Map<WebSocket, Watcher>();
  private readonly db: UnscopedDb;

  constructor(db: UnscopedDb) {
    this.db = db;
  }

  admit(socket: WebSocket, tokenHash: string): void {
    socket.once('close', () => this.watchers.delete(socket));
    void this.send(socket, tokenHash, {type: 'ready'});
  }

  hear(signal: Signal): void {
    for (const [socket, watcher] of this.watchers) {
      if ('orgId' in signal && signal.orgId === watcher.orgId && !watcher.behind) {
        watcher.behind = true;
        const stale = {type: 'stale', topic: 'board'};
        setTimeout(() => this.send(socket, watcher.tokenHash, stale), GATHER_MS).unref();
      }
    }
  }

  beat(): void {
    this.watchers.forEach((_watcher, socket) => socket.send(JSON.stringify({type: 'beat'})));
  }

  /** The link is looked up each time, so that revoking it ends its sockets. */
  private async send(socket: WebSocket, tokenHash: string, message: object): Promise<void> {
    try {
      const org = await orgOfBoard(this.db, tokenHash);
      if (!org) {
        socket.close(LIVE_SIGNED_OUT);
      } else if (socket.readyState === socket.OPEN) {
        this.watchers.set(socket, {orgId: org.orgId, tokenHash, behind: false});
        socket.send(JSON.stringify(message));
      }
    } catch {
      socket.terminate();
    }
  }
}
