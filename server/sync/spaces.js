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

const ALIASES = SPACE_COLUMNS.map((column) => [column, `space_${column}`]);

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

/** Gives a query from `withAccountDetails` a row for each space of the account and of its family's owner. */
export const withHouseholdSpaces = (query) =>
  query
    .leftJoin('spaces', (join) =>
      join.on((eb) => eb('spaces.ownerId', 'in', [eb.ref('accounts.id'), eb.ref('families.ownerId')])),
    )
    .select(ALIASES.map(([column, alias]) => `spaces.${column} as ${alias}`))
    .orderBy('spaces.createdAt')
    .orderBy('spaces.id');

export function householdSpacesIn(rows) {
  const spaceIn = (row) => Object.fromEntries(ALIASES.map(([column, alias]) => [column, row[alias]]));
  return rows.map(spaceIn).filter((space) => space.id !== null);
}
