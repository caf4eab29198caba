import { z } from 'zod';
import {
  ACTIONS,
  BADGE_CODES,
  DEFAULT_SPACE,
  ITEM_STATES,
  KINDS,
  MOODS,
  PRIORITIES,
  RENEWAL_PERIODS,
  SOURCES,
} from './choices.js';
import { isRealDay } from './days.js';
import { LIMITS } from './limits.js';

// The form and the server validate with these same schemas. Custom messages are problem codes.

const fitsIn = (max) => (value) =>
  value.length <= max || (value.length <= max * 2 && [...value].length <= max);

export const text = (max) =>
  z
    .string()
    .trim()
    .refine(fitsIn(max), 'too_long')
    .refine((value) => !value.includes('\0'), 'bad_character');

export const requiredText = (max) => text(max).refine((value) => value !== '', 'required');

const id = z.guid();
const instant = z.int().min(0);
const orNull = (schema) => schema.nullable().default(null);

const day = z
  .string()
  .refine(isRealDay, 'impossible')
  .refine((value) => value >= `${LIMITS.firstYear}` && value < `${LIMITS.lastYear + 1}`, 'out_of_range');

const offsets = z
  .array(z.int().min(0).max(LIMITS.offsetDays))
  .overwrite((values) => [...new Set(values)])
  .max(LIMITS.offsets, 'too_many');

/** What an item and a template have in common. */
const describingFields = {
  spaceId: id,
  kind: z.enum(KINDS),
  renewalPeriod: z.enum(RENEWAL_PERIODS),
  quantity: z.number().min(0, 'negative').max(LIMITS.quantity, 'too_large'),
  unit: text(LIMITS.label),
  category: text(LIMITS.label),
  location: text(LIMITS.label),
  priority: z.enum(PRIORITIES),
  notes: text(LIMITS.notes),
  reminderOffsets: offsets,
};

export const itemFieldsSchema = z.object({
  name: requiredText(LIMITS.itemName),
  date: day,
  ...describingFields,
});

const itemSchema = z
  .object({
    id,
    ...itemFieldsSchema.shape,
    photoHandle: orNull(requiredText(100)),
    state: z.enum(ITEM_STATES),
    source: z.enum(SOURCES),
    createdBy: id,
    startDate: orNull(day),
    anchorDay: orNull(z.int().min(1).max(31)),
    closedOn: orNull(day),
    closedBy: orNull(id),
    updatedAt: instant,
    deleted: z.boolean().default(false),
  })
  .overwrite((item) =>
    item.kind === 'expiry' && item.renewalPeriod !== 'none' ? { ...item, renewalPeriod: 'none' } : item,
  );

export const spaceSchema = z.object({
  id,
  name: requiredText(LIMITS.spaceName),
  icon: text(LIMITS.label).nullable().default(DEFAULT_SPACE.icon),
  ownerId: id,
  familyId: orNull(id),
  createdAt: instant,
  updatedAt: instant,
  deleted: z.boolean().default(false),
});

export const templateSchema = z.object({
  id,
  ownerId: id,
  name: requiredText(LIMITS.templateName),
  defaults: z.object({ name: text(LIMITS.itemName), ...describingFields }).partial(),
  updatedAt: instant,
  deleted: z.boolean().default(false),
});

const activitySchema = z.object({
  id,
  itemId: id,
  spaceId: id,
  userId: id,
  action: z.enum(ACTIONS),
  at: instant,
  day,
  overwritten: orNull(itemSchema),
  // Activity is insert-only, so an Undo names the entry that it takes back.
  undoes: orNull(id),
});

const badgeSchema = z.object({ code: z.enum(BADGE_CODES), userId: id, earnedAt: instant });

export const settingsSchema = z.object({
  soonWindowDays: z.int().min(1).max(LIMITS.soonWindowDays),
  defaultOffsets: offsets,
  reminderHour: z.int().min(0).max(23),
  updatedAt: instant,
});

export const progressSchema = z.object({
  streakDays: z.int().min(0).max(1_000_000),
  lastStreakDate: orNull(day),
  mood: z.enum(MOODS),
  xp: z.int().min(0).max(1_000_000_000),
  updatedAt: instant,
});

export const RECORD_SCHEMAS = {
  item: itemSchema,
  space: spaceSchema,
  template: templateSchema,
  activity: activitySchema,
  badge: badgeSchema,
  settings: settingsSchema,
  progress: progressSchema,
};
