import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {copiesDropped, keepingIdentity} from './profileSlice';

/** Past this many, the reply that was first kept makes room. */
const MOST_REPLIES = 500;

/** The last answers of the queries that must be there offline, by their cache key. */
export const repliesSlice = createSlice({
  name: 'replies',
  initialState: {} as Record<string, unknown>,
  reducers: {
    replyKept(state, {payload: {key, data}}: PayloadAction<{key: string; data: unknown}>) {
      state[key] = keepingIdentity(original(state)?.[key], data);
      const keys = Object.keys(state).filter(each => each !== '_persist');
      keys.slice(0, -MOST_REPLIES).forEach(oldest => delete state[oldest]);
    },
  },
  extraReducers: builder => builder.addCase(copiesDropped, () => ({})),
});

export const {replyKept} = repliesSlice.actions;
