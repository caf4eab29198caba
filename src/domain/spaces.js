import { fold } from './labels.js';
import { LIMITS } from './limits.js';

export const isLastPrivateSpace = (space, spaces) =>
  !space.familyId && !spaces.some((other) => other.id !== space.id && !other.familyId);

export const hasRoomForSpace = (spaces, userId) =>
  spaces.filter((space) => space.ownerId === userId).length < LIMITS.spaces;

/** A space may keep its name even if another has the same, as when two people's "Home" meet in a family. */
export function isNameTaken(name, spaces, ownId) {
  const namesakes = spaces.filter((space) => fold(space.name) === fold(name));
  return namesakes.length > 0 && !namesakes.some((space) => space.id === ownId);
}

/** Every item moves out first, used and deleted ones too, so that History can still restore them. */
export const spaceRemoval = (space, items, targetId) => [
  ...items
    .filter((item) => item.spaceId === space.id)
    .map((item) => ({ type: 'item', record: { ...item, spaceId: targetId } })),
  { type: 'space', record: { ...space, deleted: true } },
];
