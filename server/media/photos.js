import { HttpError } from '../http/errors.js';
import { canSee, SPACE_COLUMNS } from '../sync/spaces.js';
import { randomToken } from '../tokens.js';

export const MAX_WAITING_UPLOADS = 200;

// An overwritten version in an item's history keeps its photo, so that restoring it brings the photo back.
const NAMING_TABLES = ['items', 'activity'];

/** Matches the photos that no item names. */
export const isUnnamed = (eb) =>
  eb.and(
    NAMING_TABLES.map((table) =>
      eb.not(eb.exists(eb.selectFrom(table).select('id').whereRef('photoHandle', '=', 'photos.handle'))),
    ),
  );

const waitingUploadOf = (uploaderId) => (eb) => eb.and([eb('uploaderId', '=', uploaderId), isUnnamed(eb)]);

const noSuchPhoto = () => new HttpError(404, 'not_found', 'There is no such photo.');

export async function storePhoto(trx, uploaderId, bytes, now) {
  const waiting = await trx
    .selectFrom('photos')
    .select('handle')
    .where(waitingUploadOf(uploaderId))
    .execute();
  if (waiting.length >= MAX_WAITING_UPLOADS) {
    const message = `${MAX_WAITING_UPLOADS} uploads are not on an item yet. Try again later.`;
    throw new HttpError(429, 'too_many_uploads', message);
  }
  const handle = randomToken(16);
  await trx.insertInto('photos').values({ handle, uploaderId, createdAt: now, bytes }).execute();
  return handle;
}

/** Removes an upload that is on no item, and returns its bytes. */
export async function takeUpload(trx, uploaderId, handle) {
  const photo = await trx
    .deleteFrom('photos')
    .where('handle', '=', handle)
    .where(waitingUploadOf(uploaderId))
    .returning('bytes')
    .executeTakeFirst();
  if (!photo) throw noSuchPhoto();
  return photo.bytes;
}

/** The bytes, for whoever can see an item that names the photo. Until one does, only for its uploader. */
export async function photoFor(db, account, handle) {
  const [onItems, inHistory] = NAMING_TABLES.map((table) =>
    db.selectFrom(table).select('spaceId').where('photoHandle', '=', handle),
  );
  const spaces = await db
    .selectFrom('spaces')
    .select(SPACE_COLUMNS)
    .where('id', 'in', onItems.union(inHistory))
    .execute();
  const isOnVisibleItem = spaces.some((space) => canSee(space, account));
  const photo = await db
    .selectFrom('photos')
    .select('bytes')
    .where('handle', '=', handle)
    .$if(!isOnVisibleItem, (query) => query.where(waitingUploadOf(account.id)))
    .executeTakeFirst();
  if (!photo) throw noSuchPhoto();
  return photo.bytes;
}
