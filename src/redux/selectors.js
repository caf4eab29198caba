import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../domain/choices.js';
import { nameOrder } from '../domain/order.js';
import { outlookOf } from '../domain/outlook.js';
import { countStatuses, isActive, statusReader } from '../domain/status.js';
import { featuresOf } from '../domain/tiers.js';
import { locale } from '../i18n/format.js';
import { t } from '../i18n/index.js';

const derive = createSelectorCreator({ memoize: lruMemoize, argsMemoize: lruMemoize });
const byName = nameOrder(locale);

export const selectPhase = (state) => state.session.phase;
export const selectToday = (state) => state.clock.today;
export const selectTimeZone = (state) => state.clock.timeZone;

export const selectItems = (state) => state.records.items;
export const selectItem = (state, id) => state.records.items.get(id);
export const selectSpace = (state, id) => state.records.spaces.get(id);
export const selectBadges = (state) => state.records.badges;
export const selectProfile = (state) => state.records.profile;
export const selectSettings = (state) => state.records.settings ?? DEFAULT_SETTINGS;
export const selectProgress = (state) => state.records.progress;
export const selectRefused = (state) => state.records.refused;
export const selectUnsent = (state) => state.records.unsent;
export const selectReadOnly = (state) => state.records.readOnly;
export const selectSynced = (state) => state.records.synced;
export const selectLastSyncedAt = (state) => state.records.lastSyncedAt;
export const selectActivityVersion = (state) => state.records.activityVersion;

const selectUserId = (state) => selectProfile(state)?.id;
const selectWindow = (state) => selectSettings(state).soonWindowDays;

export const selectActiveItems = derive([selectItems], (items) => [...items.values()].filter(isActive));

export const selectSpaces = derive([(state) => state.records.spaces], (spaces) =>
  [...spaces.values()].sort((a, b) => a.createdAt - b.createdAt || byName(a, b)),
);

export const selectDefaultSpace = (state) =>
  selectSpaces(state).find((space) => !space.familyId) ?? selectSpaces(state)[0];

export const selectTemplates = derive([(state) => state.records.templates], (templates) =>
  [...templates.values()].sort(byName),
);

export const selectFeatures = derive(
  [(state) => selectProfile(state)?.tier ?? 'free', (state) => selectProfile(state)?.familyTier],
  (tier, familyTier) => featuresOf({ tier, familyTier }),
);

export const selectStatusOn = derive([selectToday, selectWindow], statusReader);

export const selectCounts = derive([selectActiveItems, selectToday, selectWindow], countStatuses);

export const selectOutlook = derive(
  [selectActiveItems, selectToday, selectWindow],
  (items, today, soonWindowDays) => outlookOf(items, { today, soonWindowDays, locale }),
);

export const selectNameOf = derive(
  [selectUserId, (state) => state.records.people],
  (ownId, people) => (userId) => {
    if (userId === ownId) return t('people.you');
    return people.find((person) => person.id === userId)?.displayName ?? t('people.former');
  },
);
