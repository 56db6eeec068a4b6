import type {UserRecord, NotificationPage, Overview, Part, Plan, UserSummary} from '@mmt/domain';
import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {copiesDropped, keepingIdentity} from './profileSlice';

/** Small lists and figures that the device keeps whole. Each is undefined until it first comes. */
export interface Directory {
  people?: (UserSummary | UserRecord)[];
  parts?: Part[];
  plans?: Plan[];
  overview?: Overview;
  notices?: NotificationPage;
}

export const directorySlice = createSlice({
  name: 'directory',
  initialState: {} as Directory,
  reducers: {
    directorySeen: (state, {payload}: PayloadAction<Directory>) =>
      keepingIdentity(original(state), {...original(state), ...payload}),
  },
  extraReducers: builder => builder.addCase(copiesDropped, () => ({})),
});

export const {directorySeen} = directorySlice.actions;
