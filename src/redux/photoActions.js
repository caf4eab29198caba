import { removeWaitingPhoto, saveWaitingPhoto } from '../db/waitingPhotos.js';
import { t } from '../i18n/index.js';
import { jpegUri } from '../services/photos.js';
import { refusal, saveChanges } from './saveChanges.js';
import { selectItem } from './selectors.js';
import { photoKept, photoReleased } from './slices/photosSlice.js';
import { showToast } from './slices/toastSlice.js';

/** Stores an item's new photo on the phone, where it waits for its upload. With no bytes, none waits. */
export const keepPhoto =
  (itemId, bytes) =>
  async (dispatch, getState, { localStore }) => {
    try {
      if (!bytes) return await dispatch(releasePhoto(itemId));
      await localStore.transact((sqlite) => saveWaitingPhoto(sqlite, itemId, bytes));
      dispatch(photoKept({ itemId, uri: jpegUri(bytes) }));
    } catch {
      dispatch(showToast(t('paid.photo.notKept')));
    }
  };

/** Logs no activity: an upload may come days after the photo was chosen, and is nobody's action. */
export const attachPhoto = (itemId, photoHandle) =>
  saveChanges((state) => {
    const item = selectItem(state, itemId);
    if (!item) throw refusal('item_gone');
    return [{ type: 'item', record: { ...item, photoHandle } }];
  });

/** Forgets an item's waiting photo. */
export const releasePhoto =
  (itemId) =>
  async (dispatch, getState, { localStore }) => {
    await localStore.transact((sqlite) => removeWaitingPhoto(sqlite, itemId));
    dispatch(photoReleased(itemId));
  };
