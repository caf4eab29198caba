import { createSlice } from '@reduxjs/toolkit';

const entering = (phase) => (state) => {
  state.phase = phase;
};

const slice = createSlice({
  name: 'session',
  initialState: { phase: 'starting', received: 0 },
  reducers: {
    startFailed: entering('failed'),
    otherTabFound: entering('other_tab'),
    noSessionFound: entering('signed_out'),
    deviceLimitMet: entering('limited'),
    accountOpened: entering('open'),
    accountClosed: () => ({ phase: 'starting', received: 0 }),
    itemsReceived(state, { payload }) {
      state.received = payload;
    },
  },
});

export default slice.reducer;
export const {
  startFailed,
  otherTabFound,
  noSessionFound,
  deviceLimitMet,
  accountOpened,
  accountClosed,
  itemsReceived,
} = slice.actions;
