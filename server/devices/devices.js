import { featuresOf } from '../../src/domain/tiers.js';
import { loadAccount } from '../accounts/accounts.js';
import { randomToken } from '../tokens.js';

// Whatever writes here expects the account to be locked, which makes the device limit atomic.

/** Most recently seen first. */
export const activeDevices = (db, accountId) =>
  db
    .selectFrom('devices')
    .select(['key', 'id', 'name', 'lastSeen', 'lastSyncedAt'])
    .where((eb) => eb.and({ accountId, active: 1 }))
    .orderBy('lastSeen', 'desc')
    .orderBy('key')
    .execute();

export const deviceLimitOf = async (db, accountId) => featuresOf(await loadAccount(db, accountId)).devices;

/** A device keeps its id, so signing in again on it finds the same row. Returns the row's key. */
export async function registerDevice(trx, accountId, { id, name }, now) {
  const { key } = await trx
    .insertInto('devices')
    .values({ key: randomToken(12), accountId, id, name, lastSeen: now })
    .onConflict((conflict) => conflict.columns(['accountId', 'id']).doUpdateSet({ name, lastSeen: now }))
    .returning('key')
    .executeTakeFirstOrThrow();
  return key;
}

/** Activates the device if the plan has room for it, and tells whether it is active now. */
export async function admitIfRoom(trx, accountId, deviceKey) {
  const active = await activeDevices(trx, accountId);
  if (active.some((device) => device.key === deviceKey)) return true;
  if (active.length >= (await deviceLimitOf(trx, accountId))) return false;
  await trx.updateTable('devices').set({ active: 1 }).where('key', '=', deviceKey).execute();
  return true;
}

/** Signs out the devices whose columns equal `match`, and tells whether there were any. */
export async function signOutDevices(trx, match) {
  const devices = await trx
    .updateTable('devices')
    .set({ active: 0, pushToken: null })
    .where((eb) => eb.and(match))
    .returning('key')
    .execute();
  for (const { key } of devices) {
    await trx.updateTable('sessions').set({ endedAs: 'signed_out' }).where('deviceKey', '=', key).execute();
  }
  return devices.length > 0;
}

/** After a change of plan or family. Keeps the device with `keptKey`, then the most recently seen. */
export async function signOutOverLimit(trx, accountId, keptKey) {
  const active = await activeDevices(trx, accountId);
  active.sort((a, b) => Number(b.key === keptKey) - Number(a.key === keptKey));
  for (const { key } of active.slice(await deviceLimitOf(trx, accountId))) await signOutDevices(trx, { key });
}
