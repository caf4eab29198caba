import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../src/domain/days.js';
import { LIMITS } from '../../src/domain/limits.js';
import { TIERS } from '../../src/domain/tiers.js';
import { addressSchema, BAD_ADDRESS } from '../accounts/address.js';
import { HttpError } from '../http/errors.js';
import { endFamily, ensureFamily, join, membersOf, requireOwner } from './membership.js';

const noSuchInvite = () => new HttpError(404, 'not_found', 'That invite is no longer open.');

const invitesWithOwner = (db) =>
  db
    .selectFrom('invites')
    .innerJoin('families', 'families.id', 'invites.familyId')
    .innerJoin('accounts as owner', 'owner.id', 'families.ownerId')
    .select(['invites.id', 'familyId', 'invites.email', 'status', 'expiresAt', 'ownerId'])
    .select(['owner.displayName as ownerName', 'owner.email as ownerEmail', 'owner.tier as ownerTier']);

/** An invite expires by the clock, with no write. */
export const openInvites = (db, column, value, now) =>
  invitesWithOwner(db)
    .where(`invites.${column}`, '=', value)
    .where('status', '=', 'pending')
    .where('expiresAt', '>', now)
    .orderBy('expiresAt')
    .orderBy('invites.id')
    .execute();

export const findInvite = (db, id) => invitesWithOwner(db).where('invites.id', '=', id).executeTakeFirst();

const closeInvite = (trx, id, status) =>
  trx.updateTable('invites').set({ status }).where('id', '=', id).execute();

/** Seats are counted under the household's lock, so two invites cannot take the last one. */
export async function invite(trx, { account: caller, now }, typedAddress) {
  const account = await ensureFamily(trx, caller.id, now);
  if (account.familyId) requireOwner(account);
  if (!TIERS[account.tier].family) throw new HttpError(403, 'tier', 'Invites need a family plan.');
  const { success, data: email } = addressSchema.safeParse(typedAddress);
  if (!success) throw new HttpError(400, 'bad_email', BAD_ADDRESS);

  const { familyId } = account;
  const members = await membersOf(trx, familyId);
  const invites = await openInvites(trx, 'familyId', familyId, now);
  if (members.some((member) => member.email === email)) {
    throw new HttpError(409, 'already_member', 'That person is already in your family.');
  }
  if (invites.some((open) => open.email === email)) {
    throw new HttpError(409, 'already_invited', 'That address already has an invite.');
  }
  if (members.length + invites.length >= LIMITS.familySeats) {
    throw new HttpError(409, 'family_full', `Family is full (${LIMITS.familySeats} people)`);
  }
  const created = { id: randomUUID(), email, status: 'pending', expiresAt: now + LIMITS.inviteDays * DAY_MS };
  await trx
    .insertInto('invites')
    .values({ ...created, familyId, createdAt: now })
    .execute();
  return created;
}

export async function revokeInvite(trx, { account }, id) {
  const found = await findInvite(trx, id);
  if (found?.familyId !== account.familyId || found.status !== 'pending') throw noSuchInvite();
  requireOwner(account);
  await closeInvite(trx, id, 'revoked');
}

async function inviteFor(trx, { account, now }, id) {
  const found = await findInvite(trx, id);
  if (found?.email !== account.email || found.status !== 'pending') throw noSuchInvite();
  if (found.expiresAt <= now) {
    throw new HttpError(410, 'invite_expired', 'That invite has expired. Ask for a new one.');
  }
  return found;
}

export async function declineInvite(trx, caller, id) {
  await inviteFor(trx, caller, id);
  await closeInvite(trx, id, 'revoked');
}

export async function acceptInvite(trx, caller, id) {
  const { account, now } = caller;
  const { familyId, ownerTier } = await inviteFor(trx, caller, id);
  if (!TIERS[ownerTier].family) throw new HttpError(409, 'plan_ended', 'The plan of that family has ended.');
  if (account.familyId) {
    if ((await membersOf(trx, account.familyId)).length > 1) {
      throw new HttpError(409, 'in_family', 'Leave or dissolve your family first.');
    }
    await endFamily(trx, account.familyId, now);
  }
  await join(trx, familyId, account.id, 'member', now);
  await closeInvite(trx, id, 'accepted');
}
