import { combineReducers, configureStore } from '@reduxjs/toolkit';
import clock from './slices/clockSlice.js';
import photos from './slices/photosSlice.js';
import records from './slices/recordsSlice.js';
import reminders from './slices/remindersSlice.js';
import session, { accountClosed } from './slices/sessionSlice.js';
import toast from './slices/toastSlice.js';

const combined = combineReducers({ clock, photos, records, reminders, session, toast });

/** `services` reaches every thunk as its third argument. */
export const createAppStore = (services) =>
  configureStore({
    reducer: (state, action) => combined(accountClosed.match(action) ? undefined : state, action),
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services }, serializableCheck: false, immutableCheck: false }),
  });
