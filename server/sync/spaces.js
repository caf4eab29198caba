import { prepared } from '../db/prepared.js';

export const canSee = (space, account) =>
  !space.deleted &&
  (space.ownerId === account.id || (space.familyId !== null && space.familyId === account.familyId));

export const spaceRecordOf = ({ id, name, icon, ownerId, familyId, createdAt, updatedAt, deleted }) => ({
  id,
  name,
  icon,
  ownerId,
  familyId,
  createdAt,
  updatedAt,
  deleted: Boolean(deleted),
});

const spacesOwnedBy = prepared((db, oneId, otherId) =>
  db
    .selectFrom('spaces')
    .selectAll()
    .where('ownerId', 'in', [oneId, otherId])
    .orderBy('createdAt')
    .orderBy('id'),
);

/** The rows of the account's spaces and of its family owner's, who owns every shared one. */
export const householdSpaces = (db, account) =>
  spacesOwnedBy(db, account.id, account.familyOwnerId ?? account.id);
