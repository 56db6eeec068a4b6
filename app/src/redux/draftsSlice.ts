import type {RaiseInput} from '@mmt/domain';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {TimeStamp} from './queueSlice';

/** A form has a value for every field of its input, so a field that it leaves out is a type error. */
type Entered<Input> = {[Name in Exclude<keyof Input, 'occurredAt'>]-?: NonNullable<Input[Name]>};

/** Its `id` is the one that the order will have, so that a draft can never be raised twice. */
export type RequestDraft = Entered<RaiseInput>;

export interface KeptRequest {
  /** An earlier version's draft lacks the fields that came later. */
  draft: Partial<RequestDraft>;
  keptAt: number;
}

export interface ResolveDraft {
  note: string;
  minutes: string;
  /** How many logs its author had on the order when the minutes were typed. */
  logCount?: number;
  /** Whose time the minutes are. */
  technicianId?: string;
  photoIds: string[];
}

export interface RunningTimer {
  orderId: string;
  subject: string;
  /** By the device's clock, which is all that a timer from release 1.0.0 has. */
  startedAt: string;
  stamp?: TimeStamp;
}

/** What a person has begun on this device and not yet handed to the queue. */
export interface Drafts {
  timer?: RunningTimer;
  recentAssetIds?: string[];
  /** Who has reported on a shared tablet. */
  recentNames?: string[];
  [key: `request:${string}`]: KeptRequest | undefined;
  [key: `comment:${string}`]: string | undefined;
  [key: `resolve:${string}`]: ResolveDraft | undefined;
  [key: `form:${string}`]: object | undefined;
  /** When a photo was taken out of a draft. */
  [key: `sparePhoto:${string}`]: number | undefined;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Drafts,
  reducers: {
    /** Undefined removes a draft. */
    draftsChanged: (state, {payload}: PayloadAction<Drafts>) => ({...state, ...payload}),
  },
});

export const {draftsChanged} = draftsSlice.actions;

export const draftChanged = <Key extends keyof Drafts>(
  key: Key,
  draft: Drafts[Key],
): PayloadAction<Drafts> => draftsChanged({[key]: draft} as Drafts);
