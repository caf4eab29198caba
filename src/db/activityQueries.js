import { DAY_MS, shiftDays, utcMidnightOf } from '../domain/days.js';
import { streakOf } from '../domain/streak.js';

const FIRST_LOOK_BACK_DAYS = 35;

// An Undo is later than what it takes back, so only entries from around `firstDay` on are searched for one.
const readStandingActions = (sqlite, userId, firstDay) =>
  sqlite.getAllAsync(
    `SELECT DISTINCT day, action FROM activity
     WHERE user_id = ? AND day >= ? AND overwritten IS NULL AND undoes IS NULL
       AND id NOT IN (SELECT undoes FROM activity WHERE at >= ? AND undoes IS NOT NULL)`,
    [userId, firstDay, utcMidnightOf(firstDay) - DAY_MS],
  );

/** Looks only as far back as the streak goes, so its cost does not grow with the log. */
export async function readStreak(sqlite, userId, today) {
  for (let lookBack = FIRST_LOOK_BACK_DAYS; ; lookBack *= 4) {
    const streak = streakOf(await readStandingActions(sqlite, userId, shiftDays(today, -lookBack)), today);
    if (streak.days < lookBack) return streak;
  }
}

/** The newest entries, everyone's. The version that lost a conflict is left to the item's own history. */
export const readFeed = (sqlite, limit) =>
  sqlite.getAllAsync(
    `SELECT id, item_id AS itemId, user_id AS userId, action, at, undoes FROM activity
     WHERE overwritten IS NULL ORDER BY at DESC, rowid DESC LIMIT ?`,
    [limit],
  );
