import { z } from 'zod';
import { DEFAULT_SETTINGS } from '../../src/domain/choices.js';
import { progressSchema, settingsSchema } from '../../src/domain/records.js';
import { TIERS } from '../../src/domain/tiers.js';
import { isPostgres } from '../db/database.js';

const FIRST_SETTINGS = { ...DEFAULT_SETTINGS, updatedAt: 0 };
const FIRST_PROGRESS = { streakDays: 0, lastStreakDate: null, mood: 'content', xp: 0, updatedAt: 0 };

const tierSchema = z.enum(Object.keys(TIERS));

export const profileSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  tier: tierSchema,
  familyId: z.string().nullable(),
  familyOwnerId: z.string().nullable(),
  familyTier: tierSchema.nullable(),
  ...settingsSchema.shape,
  defaultOffsets: z.array(z.int()),
  streakDays: progressSchema.shape.streakDays,
  lastStreakDate: z.string().nullable(),
  buddy: progressSchema.pick({ mood: true, xp: true }),
  progressUpdatedAt: z.int(),
  createdAt: z.int(),
});

const ownRecord = (eb, type) =>
  eb
    .selectFrom('personalRecords as own')
    .select('own.body')
    .where('own.type', '=', eb.val(type))
    .whereRef('own.id', '=', 'accounts.id')
    .as(type);

/** Adds to a query on `accounts` all that `profileOf`, `featuresOf` and a pull need to know. */
export const withAccountDetails = (query) =>
  query
    .leftJoin('familyMembers', 'familyMembers.userId', 'accounts.id')
    .leftJoin('families', 'families.id', 'familyMembers.familyId')
    .leftJoin('accounts as owner', 'owner.id', 'families.ownerId')
    .select((eb) => [
      'accounts.id',
      'accounts.email',
      'accounts.displayName',
      'accounts.tier',
      'accounts.planPeriod',
      'accounts.createdAt',
      'accounts.head',
      'families.id as familyId',
      'owner.id as familyOwnerId',
      'owner.tier as familyTier',
      ownRecord(eb, 'settings'),
      ownRecord(eb, 'progress'),
      eb.selectFrom('server').select('epoch').as('epoch'),
    ]);

export const loadAccount = (db, id) =>
  withAccountDetails(db.selectFrom('accounts')).where('accounts.id', '=', id).executeTakeFirst();

export function profileOf(account) {
  const { id, email, displayName, tier, familyId, familyOwnerId, familyTier, createdAt } = account;
  const settings = JSON.parse(account.settings) ?? FIRST_SETTINGS;
  const { streakDays, lastStreakDate, mood, xp, updatedAt } = JSON.parse(account.progress) ?? FIRST_PROGRESS;
  return {
    ...{ id, email, displayName, tier, familyId, familyOwnerId, familyTier },
    ...settings,
    ...{ streakDays, lastStreakDate, buddy: { mood, xp }, progressUpdatedAt: updatedAt, createdAt },
  };
}

async function householdIdsOf(trx, accountIds) {
  const relatives = await trx
    .selectFrom('familyMembers as own')
    .innerJoin('familyMembers as other', 'other.familyId', 'own.familyId')
    .select('other.userId')
    .where('own.userId', 'in', accountIds)
    .execute();
  return [...new Set([...accountIds, ...relatives.map((relative) => relative.userId)])];
}

/**
 * Makes the transaction the only writer for these accounts and their families, which covers every feed
 * that they can see. Call it first in any transaction that changes an account's data or rights.
 */
export async function lockHouseholds(trx, accountIds) {
  // SQLite has no row locks and needs none: its transactions take turns.
  if (!isPostgres(trx)) return;
  let locked = [];
  // Someone may join the family while this waits for its turn.
  for (;;) {
    const ids = await householdIdsOf(trx, accountIds);
    if (ids.every((id) => locked.includes(id))) return;
    await trx.selectFrom('accounts').select('id').where('id', 'in', ids).orderBy('id').forUpdate().execute();
    locked = ids;
  }
}
