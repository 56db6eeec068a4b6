import type {Profile} from '@mmt/domain';
import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Drops every copy of the server's data. The queue and drafts are the person's own, and stay. */
export const copiesDropped = createAction('copiesDropped');

export const profileSlice = createSlice({
  name: 'profile',
  initialState: {} as {current?: Profile},
  reducers: {
    profileSeen: (_state, {payload}: PayloadAction<Profile>) => ({current: payload}),
  },
});

export const {profileSeen} = profileSlice.actions;
