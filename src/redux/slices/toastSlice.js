import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    toastShown: (_, { payload }) => payload,
    toastHidden: () => null,
  },
});

export default slice.reducer;
export const { toastHidden } = slice.actions;

export const showToast = (message, undo) => slice.actions.toastShown({ message, undo });
