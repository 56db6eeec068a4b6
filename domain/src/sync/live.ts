import * as z from 'zod';
import type {Order} from '../orders/schemas';
import type {Asset} from '../assets/schemas';
import type {UserNotification} from '../notifications/schemas';

/** The first message on `/live`. A browser cannot set headers on a WebSocket, and URLs get logged. */
export const liveHello = z.object({token: z.string().max(200)});

/** Lists that changed and are small enough to fetch again. */
export type LiveTopic =
  'profile' | 'people' | 'parts' | 'plans' | 'assets' | 'notices' | 'board' | 'channels';

export type LiveMessage =
  | {type: 'ready'}
  | {type: 'beat'}
  | {type: 'order'; order: Order}
  | {type: 'orderGone'; id: string}
  | {type: 'asset'; asset: Asset}
  | {type: 'notice'; notice: UserNotification}
  | {type: 'stale'; topic: LiveTopic};
