import { isSame } from '../domain/isSame.js';
import { RECORD_TYPES, typeOfKey } from './recordTypes.js';

/** Notes that screens showed `before` under this key and should now show `after`. Either may be missing. */
export function showChange(patch, key, before, after) {
  const type = typeOfKey(key);
  const { list, hidden } = RECORD_TYPES[type];
  if (isSame(before ?? null, after ?? null)) return;
  if (!list) {
    patch[type] = after ?? null;
    return;
  }
  patch[list] ??= { put: [], drop: [] };
  if (after && !hidden?.(after)) patch[list].put.push(after);
  else patch[list].drop.push(key.slice(type.length + 1));
}
