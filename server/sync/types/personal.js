import { LIMITS } from '../../../src/domain/limits.js';
import { preparedAmong } from '../../db/bulk.js';
import { APPLIED, FORBIDDEN, LOST, overLimit, settle } from '../conflicts.js';
import { enterFeed, feedSource, PERSONAL_FEED } from '../feeds.js';
import { Versions } from '../versions.js';

const TABLE = 'personalRecords';

const findRecords = preparedAmong((db, ids, type) =>
  db
    .selectFrom(TABLE)
    .select(['id', 'ownerId', 'writtenBy', 'body'])
    .where('type', '=', type)
    .where('id', 'in', ids),
);

const isLive = (record) => Number(record !== undefined && !record.deleted);

class PersonalStore {
  constructor(push, kind) {
    this.push = push;
    this.kind = kind;
    this.versions = new Versions((ids) => findRecords(push.trx, ids, kind.type));
  }

  #idOf(record) {
    return this.kind.idOf(record, this.push.account.id);
  }

  async load(records) {
    await this.versions.load(records.map((record) => this.#idOf(record)));
    if (!this.kind.limit || records.length === 0) return;
    const { count } = await this.push.trx
      .selectFrom(TABLE)
      .select((eb) => eb.fn.countAll().as('count'))
      .where((eb) => eb.and({ type: this.kind.type, ownerId: this.push.account.id, deleted: 0 }))
      .executeTakeFirstOrThrow();
    this.liveCount = count;
  }

  readable(record) {
    const stored = this.versions.get(this.#idOf(record));
    return stored?.ownerId === this.push.account.id ? stored.record : undefined;
  }

  apply(sent, base) {
    const { account, deviceKey } = this.push;
    const { ownerField, limit, list, decide } = this.kind;
    const id = this.#idOf(sent);
    const stored = this.versions.get(id);
    if ((ownerField && sent[ownerField] !== account.id) || (stored && stored.ownerId !== account.id))
      return FORBIDDEN;

    const { winner, loser } = decide(sent, base, stored, this.push);
    if (!winner) return loser ? LOST : APPLIED;
    if (limit) {
      const added = isLive(winner) - isLive(stored?.record);
      if (added > 0 && this.liveCount >= limit) return overLimit(list, limit);
      this.liveCount += added;
    }
    this.versions.set(id, { record: winner, ownerId: account.id, writtenBy: deviceKey });
    return APPLIED;
  }

  async save() {
    const { type, list } = this.kind;
    const rows = this.versions.changedRows(({ record, ownerId, writtenBy }, id) => ({
      ...{ type, id, ownerId, writtenBy },
      position: 0,
      deleted: 1 - isLive(record),
      body: JSON.stringify(record),
    }));
    if (list) await enterFeed(this.push.trx, PERSONAL_FEED, rows, 'ownerId');
    await this.versions.write(this.push.trx, TABLE, rows, ['type', 'id']);
  }
}

/**
 * A type whose records belong to one person. With no `list` it travels in the profile, and with no `idOf`
 * each person has one.
 */
function personalType(options) {
  const kind = { idOf: (record, accountId) => accountId, decide: settle, ...options };
  const narrow = (query) => query.where('type', '=', kind.type);
  return {
    sources: kind.list
      ? [feedSource({ list: kind.list, feed: PERSONAL_FEED, table: TABLE, idColumn: 'ownerId', narrow })]
      : [],
    open: (push) => new PersonalStore(push, kind),
  };
}

export const templateType = personalType({
  type: 'template',
  list: 'templates',
  ownerField: 'ownerId',
  limit: LIMITS.templates,
  idOf: (template) => template.id,
});

export const badgeType = personalType({
  type: 'badge',
  list: 'badges',
  ownerField: 'userId',
  idOf: (badge, accountId) => `${accountId} ${badge.code}`,
  // Earned once and never withdrawn.
  decide: (badge, base, stored, { now }) =>
    stored ? {} : { winner: { ...badge, earnedAt: Math.min(badge.earnedAt, now) } },
});

export const settingsType = personalType({ type: 'settings' });

export const progressType = personalType({ type: 'progress' });
