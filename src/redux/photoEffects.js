import { Mutex } from 'async-mutex';
import { uploadPhoto } from '../api/media.js';
import { readWaitingPhotos } from '../db/waitingPhotos.js';
import { canWriteIn } from '../domain/tiers.js';
import { t } from '../i18n/index.js';
import { jpegUri } from '../services/photos.js';
import { attachPhoto, releasePhoto } from './photoActions.js';
import {
  selectItem,
  selectLastSyncedAt,
  selectProfile,
  selectReadOnly,
  selectSpace,
  selectUnsent,
} from './selectors.js';
import { selectWaitingPhoto, selectWaitingPhotos, waitingPhotosRead } from './slices/photosSlice.js';
import { showToast } from './slices/toastSlice.js';

// Only these are a verdict on the photo itself; after any other failure it keeps waiting.
const REFUSALS = ['tier', 'bad_image', 'too_large'];

/** Uploads waiting photos when one is added and after each sync, and puts them on their items. */
export function watchPhotos({ dispatch, getState, subscribe }, services) {
  const turns = new Mutex();
  const uploads = new Map();
  let seen = {};

  async function send(localStore, { itemId, bytes }) {
    const uri = jpegUri(bytes);
    // The person may sign out, or replace or remove the photo, while it travels.
    const stillWaits = () =>
      services.localStore === localStore && selectWaitingPhoto(getState(), itemId) === uri;
    const item = selectItem(getState(), itemId);
    if (!stillWaits() || item?.deleted) return;
    // The server drops an upload that no item claims within a day, so the bytes stay until it has the item.
    const upload = uploads.get(itemId);
    if (upload?.uri === uri && selectUnsent(getState()) > 0) return;
    if (item && !(upload?.uri === uri && upload.handle === item.photoHandle)) {
      if (!canWriteIn(selectSpace(getState(), item.spaceId), selectProfile(getState()))) return;
      try {
        const handle = await uploadPhoto(bytes);
        if (stillWaits() && (await dispatch(attachPhoto(itemId, handle))))
          uploads.set(itemId, { uri, handle });
        return;
      } catch (error) {
        if (!REFUSALS.includes(error.code)) throw error;
        dispatch(showToast(t('paid.photo.refused', { name: item.name, reason: error.message })));
      }
    }
    uploads.delete(itemId);
    if (stillWaits()) await dispatch(releasePhoto(itemId));
  }

  async function sendAll(localStore) {
    if (services.localStore !== localStore || selectReadOnly(getState())) return;
    for (const photo of await localStore.read(readWaitingPhotos)) await send(localStore, photo);
  }

  async function showWaiting(localStore) {
    const photos = await localStore.read(readWaitingPhotos);
    if (photos.length === 0 || services.localStore !== localStore) return;
    dispatch(
      waitingPhotosRead(Object.fromEntries(photos.map(({ itemId, bytes }) => [itemId, jpegUri(bytes)]))),
    );
  }

  const inTurn = (work, localStore) =>
    turns
      .runExclusive(() => work(localStore))
      .catch((error) => {
        if (error.name !== 'ApiError') console.error(error);
      });

  function notice() {
    const { localStore } = services;
    const waiting = selectWaitingPhotos(getState());
    const syncedAt = selectLastSyncedAt(getState());
    // Before a first sync is known the items are not loaded, and a photo would seem to have lost its own.
    if (!localStore || !syncedAt) return;
    const before = seen;
    seen = { localStore, waiting, syncedAt };
    if (localStore !== before.localStore) inTurn(showWaiting, localStore);
    else if (waiting !== before.waiting || syncedAt !== before.syncedAt) {
      if (Object.keys(waiting).length > 0) inTurn(sendAll, localStore);
    }
  }

  notice();
  return subscribe(notice);
}
