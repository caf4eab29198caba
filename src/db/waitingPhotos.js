export const readWaitingPhotos = (sqlite) =>
  sqlite.getAllAsync('SELECT item_id AS itemId, bytes FROM waiting_photos');

export const hasWaitingPhotos = async (sqlite) =>
  Boolean(await sqlite.getFirstAsync('SELECT 1 FROM waiting_photos'));

export const saveWaitingPhoto = (sqlite, itemId, bytes) =>
  sqlite.runAsync('INSERT OR REPLACE INTO waiting_photos (item_id, bytes) VALUES (?, ?)', [itemId, bytes]);

export const removeWaitingPhoto = (sqlite, itemId) =>
  sqlite.runAsync('DELETE FROM waiting_photos WHERE item_id = ?', [itemId]);
