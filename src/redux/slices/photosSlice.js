import { createSlice } from '@reduxjs/toolkit';

/** The photos that wait on this phone for their upload, as image addresses by item id. */
const photosSlice = createSlice({
  name: 'photos',
  initialState: {},
  reducers: {
    waitingPhotosRead: (state, { payload }) => payload,
    photoKept: (state, { payload: { itemId, uri } }) => ({ ...state, [itemId]: uri }),
    photoReleased: (state, { payload: itemId }) => {
      delete state[itemId];
    },
  },
});

export const { waitingPhotosRead, photoKept, photoReleased } = photosSlice.actions;
export const selectWaitingPhotos = (state) => state.photos;
export const selectWaitingPhoto = (state, itemId) => state.photos[itemId];
export default photosSlice.reducer;
