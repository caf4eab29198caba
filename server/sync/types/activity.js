import { randomUUID } from 'node:crypto';
import { rowsById } from '../../db/bulk.js';
import { APPLIED, FORBIDDEN } from '../conflicts.js';
import { enterActivityFeeds, feedSource, PERSONAL_FEED, SPACE_FEED } from '../feeds.js';
import { Versions } from '../versions.js';

const findActivity = rowsById('activity', ['id', 'body']);

const rowOf = ({ record, photoHandle = null }) => ({
  id: record.id,
  userId: record.userId,
  userPosition: 0,
  spaceId: record.spaceId,
  spacePosition: 0,
  overwrittenItemId: record.overwritten && record.itemId,
  photoHandle,
  body: JSON.stringify(record),
});

class ActivityStore {
  constructor(push) {
    this.push = push;
    this.versions = new Versions((ids) => findActivity(push.trx, ids));
  }

  async load(records) {
    await this.versions.load(records.map((record) => record.id));
    await this.push.stores.item.versions.load(records.map((record) => record.itemId).filter(Boolean));
  }

  readable({ id }) {
    const { account, stores } = this.push;
    const entry = this.versions.get(id)?.record;
    return entry && (entry.userId === account.id || stores.space.isVisible(entry.spaceId))
      ? entry
      : undefined;
  }

  apply(sent) {
    const { account, stores, now } = this.push;
    const stored = this.versions.get(sent.id)?.record;
    if (sent.userId !== account.id || (stored && stored.userId !== account.id)) return FORBIDDEN;
    if (stored) return APPLIED;

    const refusal = stores.space.refusalToWriteIn(sent.spaceId);
    if (refusal) return refusal;
    const item = stores.item.versions.get(sent.itemId)?.record;
    if (item && !stores.space.isVisible(item.spaceId)) return FORBIDDEN;

    // An overwritten version goes when its item is purged, so it needs an item that still can be.
    const overwritten = item && !item.purged && sent.overwritten?.id === item.id ? sent.overwritten : null;
    this.versions.set(sent.id, { record: { ...sent, at: Math.min(sent.at, now), overwritten } });
    return APPLIED;
  }

  /** Puts the losing side of a conflict in the item's history, where only its author's space sees it. */
  keepOverwritten(item, authorId) {
    const record = {
      id: randomUUID(),
      itemId: item.id,
      spaceId: item.spaceId,
      userId: authorId,
      action: 'edited',
      at: item.updatedAt,
      day: new Date(item.updatedAt).toISOString().slice(0, 10),
      overwritten: item,
      undoes: null,
    };
    this.versions.set(record.id, { record, photoHandle: item.photoHandle });
  }

  async save() {
    const rows = this.versions.changedRows(rowOf);
    await enterActivityFeeds(this.push.trx, rows);
    await this.versions.write(this.push.trx, 'activity', rows);
  }
}

const source = { list: 'activity', table: 'activity' };

export const activityType = {
  sources: [
    feedSource({ ...source, feed: PERSONAL_FEED, idColumn: 'userId', positionColumn: 'userPosition' }),
    feedSource({
      ...source,
      feed: SPACE_FEED,
      idColumn: 'spaceId',
      positionColumn: 'spacePosition',
      narrow: (query, callerId) => query.where('userId', '!=', callerId),
    }),
  ],
  open: (push) => new ActivityStore(push),
};
