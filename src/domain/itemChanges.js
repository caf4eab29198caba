import { partsOf } from './days.js';
import { isSame } from './isSame.js';
import { canRenew, renewalChanges } from './renewal.js';
import { isActive } from './status.js';

// A rule takes an item and `{ userId, now, today, newId }`. It gives `{ action, fields }`, or null where it does not apply.

export const closing =
  (state) =>
  (item, { today, userId }) =>
    isActive(item) ? { action: state, fields: { state, closedOn: today, closedBy: userId } } : null;

export const deleting = (item) => (item.deleted ? null : { action: 'deleted', fields: { deleted: true } });

/** Catching up leaves an item alone once it has caught up, so a double tap counts as one. */
export const renewing =
  (options) =>
  (item, { today }) =>
    canRenew(item) && !(options?.catchUp && item.date >= today)
      ? { action: 'renewed', fields: renewalChanges(item, today, options) }
      : null;

/** Keeps only what really differs, so that a save with no change writes nothing. */
export const editing = (wanted) => (item) => {
  const fields = Object.fromEntries(
    Object.entries(wanted).filter(([key, value]) => !isSame(value, item[key])),
  );
  if ('date' in fields && !('anchorDay' in wanted)) fields.anchorDay = partsOf(fields.date)[2];
  if ((fields.kind ?? item.kind) === 'expiry') {
    delete fields.renewalPeriod;
    if (item.renewalPeriod !== 'none') fields.renewalPeriod = 'none';
  }
  return Object.keys(fields).length > 0 ? { action: 'edited', fields } : null;
};

/** A deleted item comes back as it was; a used or wasted one becomes active again. */
export const restoring = (item) =>
  editing(item.deleted ? { deleted: false } : { state: 'active', closedOn: null, closedBy: null })(item);

export const newItem = (fields, source, { userId, today, newId }) => ({
  photoHandle: null,
  ...fields,
  id: fields.id ?? newId(),
  state: 'active',
  source,
  createdBy: userId,
  startDate: today,
  anchorDay: partsOf(fields.date)[2],
  closedOn: null,
  closedBy: null,
  deleted: false,
});

/** The item and its activity, to be queued together. */
export function withActivity(item, action, { userId, now, today, newId }, undoes = null) {
  const { id: itemId, spaceId } = item;
  const activity = {
    id: newId(),
    itemId,
    spaceId,
    userId,
    action,
    at: now,
    day: today,
    overwritten: null,
    undoes,
  };
  return [
    { type: 'item', record: item },
    { type: 'activity', record: activity },
  ];
}

/** Applies a rule to an item. `undo` holds the old values of just the fields that changed. */
export function applyRule(rule, item, context) {
  const outcome = rule(item, context);
  if (!outcome) return null;
  const { action, fields, undoes } = outcome;
  const changes = withActivity({ ...item, ...fields }, action, context, undoes);
  const before = Object.fromEntries(Object.keys(fields).map((key) => [key, item[key]]));
  return { changes, undo: { id: item.id, fields: before, activityId: changes[1].record.id } };
}
