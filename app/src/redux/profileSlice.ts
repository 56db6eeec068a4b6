import type {Profile} from '@mmt/domain';
import {createAction, createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

/** What a refresh left as it was stays the same object, so that no screen is drawn again for it. */
export const keepingIdentity: <T>(before: T | undefined, now: T) => T = copyWithStructuralSharing;

/** Drops every copy of the server's data. The queue and drafts are the person's own, and stay. */
export const copiesDropped = createAction('copiesDropped');

export const profileSlice = createSlice({
  name: 'profile',
  initialState: {} as {current?: Profile},
  reducers: {
    profileSeen: (state, {payload}: PayloadAction<Profile>) => ({
      current: keepingIdentity(original(state)?.current, payload),
    }),
  },
});

export const {profileSeen} = profileSlice.actions;
