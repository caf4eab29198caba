import { HttpError } from '../http/errors.js';
import { forgetOverwritten, rewriteItems } from '../sync/rewrite.js';

async function refuseIfFamilyDependsOn(trx, account) {
  if (account.familyOwnerId !== account.id) return;
  const member = await trx
    .selectFrom('familyMembers')
    .select('userId')
    .where('familyId', '=', account.familyId)
    .where('userId', '!=', account.id)
    .executeTakeFirst();
  if (member) throw new HttpError(409, 'family_owner', 'Transfer or dissolve your family first.');
}

/** The person's photos go with the account, so items in other people's spaces stop naming them. */
async function detachPhotos(trx, accountId, ownSpaces) {
  const rows = await trx
    .selectFrom('items')
    .select(['id', 'spaceId', 'body'])
    .where('photoHandle', 'in', trx.selectFrom('photos').select('handle').where('uploaderId', '=', accountId))
    .where('spaceId', 'not in', ownSpaces)
    .execute();
  await rewriteItems(trx, rows, (item) => ({ ...item, photoHandle: null, updatedAt: item.updatedAt + 1 }));
}

/** An entry goes once neither its author nor its space is left to read it. */
async function removeUnreadActivity(trx, accountId, ownSpaces) {
  const author = trx.selectFrom('accounts').select('id').whereRef('accounts.id', '=', 'activity.userId');
  const space = trx.selectFrom('spaces').select('id').whereRef('spaces.id', '=', 'activity.spaceId');
  await trx
    .deleteFrom('activity')
    .where('spaceId', 'in', ownSpaces)
    .where(({ not, exists }) => not(exists(author.where('accounts.id', '!=', accountId))))
    .execute();
  await trx
    .deleteFrom('activity')
    .where('userId', '=', accountId)
    .where(({ not, exists }) => not(exists(space)))
    .execute();
}

/** Removes everything of a locked account except what it added to other people's spaces. */
export async function deleteAccount(trx, account) {
  const { id } = account;
  await refuseIfFamilyDependsOn(trx, account);

  const ownSpaces = trx.selectFrom('spaces').select('id').where('ownerId', '=', id);
  const ownDevices = trx.selectFrom('devices').select('key').where('accountId', '=', id);
  await detachPhotos(trx, id, ownSpaces);
  await trx
    .updateTable('sessions')
    .set({ endedAs: 'account_deleted' })
    .where('deviceKey', 'in', ownDevices)
    .execute();

  // Former members keep their own entries, which their streaks rest on, but no copies of the items.
  const inOwnSpaces = trx.selectFrom('activity').where('spaceId', 'in', ownSpaces).where('userId', '!=', id);
  await forgetOverwritten(trx, inOwnSpaces);
  await removeUnreadActivity(trx, id, ownSpaces);

  await trx.deleteFrom('changes').where('accountId', '=', id).execute();
  await trx.deleteFrom('invites').where('email', '=', account.email).execute();
  await trx.deleteFrom('accounts').where('id', '=', id).execute();
  await trx.insertInto('deletedAccounts').values({ id }).execute();
}
