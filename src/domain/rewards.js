import { BADGE_CODES } from './choices.js';

export const HAPPY_STREAK = 3;
const XP_PER_SAVE = 10;
const MOST_EXPIRED_UNTIL_SAD = 5;

const GOALS = {
  first_item: { figure: 'added', target: 1 },
  saved_10: { figure: 'saved', target: 10 },
  streak_7: { figure: 'streakDays', target: 7 },
  streak_30: { figure: 'streakDays', target: 30 },
  shared_space: { figure: 'sharedSpaces', target: 1 },
};

export const xpOf = (saved) => saved * XP_PER_SAVE;

export function moodOf({ expired, streakDays }) {
  if (expired > MOST_EXPIRED_UNTIL_SAD) return 'sad';
  return expired === 0 && streakDays >= HAPPY_STREAK ? 'happy' : 'content';
}

/** Every badge with its progress. One that `held` has stays earned, whatever the figures say now. */
export const badgeGoals = (figures, held) =>
  BADGE_CODES.map((code) => {
    const { figure, target } = GOALS[code];
    const reached = held.has(code) ? target : Math.min(figures[figure], target);
    return { code, reached, target, earned: reached === target };
  });
