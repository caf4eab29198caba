import { RECORD_TYPES } from '../../src/db/recordTypes.js';

const LISTS = new Map(
  Object.values(RECORD_TYPES)
    .filter(({ list }) => list && list !== 'activity')
    .map(({ list, idOf }) => [list, idOf]),
);

/** What a person would see: built from the store's patches alone, as Redux builds it. */
export function createScreen() {
  const shown = Object.fromEntries([...LISTS.keys()].map((list) => [list, new Map()]));
  Object.assign(shown, { settings: null, progress: null });
  function onCommit({ activityChanged: _activityChanged, ...patch }) {
    for (const [field, value] of Object.entries(patch)) {
      if (!LISTS.has(field)) {
        shown[field] = value;
        continue;
      }
      for (const record of value.put) shown[field].set(LISTS.get(field)(record), record);
      for (const id of value.drop) shown[field].delete(id);
    }
  }
  return { shown, onCommit };
}

/** AsyncStorage's three calls over a Map. */
export const memoryStorage = (values = new Map()) => ({
  getItem: async (key) => values.get(key) ?? null,
  setItem: async (key, value) => void values.set(key, value),
  removeItem: async (key) => void values.delete(key),
});
