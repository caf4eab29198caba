import { createSelector } from '@reduxjs/toolkit';
import { ownTally } from '../domain/outcomes.js';
import { selectCounts, selectItems, selectProfile, selectSpaces } from './selectors.js';

/** What badges, mood and xp are judged by, apart from the streak, which is read from the activity log. */
export const selectFigures = createSelector(
  [selectItems, selectSpaces, selectCounts, (state) => selectProfile(state)?.id],
  (items, spaces, { expired }, userId) => ({
    ...ownTally(items.values(), userId),
    sharedSpaces: spaces.filter((space) => space.familyId).length,
    expired,
  }),
);
