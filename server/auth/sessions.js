import { lockHouseholds, withAccountDetails } from '../accounts/accounts.js';
import { transact } from '../db/database.js';
import { prepared } from '../db/prepared.js';
import { HttpError } from '../http/errors.js';
import { householdSpaces } from '../sync/spaces.js';
import { digestOf, randomToken } from '../tokens.js';

const WHY_NOT = {
  signed_out: 'This device was signed out. Sign in again.',
  account_deleted: 'This account was deleted.',
  unknown_session: 'Sign in to continue.',
};

// One query, since it is all that a poll with nothing new asks of the database.
const sessionRows = prepared((db, tokenHash) =>
  db
    .selectFrom('sessions')
    .leftJoin('devices', 'devices.key', 'sessions.deviceKey')
    .leftJoin('accounts', 'accounts.id', 'devices.accountId')
    .$call(withAccountDetails)
    .select((eb) => householdSpaces(db, eb).as('householdSpaces'))
    .select(['endedAs', 'deviceKey', 'devices.id as deviceId', 'active', 'lastSeen', 'lastSyncedAt'])
    .where('tokenHash', '=', tokenHash),
);

export const sessionRefusal = (code) => new HttpError(401, code, WHY_NOT[code]);

/** `{ account, device }` for a live session, and `{ refusal }` for any other. */
export async function findSession(db, tokenHash) {
  const [row] = tokenHash ? await sessionRows(db, tokenHash) : [];
  if (!row || row.endedAs) return { refusal: sessionRefusal(row?.endedAs ?? 'unknown_session') };
  const { deviceKey: key, deviceId: id, active, lastSeen, lastSyncedAt } = row;
  const account = Object.assign(row, { householdSpaces: JSON.parse(row.householdSpaces) });
  return { account, device: { key, id, limited: !active, lastSeen, lastSyncedAt } };
}

/** Ends the device's earlier session and returns the token of a new one. Only its hash is stored. */
export async function startSession(trx, deviceKey) {
  const token = randomToken();
  await trx
    .updateTable('sessions')
    .set({ endedAs: 'signed_out' })
    .where('deviceKey', '=', deviceKey)
    .execute();
  await trx
    .insertInto('sessions')
    .values({ tokenHash: digestOf(token), deviceKey })
    .execute();
  return token;
}

/**
 * Runs `work(trx, account, device)` with the caller's household locked, and those of `alsoLock`.
 * The session is checked again under the lock, since a request can stall while its device is signed out.
 */
export const transactAs = (request, work, alsoLock = []) =>
  transact(request.server.db, async (trx) => {
    await lockHouseholds(trx, [request.account.id, ...alsoLock]);
    const { account, device, refusal } = await findSession(trx, request.tokenHash);
    if (refusal) throw refusal;
    return work(trx, account, device);
  });
