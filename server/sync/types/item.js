import { LIMITS } from '../../../src/domain/limits.js';
import { featuresOf } from '../../../src/domain/tiers.js';
import { insertRows, preparedAmong, rowsById } from '../../db/bulk.js';
import { APPLIED, GATED, LOST, overLimit, settle } from '../conflicts.js';
import { enterFeed, feedSource, SPACE_FEED } from '../feeds.js';
import { Versions } from '../versions.js';

const PURGED = { status: 410, code: 'purged' };

const findItems = rowsById('items', ['id', 'authorId', 'writtenBy', 'purgeFrom', 'body']);

const findPhotos = preparedAmong((db, handles) =>
  db.selectFrom('photos').select(['handle', 'uploaderId']).where('handle', 'in', handles),
);

const findPhotoUses = preparedAmong((db, handles) => {
  const usesIn = (table) =>
    db.selectFrom(table).select(['photoHandle', 'spaceId']).where('photoHandle', 'in', handles);
  return usesIn('items').union(usesIn('activity'));
});

const clearRemovalsOnArrival = preparedAmong((db, ids) => {
  const arrivals = db.selectFrom('items').select(['spaceId', 'id']).where('id', 'in', ids);
  return db.deleteFrom('removals').where((eb) => eb(eb.refTuple('spaceId', 'itemId'), 'in', arrivals));
});

const liveIn = (item) => (item && !item.deleted ? item.spaceId : null);

const rowOf = ({ record, authorId, writtenBy, purgeFrom }) => ({
  id: record.id,
  spaceId: record.spaceId,
  position: 0,
  authorId,
  writtenBy,
  photoHandle: record.photoHandle,
  purgeFrom,
  body: JSON.stringify(record),
});

class ItemStore {
  /** For each item that moves, the spaces that it has left. */
  #spacesLeft = new Map();

  constructor(push) {
    this.push = push;
    this.versions = new Versions((ids) => findItems(push.trx, ids));
  }

  get #spaces() {
    return this.push.stores.space;
  }

  async load(records) {
    await this.versions.load(records.map((record) => record.id));
    const handles = records.map((record) => record.photoHandle).filter(Boolean);
    this.usablePhotos = new Set(await this.#usableAmong(handles));
  }

  /** Naming a photo gives access to it, so it must be the caller's upload or one that they can see already. */
  async #usableAmong(handles) {
    const { trx, account } = this.push;
    const photos = await findPhotos(trx, handles);
    const uses = await findPhotoUses(
      trx,
      photos.map((photo) => photo.handle),
    );
    return [
      ...photos.filter((photo) => photo.uploaderId === account.id).map((photo) => photo.handle),
      ...uses.filter((use) => this.#spaces.isVisible(use.spaceId)).map((use) => use.photoHandle),
    ];
  }

  readable({ id }) {
    const item = this.versions.get(id)?.record;
    return item && this.#spaces.isVisible(item.spaceId) ? item : undefined;
  }

  apply(sent, base) {
    const { account, stores } = this.push;
    const stored = this.versions.get(sent.id);
    const before = stored?.record;
    const refusal =
      (before && (this.#spaces.refusalToWriteIn(before.spaceId) ?? (before.purged && PURGED))) ||
      this.#spaces.refusalToWriteIn(sent.spaceId);
    if (refusal) return refusal;

    const oldPhoto = before?.photoHandle ?? null;
    const hasNewPhoto = sent.photoHandle !== null && sent.photoHandle !== oldPhoto;
    const isGated = hasNewPhoto && !featuresOf(account).photos;
    const dropsPhoto = isGated || (hasNewPhoto && !this.usablePhotos.has(sent.photoHandle));

    const { winner, loser } = settle(
      dropsPhoto ? { ...sent, photoHandle: oldPhoto } : sent,
      base,
      stored,
      this.push,
    );
    if (winner) {
      if (!this.#spaces.moveLiveItem(liveIn(before), liveIn(winner))) return overLimit('items', LIMITS.items);
      this.#store(winner, stored);
    }
    if (loser) stores.activity.keepOverwritten(loser, winner ? stored.authorId : account.id);
    if (loser && !winner) return LOST;
    return isGated ? GATED : APPLIED;
  }

  #store(record, stored) {
    const { account, deviceKey, now } = this.push;
    const purgeFrom = record.deleted ? (stored?.purgeFrom ?? now) : null;
    this.versions.set(record.id, { record, authorId: account.id, writtenBy: deviceKey, purgeFrom });
    if (stored && stored.record.spaceId !== record.spaceId) {
      const left = this.#spacesLeft.get(record.id) ?? new Set();
      left.add(stored.record.spaceId).delete(record.spaceId);
      this.#spacesLeft.set(record.id, left);
    }
  }

  async save() {
    const { trx } = this.push;
    const rows = this.versions.changedRows(rowOf);
    const removals = [...this.#spacesLeft].flatMap(([id, left]) =>
      [...left].map((spaceId) => ({ spaceId, itemId: id, body: JSON.stringify({ id, spaceId }) })),
    );
    await enterFeed(trx, SPACE_FEED, [...rows, ...removals], 'spaceId');
    await this.versions.write(trx, 'items', rows);
    await insertRows(trx, 'removals', removals, ['spaceId', 'itemId']);
    await clearRemovalsOnArrival(trx, this.#spacesLeft.keys());
  }
}

export const itemType = {
  sources: [
    feedSource({ list: 'items', feed: SPACE_FEED, table: 'items', idColumn: 'spaceId' }),
    feedSource({ list: 'removed', feed: SPACE_FEED, table: 'removals', idColumn: 'spaceId' }),
  ],
  open: (push) => new ItemStore(push),
};
