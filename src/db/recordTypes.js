const byId = (record) => record.id;
const onePerAccount = () => 'own';

/**
 * Every type that syncs. A new type needs an entry here and nothing else on the phone.
 *
 * list      its name in a pulled page and in a patch; without one, a patch holds the record itself
 * fromPage  finds it in a page that has no list of it
 * stamped   it has an `updatedAt`, which the store sets
 * byPerson  a person made the change, so it counts as unsent and its refusal is worth a message
 * hidden    whether screens stop showing this version
 */
export const RECORD_TYPES = {
  space: { list: 'spaces', idOf: byId, stamped: true, byPerson: true, hidden: (space) => space.deleted },
  item: { list: 'items', idOf: byId, stamped: true, byPerson: true },
  template: {
    list: 'templates',
    idOf: byId,
    stamped: true,
    byPerson: true,
    hidden: (template) => template.deleted,
  },
  badge: { list: 'badges', idOf: (badge) => badge.code },
  settings: {
    idOf: onePerAccount,
    stamped: true,
    byPerson: true,
    fromPage: ({ profile: { soonWindowDays, defaultOffsets, reminderHour, updatedAt } }) => [
      { soonWindowDays, defaultOffsets, reminderHour, updatedAt },
    ],
  },
  progress: {
    idOf: onePerAccount,
    stamped: true,
    fromPage: ({ profile: { streakDays, lastStreakDate, buddy, progressUpdatedAt } }) => [
      { streakDays, lastStreakDate, mood: buddy.mood, xp: buddy.xp, updatedAt: progressUpdatedAt ?? 0 },
    ],
  },
  // A log that is only added to. It has a table of its own and stays out of patches.
  activity: { list: 'activity', idOf: byId },
};

export const VERSIONED_TYPES = Object.keys(RECORD_TYPES).filter((type) => type !== 'activity');

export const keyOf = (type, record) => `${type}:${RECORD_TYPES[type].idOf(record)}`;

export const typeOfKey = (key) => key.slice(0, key.indexOf(':'));

export const countByPerson = (changes) => changes.filter(({ type }) => RECORD_TYPES[type].byPerson).length;
