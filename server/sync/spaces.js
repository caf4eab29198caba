import * as postgres from 'kysely/helpers/postgres';
import * as sqlite from 'kysely/helpers/sqlite';
import { isPostgres } from '../db/database.js';

export const SPACE_COLUMNS = [
  'id',
  'name',
  'icon',
  'ownerId',
  'familyId',
  'createdAt',
  'updatedAt',
  'deleted',
  'writtenBy',
  'liveItems',
  'head',
];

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

/** For a query from `withAccountDetails`: the spaces of the account and of its family's owner, as JSON text. */
export function householdSpaces(db, eb) {
  const spaces = eb
    .selectFrom('spaces')
    .select(SPACE_COLUMNS.map((column) => `spaces.${column}`))
    .where('spaces.ownerId', 'in', [eb.ref('accounts.id'), eb.ref('families.ownerId')])
    .orderBy('spaces.createdAt')
    .orderBy('spaces.id');
  return eb.cast((isPostgres(db) ? postgres : sqlite).jsonArrayFrom(spaces), 'text');
}
