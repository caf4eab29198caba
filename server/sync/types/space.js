import { LIMITS } from '../../../src/domain/limits.js';
import { canWriteIn, TIERS } from '../../../src/domain/tiers.js';
import { rowsById } from '../../db/bulk.js';
import { APPLIED, FORBIDDEN, GATED, LOST, overLimit, settle, stampedAfter } from '../conflicts.js';
import { canSee, SPACE_COLUMNS, spaceRecordOf } from '../spaces.js';
import { Versions } from '../versions.js';

const DELETED = { status: 403, code: 'space_deleted' };
const NOT_EMPTY = { status: 403, code: 'not_empty' };
const READ_ONLY = { status: 403, code: 'read_only' };

const findSpaces = rowsById('spaces', SPACE_COLUMNS);
const findFamilies = rowsById('families', ['id', 'ownerId']);

const versionOf = (row) => ({
  record: spaceRecordOf(row),
  writtenBy: row.writtenBy,
  liveItems: row.liveItems,
});

const rowOf = ({ record, writtenBy, liveItems }) => ({
  ...record,
  deleted: Number(record.deleted),
  writtenBy,
  liveItems,
});

/** Whatever the stamps say, a conflict never shares what one of its sides kept private. */
function settleSpace(record, base, stored, push) {
  const { winner, loser } = settle(record, base, stored, push);
  if (!loser || Boolean(record.familyId) === Boolean(stored.record.familyId)) return { winner, loser };
  return record.familyId ? { loser: record } : { winner: winner ?? stampedAfter(loser, stored.record) };
}

class SpaceStore {
  constructor(push) {
    this.push = push;
    this.versions = new Versions((ids) => findSpaces(push.trx, ids), versionOf);
  }

  async load(records) {
    const { trx, account } = this.push;
    const household = account.householdSpaces;
    this.versions.add(household);
    this.spaceCount = household.filter((space) => space.ownerId === account.id && !space.deleted).length;
    this.itemCounts = new Map();
    for (const { ownerId, liveItems } of household) this.#countForOwner(ownerId, liveItems);

    await this.versions.load(records.map((record) => record.id));
    const named = records.map((record) => record.familyId).filter((id) => typeof id === 'string');
    const families = await findFamilies(trx, named);
    this.familyOwners = new Map(families.map((family) => [family.id, family.ownerId]));
  }

  readable({ id }) {
    const space = this.versions.get(id)?.record;
    return space?.ownerId === this.push.account.id || this.isVisible(id) ? space : undefined;
  }

  apply(sent, base) {
    const { account, deviceKey } = this.push;
    const stored = this.versions.get(sent.id);
    const owners = [sent.ownerId, stored?.record.ownerId, this.familyOwners.get(sent.familyId)];
    if (owners.some((id) => id !== undefined && id !== account.id)) return FORBIDDEN;

    // A space stays private if its family is gone, or if sharing it needs a plan that the owner lacks.
    const hasFamily = this.familyOwners.has(sent.familyId);
    const isGated = hasFamily && !stored?.record.familyId && !TIERS[account.tier].family;
    const record = hasFamily && !isGated ? sent : { ...sent, familyId: null };

    const { winner, loser } = settleSpace(record, base, stored, this.push);
    if (stored?.record.deleted && (winner || loser)) return DELETED;
    if (winner) {
      const liveItems = stored?.liveItems ?? 0;
      if (winner.deleted && liveItems > 0) return NOT_EMPTY;
      const added = Number(!stored) - Number(winner.deleted);
      if (added > 0 && this.spaceCount >= LIMITS.spaces) return overLimit('spaces', LIMITS.spaces);
      this.spaceCount += added;
      this.versions.set(sent.id, { record: winner, writtenBy: deviceKey, liveItems });
    } else if (loser) return LOST;
    return isGated ? GATED : APPLIED;
  }

  save() {
    return this.versions.write(this.push.trx, 'spaces', this.versions.changedRows(rowOf));
  }

  isVisible(id) {
    const space = this.versions.get(id)?.record;
    return space !== undefined && canSee(space, this.push.account);
  }

  /** Why the caller may not write inside a space, if there is a reason. */
  refusalToWriteIn(id) {
    const { account } = this.push;
    const space = this.versions.get(id)?.record;
    if (!space || !canSee({ ...space, deleted: false }, account)) return FORBIDDEN;
    if (space.deleted) return DELETED;
    return canWriteIn(space, account) ? undefined : READ_ONLY;
  }

  /** Counts a live item out of one space and into another, either of which may be null, if there is room. */
  moveLiveItem(fromId, toId) {
    if (fromId === toId) return true;
    const [from, to] = [fromId, toId].map((id) => this.versions.get(id));
    const gainingOwner = to?.record.ownerId === from?.record.ownerId ? undefined : to?.record.ownerId;
    if (this.itemCounts.get(gainingOwner) >= LIMITS.items) return false;
    if (from) this.#countIn(from, -1);
    if (to) this.#countIn(to, 1);
    return true;
  }

  #countIn(version, added) {
    version.liveItems += added;
    this.versions.set(version.record.id, version);
    this.#countForOwner(version.record.ownerId, added);
  }

  #countForOwner(ownerId, added) {
    this.itemCounts.set(ownerId, (this.itemCounts.get(ownerId) ?? 0) + added);
  }
}

// Spaces come whole with every page, so they need no source.
export const spaceType = { sources: [], open: (push) => new SpaceStore(push) };
