import { z } from 'zod';
import { LIMITS } from '../../src/domain/limits.js';
import { TIERS } from '../../src/domain/tiers.js';
import { loadAccount, profileOf, profileSchema } from '../accounts/accounts.js';
import { openInvites } from './invites.js';
import { membersOf } from './membership.js';

export const inviteSchema = z.object({
  id: z.string(),
  email: z.string(),
  status: z.string(),
  expiresAt: z.int(),
});

const memberSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  email: z.string(),
  role: z.enum(['owner', 'member']),
  joinedAt: z.int(),
  hasFamilyPlan: z.boolean(),
});

/** Replies are serialized through this schema, which drops any other column. */
export const overviewSchema = z.object({
  profile: profileSchema,
  family: z
    .object({
      id: z.string(),
      ownerId: z.string(),
      active: z.boolean(),
      seats: z.object({ used: z.int(), limit: z.int() }),
      members: z.array(memberSchema),
      invites: z.array(inviteSchema),
    })
    .nullable(),
  invitesForMe: z.array(
    z.object({ id: z.string(), ownerName: z.string(), ownerEmail: z.string(), expiresAt: z.int() }),
  ),
});

async function familyOf(db, { id, familyId, familyOwnerId, familyTier }, now) {
  const members = await membersOf(db, familyId);
  const invites = await openInvites(db, 'familyId', familyId, now);
  return {
    id: familyId,
    ownerId: familyOwnerId,
    active: TIERS[familyTier].family,
    seats: { used: members.length + invites.length, limit: LIMITS.familySeats },
    members: members.map((member) => ({ ...member, hasFamilyPlan: TIERS[member.tier].family })),
    invites: familyOwnerId === id ? invites : [],
  };
}

export async function overviewFor(db, accountId, now) {
  const account = await loadAccount(db, accountId);
  return {
    profile: profileOf(account),
    family: account.familyId && (await familyOf(db, account, now)),
    invitesForMe: await openInvites(db, 'email', account.email, now),
  };
}
