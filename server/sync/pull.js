import { profileOf } from '../accounts/accounts.js';
import { findSession } from '../auth/sessions.js';
import { inSnapshot } from '../db/database.js';
import { prepared } from '../db/prepared.js';
import { feedTag, readCursor, writeCursor } from './cursor.js';
import { PERSONAL_FEED, SPACE_FEED } from './feeds.js';
import { canSee, spaceRecordOf } from './spaces.js';
import { RECORD_TYPES } from './types/index.js';

const SOURCES = Object.values(RECORD_TYPES).flatMap((type) => type.sources);
const LISTS = [...new Set(SOURCES.map((source) => source.list))];

const familyPeople = prepared((db, familyId) =>
  db
    .selectFrom('familyMembers')
    .innerJoin('accounts', 'accounts.id', 'familyMembers.userId')
    .select(['id', 'displayName'])
    .where('familyId', '=', familyId)
    .orderBy('joinedAt')
    .orderBy('id'),
);

const isBehind = (feed) => feed.position < feed.head;

/** What the caller may see, and how far their cursor has come in each feed. Spaces go first, for their items. */
function viewOf(account, since) {
  const positions = readCursor(since, account.epoch);
  const spaces = account.householdSpaces.filter((space) => canSee(space, account));
  function feedOf(kind, { id, head }) {
    const tag = feedTag(kind, id);
    const position = positions.get(tag);
    return { kind, id, tag, head, position: position <= head ? position : 0 };
  }
  return {
    account,
    spaces,
    feeds: [...spaces.map((space) => feedOf(SPACE_FEED, space)), feedOf(PERSONAL_FEED, account)],
  };
}

/** Reads on in a feed, as far as the first of its sources that fills `limit`, and moves its position there. */
async function readOn(db, feed, callerId, limit) {
  let upTo = feed.head;
  const found = [];
  for (const { list, rowsBetween } of SOURCES.filter((source) => source.feed === feed.kind)) {
    const rows = await rowsBetween(db, callerId, feed.id, feed.position, upTo, limit);
    if (rows.length === limit) upTo = rows.at(-1).position;
    found.push({ list, rows });
  }
  feed.position = upTo;
  return found.map(({ list, rows }) => ({ list, rows: rows.filter((row) => row.position <= upTo) }));
}

async function pageOf(db, { account, spaces, feeds }, { config, now }) {
  const bodies = Object.fromEntries(LISTS.map((list) => [list, []]));
  let room = config.pageRows;
  for (const feed of feeds.filter(isBehind)) {
    if (room <= 0) break;
    for (const { list, rows } of await readOn(db, feed, account.id, room)) {
      for (const row of rows) bodies[list].push(row.body);
      room -= rows.length;
    }
  }

  const { id, displayName, familyId } = account;
  const whole = JSON.stringify({
    cursor: writeCursor(account.epoch, feeds),
    more: feeds.some(isBehind),
    serverTime: now(),
    profile: profileOf(account),
    spaces: spaces.map(spaceRecordOf),
    people: familyId ? await familyPeople(db, familyId) : [{ id, displayName }],
  });
  // Records are stored as JSON, and go out without being parsed.
  return `${whole.slice(0, -1)},${LISTS.map((list) => `"${list}":[${bodies[list].join(',')}]`).join(',')}}`;
}

/** The next page after the cursor `since`, as JSON text. */
export async function readPage({ server: app, account, tokenHash }, since) {
  // Most polls find nothing new, and need no transaction.
  const glance = viewOf(account, since);
  if (!glance.feeds.some(isBehind)) return pageOf(app.db, glance, app);

  return inSnapshot(app.db, async (trx) => {
    const session = await findSession(trx, tokenHash);
    if (session.refusal) throw session.refusal;
    return pageOf(trx, viewOf(session.account, since), app);
  });
}
