import { readShown } from '../db/serverVersions.js';
import { DEFAULT_SPACE } from '../domain/choices.js';
import { LIMITS } from '../domain/limits.js';

const SPARE_NAME = 'Private';

const isOwn = (space, userId) => space.ownerId === userId && !space.deleted;

export const hasPrivateSpace = (spaces, userId) =>
  spaces.some((space) => isOwn(space, userId) && !space.familyId);

/** Two phones can each delete or share a different private space and leave none. Resolves to whether it made one. */
export async function ensurePrivateSpace(store) {
  const written = await store.write(async (sqlite) => {
    const ownerId = store.state().profile.id;
    const spaces = [...(await readShown(sqlite, 'space')).values()].filter((space) => !space.deleted);
    const isFull = spaces.filter((space) => isOwn(space, ownerId)).length >= LIMITS.spaces;
    if (hasPrivateSpace(spaces, ownerId) || isFull) return [];
    const nameTaken = spaces.some((space) => space.name === DEFAULT_SPACE.name);
    const record = {
      id: store.newId(),
      name: nameTaken ? SPARE_NAME : DEFAULT_SPACE.name,
      icon: DEFAULT_SPACE.icon,
      ownerId,
      familyId: null,
      createdAt: store.serverNow(),
      deleted: false,
    };
    return [{ type: 'space', record }];
  });
  return written.length > 0;
}
