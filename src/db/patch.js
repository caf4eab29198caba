import { RECORD_TYPES, typeOfKey } from './recordTypes.js';

/** Deep equality of JSON values, whatever the order of their keys. */
export function isSame(a, b) {
  if (a === b) return true;
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return false;
  const keys = Object.keys(a);
  return keys.length === Object.keys(b).length && keys.every((key) => isSame(a[key], b[key]));
}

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
