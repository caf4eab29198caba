import Database from 'better-sqlite3';
import { openNodeSqlite } from '../nodeSqlite.js';
import { device } from './device.js';

/** Real SQLite. Closing keeps the data, as a file would, so that a relaunch finds it. */
export async function openDatabaseAsync(name) {
  if (!device.databases.has(name)) device.databases.set(name, new Database(':memory:'));
  return { ...openNodeSqlite(device.databases.get(name)), closeAsync: async () => {} };
}

export async function deleteDatabaseAsync(name) {
  if (!device.databases.has(name)) throw new Error(`Database '${name}' not found`);
  device.databases.get(name).close();
  device.databases.delete(name);
}
