import { activityType } from './activity.js';
import { itemType } from './item.js';
import { badgeType, progressType, settingsType, templateType } from './personal.js';
import { spaceType } from './space.js';

/**
 * Every record type, in the order that a push loads and saves them. A type has a schema of the same name in
 * RECORD_SCHEMAS, and here:
 *
 * - `sources`, the lists of a pull that it fills, each `{ list, feed, rowsBetween }`;
 * - `open(push)`, its store for one push: `load(records)`, `apply(record, base)` giving `{ status, code }`,
 *   `readable(record)` giving the stored version if the caller may see it, and `save()`.
 */
export const RECORD_TYPES = {
  space: spaceType,
  item: itemType,
  activity: activityType,
  template: templateType,
  badge: badgeType,
  settings: settingsType,
  progress: progressType,
};
