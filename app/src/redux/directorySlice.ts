import type {Member, NoticePage, Overview, Part, Person} from '@mmt/domain';
import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {copiesDropped, keepingIdentity} from './profileSlice';

/** Small lists and figures that the device keeps whole. Each is undefined until it first comes. */
export interface Directory {
  people?: (Person | Member)[];
  parts?: Part[];
  overview?: Overview;
  notices?: NoticePage;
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
