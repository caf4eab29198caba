import records from './001-records.js';
import reminders from './002-reminders.js';
import photos from './003-photos.js';

/** SQL scripts in order. `PRAGMA user_version` counts how many have run, so a released one never changes. */
export const MIGRATIONS = [records, reminders, photos];
