// Kept apart from the schemas so that screens can list the choices without loading zod.
export const KINDS = ['expiry', 'renewal'];
export const RENEWAL_PERIODS = ['none', 'monthly', 'quarterly', 'yearly'];
export const PRIORITIES = ['low', 'normal', 'high'];
export const ITEM_STATES = ['active', 'used', 'wasted'];
export const SOURCES = ['manual', 'template', 'ai'];
export const ACTIONS = ['created', 'edited', 'used', 'wasted', 'renewed', 'deleted'];
export const BADGE_CODES = ['first_item', 'saved_10', 'streak_7', 'streak_30', 'shared_space'];
export const MOODS = ['happy', 'content', 'sad'];

export const DEFAULT_SETTINGS = { soonWindowDays: 7, defaultOffsets: [7, 1], reminderHour: 9 };
export const DEFAULT_SPACE = { name: 'Home', icon: 'home' };
