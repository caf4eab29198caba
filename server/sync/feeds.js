import { prepared } from '../db/prepared.js';

/** A person's feed and a space's feed are counted in `head` of these tables. */
export const PERSONAL_FEED = 'accounts';
export const SPACE_FEED = 'spaces';

const advance = (feed) =>
  prepared((db, id, count) =>
    db
      .updateTable(feed)
      .set((eb) => ({ head: eb('head', '+', count) }))
      .where('id', '=', id)
      .returning('head'),
  );

const ADVANCE = { [PERSONAL_FEED]: advance(PERSONAL_FEED), [SPACE_FEED]: advance(SPACE_FEED) };

/**
 * Gives each row the next place in the feed that its `idColumn` names. The counter's row stays locked
 * until commit, so feed order is commit order.
 */
export async function enterFeed(trx, feed, rows, idColumn, positionColumn = 'position') {
  const rowsByFeed = new Map();
  for (const row of rows) {
    if (!rowsByFeed.has(row[idColumn])) rowsByFeed.set(row[idColumn], []);
    rowsByFeed.get(row[idColumn]).push(row);
  }
  for (const id of [...rowsByFeed.keys()].sort()) {
    const entering = rowsByFeed.get(id);
    const [counter] = await ADVANCE[feed](trx, id, entering.length);
    // Activity can outlive its author or its space. Nobody reads that feed any more.
    const before = counter ? counter.head - entering.length : 0;
    entering.forEach((row, index) => {
      row[positionColumn] = before + index + 1;
    });
  }
}

export async function enterActivityFeeds(trx, rows) {
  await enterFeed(trx, PERSONAL_FEED, rows, 'userId', 'userPosition');
  await enterFeed(trx, SPACE_FEED, rows, 'spaceId', 'spacePosition');
}

/** The rows of `table` in one kind of feed, which a pull returns in `list`. */
export const feedSource = ({
  list,
  feed,
  table,
  idColumn,
  positionColumn = 'position',
  narrow = (query) => query,
}) => ({
  list,
  feed,
  rowsBetween: prepared((db, callerId, feedId, after, upTo, limit) =>
    narrow(db.selectFrom(table), callerId)
      .select([`${positionColumn} as position`, 'body'])
      .where(idColumn, '=', feedId)
      .where(positionColumn, '>', after)
      .where(positionColumn, '<=', upTo)
      .orderBy(positionColumn)
      .limit(limit),
  ),
});
