import { removeActivity, saveActivity } from '../db/activity.js';
import { showChange } from '../db/patch.js';
import { keyOf, RECORD_TYPES, VERSIONED_TYPES } from '../db/recordTypes.js';
import { itemKeysIn, readHeld, saveServerVersions } from '../db/serverVersions.js';
import { isSame } from '../domain/isSame.js';

function versionsIn(page) {
  const versions = new Map();
  for (const type of VERSIONED_TYPES) {
    const { list, fromPage } = RECORD_TYPES[type];
    for (const record of fromPage?.(page) ?? page[list]) {
      versions.set(keyOf(type, record), record.purged ? null : record);
    }
  }
  return versions;
}

async function dropLostSpaces(draft, page, versions) {
  const visibleIds = page.spaces.map((space) => space.id);
  const lostIds = draft.state.heldSpaceIds.filter((id) => !visibleIds.includes(id));
  draft.state.heldSpaceIds = visibleIds;
  if (lostIds.length === 0) return;

  for (const id of lostIds) versions.set(keyOf('space', { id }), null);
  for (const key of await itemKeysIn(draft.sqlite, lostIds)) {
    if (!versions.has(key)) versions.set(key, null);
  }
  await removeActivity(draft, 'space_id IN (SELECT value FROM json_each(?)) AND user_id <> ?', [
    JSON.stringify(lostIds),
    page.profile.id,
  ]);
}

/** Writes a pulled page as the server's versions. The queue stays as it is, and keeps covering them. */
export async function applyPage(draft, page) {
  const versions = versionsIn(page);
  await dropLostSpaces(draft, page, versions);
  const removals = page.removed.map((entry) => ({ key: keyOf('item', entry), spaceId: entry.spaceId }));
  const held = await readHeld(draft.sqlite, [...versions.keys(), ...removals.map(({ key }) => key)]);

  // An item that has since turned up in another space stays.
  for (const { key, spaceId } of removals) {
    if (!versions.has(key) && held.get(key)?.record?.spaceId === spaceId) versions.set(key, null);
  }

  for (const [key, record] of versions) {
    const before = held.get(key);
    if (isSame(before?.record ?? null, record)) versions.delete(key);
    else if (!before?.queued) showChange(draft.patch, key, before?.record, record);
  }
  await saveServerVersions(draft.sqlite, versions);
  await saveActivity(draft, page.activity);
  Object.assign(draft.state, { profile: page.profile, people: page.people, ready: true });
}
