import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface ClockReading {
  /** What to add to the device's time to get the server's. */
  offset: number;
  /** When the server was last heard, by its own clock. */
  heardAt: number;
}

export const clockSlice = createSlice({
  name: 'clock',
  initialState: {offset: 0, heardAt: 0} as ClockReading,
  reducers: {clockRead: (_state, {payload}: PayloadAction<ClockReading>) => payload},
});

export const {clockRead} = clockSlice.actions;
