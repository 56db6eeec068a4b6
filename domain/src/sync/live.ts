import * as z from 'zod';
import type {Order} from '../orders/schemas';
import type {Asset} from '../assets/schemas';
import type {UserNotification} from '../notifications/schemas';
import type {Changes, SyncKind} from './records';
import type {SyncStatus} from './schemas';

/** The first message on `/live`. A browser cannot set headers on a WebSocket, and URLs get logged. */
export const liveHello = z.object({token: z.string().max(200), sync: z.boolean().optional()});

/** Its `pong` comes behind every change to an order that was committed before it. */
export const livePing = z.object({ping: z.int()});

/** What to fetch again. */
export type LiveTopic =
  'profile' | 'people' | 'parts' | 'plans' | 'assets' | 'notices' | 'board' | 'channels';

type CommonMessage =
  | {type: 'ready'}
  | {type: 'beat'}
  | {type: 'notice'; notice: UserNotification}
  | {type: 'stale'; topic: LiveTopic};

/** What a socket gets by default: each record by itself. */
export type LiveMessage =
  | CommonMessage
  | {type: 'order'; order: Order}
  | {type: 'orderGone'; id: string}
  | {type: 'asset'; asset: Asset};

/** What a socket gets that asked for `sync`: the pages of `/sync`, as they come about. */
export type SyncMessage<Item> =
  | CommonMessage
  | {type: 'status'; status: SyncStatus; serverStart: number}
  | {type: 'changes'; kind: SyncKind; since: number; changes: Changes<Item>}
  | {type: 'behind'; kind: SyncKind; revision: number}
  | {type: 'inbox'; mark: SyncStatus['inbox']}
  | {type: 'pong'; ping: number};
