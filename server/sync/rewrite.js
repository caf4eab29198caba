import { enterActivityFeeds, enterFeed, SPACE_FEED } from './feeds.js';

// The server's own edits. The rows re-enter their feeds, so that every phone gets the new version.

/** Replaces items `{ id, spaceId, body }` by `rewrite(item)`, which has no photo. A row written meanwhile stays. */
export async function rewriteItems(trx, rows, rewrite, columns = {}) {
  await enterFeed(trx, SPACE_FEED, rows, 'spaceId');
  for (const { id, position, body } of rows) {
    await trx
      .updateTable('items')
      .set({ ...columns, position, photoHandle: null, body: JSON.stringify(rewrite(JSON.parse(body))) })
      .where('id', '=', id)
      .where('body', '=', body)
      .execute();
  }
}

/** Empties the overwritten versions among the rows that a query on `activity` matches. */
export async function forgetOverwritten(trx, query) {
  const rows = await query
    .select(['id', 'userId', 'spaceId', 'body'])
    .where('overwrittenItemId', 'is not', null)
    .execute();
  await enterActivityFeeds(trx, rows);
  for (const { id, userPosition, spacePosition, body } of rows) {
    const emptied = JSON.stringify({ ...JSON.parse(body), overwritten: null });
    await trx
      .updateTable('activity')
      .set({ userPosition, spacePosition, overwrittenItemId: null, photoHandle: null, body: emptied })
      .where('id', '=', id)
      .execute();
  }
}
