import { createSlice } from '@reduxjs/toolkit';
import { readClock } from '../../services/clock.js';

const dayAndZone = ({ today, timeZone }) => ({ today, timeZone });

const slice = createSlice({
  name: 'clock',
  initialState: () => dayAndZone(readClock()),
  reducers: {
    clockRead(state, { payload }) {
      Object.assign(state, dayAndZone(payload));
    },
  },
});

export default slice.reducer;
export const { clockRead } = slice.actions;
