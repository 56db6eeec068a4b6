import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface Connection {
  /** Whether the server answers, which is not the same as having Wi-Fi. */
  online: boolean;
  /** Grows each time the server is reached afresh. */
  count: number;
  /** How much of each photo in flight has gone, from 0 to 1. */
  uploads: Record<string, number>;
}

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {online: true, count: 0, uploads: {}} as Connection,
  reducers: {
    onlineChanged(state, {payload}: PayloadAction<boolean>) {
      state.online = payload;
    },
    reconnected(state) {
      state.count++;
    },
    uploadMoved(state, {payload}: PayloadAction<{id: string; share: number | null}>) {
      if (payload.share === null) {
        delete state.uploads[payload.id];
      } else {
        state.uploads[payload.id] = payload.share;
      }
    },
  },
});

export const {onlineChanged, reconnected, uploadMoved} = connectionSlice.actions;
