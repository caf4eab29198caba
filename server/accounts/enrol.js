import { createHmac } from 'node:crypto';
import { DEFAULT_SPACE } from '../../src/domain/choices.js';
import { LOCAL_ISSUER } from '../auth/localIdentity.js';
import { signOutDevices } from '../devices/devices.js';
import { HttpError } from '../http/errors.js';
import { lockHouseholds } from './accounts.js';

/** A UUID that is the same whenever it is made from the same secret and parts. */
function derivedId(secret, ...parts) {
  const hex = createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

// Derived, so that an account made after a backup gets its id back after a restore, and with it the
// records on its phones. A deleted account's id is never given out again.
async function newAccountId(trx, secret, { issuer, subject }) {
  for (let generation = 0; ; generation += 1) {
    const id = derivedId(secret, issuer, subject, generation);
    if (!(await trx.selectFrom('deletedAccounts').select('id').where('id', '=', id).executeTakeFirst()))
      return id;
  }
}

async function createAccount(trx, person, now) {
  const { secret } = await trx.selectFrom('server').select('secret').executeTakeFirstOrThrow();
  const id = await newAccountId(trx, secret, person);
  // A local account keeps its id when Google takes it over.
  const holder = await trx.selectFrom('accounts').select('issuer').where('id', '=', id).executeTakeFirst();
  if (holder && holder.issuer !== person.issuer) {
    const message =
      'This account now signs in with Google. Ask whoever runs the server to turn Google sign-in on.';
    throw new HttpError(409, 'google_account', message);
  }
  await trx
    .insertInto('accounts')
    .values({ id, ...person, createdAt: now })
    .execute();
  await trx
    .insertInto('spaces')
    .values({ id: derivedId(secret, id), ...DEFAULT_SPACE, ownerId: id, createdAt: now, updatedAt: 0 })
    .execute();
  return id;
}

const findAccount = (trx, match) =>
  trx
    .selectFrom('accounts')
    .select('id')
    .where((eb) => eb.and(match))
    .executeTakeFirst();

/** The id of the account of a verified `{ issuer, subject, email, displayName }`, made if need be, and locked. */
export async function enrol(trx, person, now) {
  const known = await findAccount(trx, { issuer: person.issuer, subject: person.subject });
  const account = known ?? (await findAccount(trx, { issuer: LOCAL_ISSUER, email: person.email }));
  if (!account) return createAccount(trx, person, now);

  await lockHouseholds(trx, [account.id]);
  const { numUpdatedRows } = await trx
    .updateTable('accounts')
    .set(person)
    .where('id', '=', account.id)
    .executeTakeFirst();
  // Deleted while this waited for the lock.
  if (!numUpdatedRows) return createAccount(trx, person, now);
  // Local sign-in never proved the address, so whoever used it loses the account to its real owner.
  if (!known) await signOutDevices(trx, { accountId: account.id });
  return account.id;
}
