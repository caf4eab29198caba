import { createAction } from '@reduxjs/toolkit';

/** The local database has committed this patch. */
export const committed = createAction('records/committed');

const KEYS = { items: 'id', spaces: 'id', templates: 'id', badges: 'code' };

const EMPTY = {
  items: new Map(),
  spaces: new Map(),
  templates: new Map(),
  badges: new Map(),
  profile: null,
  people: [],
  settings: null,
  progress: null,
  refused: [],
  unsent: 0,
  ready: false,
  synced: false,
  lastSyncedAt: null,
  readOnly: null,
  activityVersion: 0,
};

function patched(records, { put = [], drop = [] }, key) {
  const next = new Map(records);
  drop.forEach((id) => next.delete(id));
  put.forEach((record) => next.set(record[key], record));
  return next;
}

// Written without Immer, which would walk and freeze every item on the way to the first paint.
export default function recordsReducer(state = EMPTY, action) {
  if (!committed.match(action)) return state;
  const { activityChanged, ...patch } = action.payload;
  const next = { ...state, ...patch };
  for (const [list, key] of Object.entries(KEYS)) {
    if (patch[list]) next[list] = patched(state[list], patch[list], key);
  }
  if (activityChanged) next.activityVersion += 1;
  return next;
}
