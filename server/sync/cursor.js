import { HttpError } from '../http/errors.js';
import { digestOf } from '../tokens.js';

// A cursor is the epoch and then, for each feed, a dot, the feed's tag and its position in base 36.
const TAG_LENGTH = 8;
const CURSOR_SHAPE = /^[\w-]{8}(\.[\w-]{8}[\da-z]{1,10})*$/;

export const feedTag = (kind, id) => digestOf(kind + id).slice(0, TAG_LENGTH);

export const writeCursor = (epoch, feeds) =>
  [epoch, ...feeds.map(({ tag, position }) => tag + position.toString(36))].join('.');

/** Positions by feed tag. No cursor means the start. */
export function readCursor(cursor, currentEpoch) {
  if (!cursor) return new Map();
  if (!CURSOR_SHAPE.test(cursor)) throw new HttpError(400, 'bad_cursor', 'The sync cursor cannot be read.');
  const [epoch, ...feeds] = cursor.split('.');
  if (epoch !== currentEpoch) {
    const start = { cursor: writeCursor(currentEpoch, []) };
    throw new HttpError(409, 'epoch_changed', 'The server was restored from a backup.', start);
  }
  return new Map(feeds.map((feed) => [feed.slice(0, TAG_LENGTH), parseInt(feed.slice(TAG_LENGTH), 36)]));
}
