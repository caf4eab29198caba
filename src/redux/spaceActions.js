import { isLastPrivateSpace, spaceRemoval } from '../domain/spaces.js';
import { t } from '../i18n/index.js';
import { saveChanges } from './saveChanges.js';
import { selectItems, selectSpace, selectSpaces } from './selectors.js';
import { showToast } from './slices/toastSlice.js';

const saveAndSay = (build, message) => async (dispatch) => {
  const saved = await dispatch(saveChanges(build));
  if (!saved?.length) return false;
  dispatch(showToast(t(message, { name: saved.at(-1).record.name })));
  return true;
};

export const createSpace = (fields) =>
  saveAndSay(
    (_state, { userId, now, newId }) => [
      { type: 'space', record: { id: newId(), ownerId: userId, createdAt: now, deleted: false, ...fields } },
    ],
    'places.form.saved',
  );

export const editSpace = (id, fields) =>
  saveAndSay((state) => {
    const space = selectSpace(state, id);
    return space ? [{ type: 'space', record: { ...space, ...fields } }] : [];
  }, 'places.form.saved');

/** A sync may land while the question is open, so both spaces are looked up again at the write. */
export const deleteSpace = (id, targetId) =>
  saveAndSay((state) => {
    const space = selectSpace(state, id);
    if (!space || !selectSpace(state, targetId) || isLastPrivateSpace(space, selectSpaces(state))) return [];
    return spaceRemoval(space, [...selectItems(state).values()], targetId);
  }, 'places.remove.done');
