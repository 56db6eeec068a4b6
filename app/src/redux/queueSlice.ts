import type {AssetChange, Change} from '@mmt/domain';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type QueuedChange = Change | AssetChange;

export const isAssetChange = (change: QueuedChange): change is AssetChange =>
  change.type === 'setWarning' || change.type === 'clearWarning';

/** What a device knew of the time when a change was made. */
export interface TimeStamp {
  deviceTime: number;
  /** From its clock to the server's, as last measured. */
  offset?: number;
  /** The earliest that it can have been on the server's clock; 0 if that was never heard. */
  notBefore: number;
}

/** One change on its way to the server. */
export interface QueueEntry {
  /** Its idempotency key. */
  id: string;
  /** Empty for a change to an asset. */
  orderId: string;
  assetId?: string;
  /** Names the order even when the device no longer holds it. */
  subject: string;
  change: QueuedChange;
  stamp?: TimeStamp;
  /** Its place in the queue. */
  place: number;
  /** Only a photo can be `failed`; `refused` is the "Not sent" list. */
  state: 'waiting' | 'failed' | 'refused';
  /** Uploads of a photo that went wrong while the server could be reached. */
  attempts: number;
  /** Why it was refused or failed, or why the server could not take it yet. */
  reason?: string;
  /** A photo that the server does not expect, and so would not take once the order is final. */
  unannounced?: boolean;
  /** The refused entry that this one cannot go without. */
  blockedBy?: string;
  /** The idempotency key of "Send to a manager", as the entry's own is spent on its refusal. */
  forwardKey?: string;
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState: {} as Record<string, QueueEntry>,
  reducers: {
    /** Takes some entries out and puts others in, in one step. */
    queueChanged: (state, {payload}: PayloadAction<{drop?: string[]; put?: QueueEntry[]}>) => {
      payload.drop?.forEach(id => delete state[id]);
      payload.put?.forEach(entry => (state[entry.id] = entry));
    },
  },
});

export const {queueChanged} = queueSlice.actions;
