import { readStreak } from '../db/activityQueries.js';
import { badgeGoals, moodOf, xpOf } from '../domain/rewards.js';

const isSameProgress = (progress, other) =>
  Object.entries(progress).every(([field, value]) => other?.[field] === value);

/**
 * Returns a function that queues the badges and progress that the account does not have yet.
 * `readInputs()` gives `{ today, figures, badges, progress }` as they are at that moment.
 *
 * Two phones can disagree for good, say about what day it is, so each offers a result once and then
 * stays quiet until its own result changes.
 */
export function createProgressRecorder(localStore, readInputs) {
  let offered = { progress: null, badges: new Set() };

  return async function recordProgress() {
    let next = offered;
    const written = await localStore.write(async (sqlite) => {
      const { today, figures, badges, progress: stored } = readInputs();
      const userId = localStore.state().profile.id;
      const { days: streakDays, lastDay } = await readStreak(sqlite, userId, today);
      const mood = moodOf({ expired: figures.expired, streakDays });
      const progress = { streakDays, lastStreakDate: lastDay, mood, xp: xpOf(figures.saved) };
      const earned = badgeGoals({ ...figures, streakDays }, badges)
        .filter((goal) => goal.earned)
        .map((goal) => goal.code);
      next = { progress, badges: new Set(earned) };

      const changes = earned
        .filter((code) => !badges.has(code) && !offered.badges.has(code))
        .map((code) => ({ type: 'badge', record: { code, userId, earnedAt: localStore.serverNow() } }));
      const isKnown = isSameProgress(progress, stored) || isSameProgress(progress, offered.progress);
      return isKnown ? changes : [...changes, { type: 'progress', record: progress }];
    });
    offered = next;
    return written;
  };
}
