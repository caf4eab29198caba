import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../src/domain/limits.js';
import { TIERS } from '../../src/domain/tiers.js';
import { loadAccount } from '../accounts/accounts.js';
import { signOutOverLimit } from '../devices/devices.js';
import { HttpError } from '../http/errors.js';

// Whatever writes here expects the household to be locked. No feed is touched: every pull carries the
// spaces that its caller may see now, and a space new to a phone's cursor is sent from its start.

export const membersOf = (db, familyId) =>
  db
    .selectFrom('familyMembers')
    .innerJoin('accounts', 'accounts.id', 'familyMembers.userId')
    .select(['id', 'displayName', 'email', 'tier', 'role', 'joinedAt'])
    .where('familyId', '=', familyId)
    .orderBy('role', 'desc')
    .orderBy('joinedAt')
    .orderBy('id')
    .execute();

export function requireOwner(account) {
  if (account.familyOwnerId !== account.id) {
    throw new HttpError(403, 'not_owner', 'Only the owner of a family can do that.');
  }
}

export const join = (trx, familyId, userId, role, now) =>
  trx.insertInto('familyMembers').values({ familyId, userId, role, joinedAt: now }).execute();

/** A family plan always comes with a family, so that a space can be shared before anyone is invited. */
export async function ensureFamily(trx, accountId, now) {
  const account = await loadAccount(trx, accountId);
  if (account.familyId || !TIERS[account.tier].family) return account;
  const id = randomUUID();
  await trx.insertInto('families').values({ id, ownerId: accountId, createdAt: now }).execute();
  await join(trx, id, accountId, 'owner', now);
  return loadAccount(trx, accountId);
}

/** Brings people in line with a changed plan or family. `device`, the caller's, is never signed out. */
export async function settle(trx, people, { device, now }) {
  for (const { id } of people) {
    await ensureFamily(trx, id, now);
    await signOutOverLimit(trx, id, device.key);
  }
}

// Stamped later and by no device, so that an older edit still waiting on a phone does not undo it.
const changeSharedSpaces = (trx, familyId, fields, now) =>
  trx
    .updateTable('spaces')
    .set((eb) => ({
      ...fields,
      writtenBy: null,
      updatedAt: eb
        .case()
        .when('updatedAt', '<', now)
        .then(now)
        .else(eb('updatedAt', '+', 1))
        .end(),
    }))
    .where('familyId', '=', familyId)
    .execute();

/** Memberships and invites go with the family's row. */
export async function endFamily(trx, familyId, now) {
  await changeSharedSpaces(trx, familyId, { familyId: null }, now);
  await trx.deleteFrom('families').where('id', '=', familyId).execute();
}

async function memberOf(trx, account, memberId) {
  const member = (await membersOf(trx, account.familyId)).find(({ id }) => id === memberId);
  if (!member) throw new HttpError(404, 'not_found', 'That person is not in your family.');
  if (member.role === 'owner') {
    throw new HttpError(409, 'family_owner', 'You own this family. Transfer it to a member or dissolve it.');
  }
  return member;
}

/** The owner removes a member, or a member leaves. */
export async function removeMember(trx, caller, memberId) {
  if (memberId !== caller.account.id) requireOwner(caller.account);
  const member = await memberOf(trx, caller.account, memberId);
  await trx.deleteFrom('familyMembers').where('userId', '=', member.id).execute();
  await settle(trx, [member], caller);
}

export async function transferFamily(trx, { account, now }, memberId) {
  requireOwner(account);
  const { familyId } = account;
  const heir = await memberOf(trx, account, memberId);
  if (!TIERS[heir.tier].family) {
    throw new HttpError(409, 'needs_family_plan', 'The new owner needs a family plan of their own.');
  }
  const spaces = await trx
    .selectFrom('spaces')
    .select('id')
    .where((eb) => eb.or({ familyId, ownerId: heir.id }))
    .where('deleted', '=', 0)
    .execute();
  if (spaces.length > LIMITS.spaces) {
    throw new HttpError(
      409,
      'too_many_spaces',
      `The new owner would have more than ${LIMITS.spaces} spaces.`,
    );
  }
  await trx.updateTable('families').set({ ownerId: heir.id }).where('id', '=', familyId).execute();
  await trx.updateTable('familyMembers').set({ role: 'member' }).where('userId', '=', account.id).execute();
  await trx.updateTable('familyMembers').set({ role: 'owner' }).where('userId', '=', heir.id).execute();
  await changeSharedSpaces(trx, familyId, { ownerId: heir.id }, now);
}

export async function dissolveFamily(trx, caller) {
  requireOwner(caller.account);
  const members = await membersOf(trx, caller.account.familyId);
  await endFamily(trx, caller.account.familyId, caller.now);
  await settle(trx, members, caller);
}
