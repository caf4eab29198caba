import { after, before, describe } from 'node:test';
import { skipWithoutPostgres, startPostgres } from './postgres.js';
import { startTestServer } from './server.js';

const starter = (newDatabase) => async (t, options) => {
  const server = await startTestServer({ ...options, env: { ...(await newDatabase()), ...options?.env } });
  t.after(server.close);
  return server;
};

/** As `onEachDatabase`, for what only PostgreSQL can do. */
export function onPostgres(title, defineTests) {
  describe(`${title} on PostgreSQL`, { skip: skipWithoutPostgres }, () => {
    let postgres;
    before(async () => {
      postgres = await startPostgres();
    });
    after(() => postgres?.stop());
    const newDatabase = async () => ({ DATABASE_URL: await postgres.createDatabase() });
    defineTests(starter(newDatabase), newDatabase);
  });
}

/**
 * Defines the same tests on SQLite and PostgreSQL. `defineTests` gets `start(t, options)`, which gives a
 * server on an empty database until the test ends, and `newDatabase()`, which gives the settings for one.
 */
export function onEachDatabase(title, defineTests) {
  const newDatabase = async () => ({});
  describe(`${title} on SQLite`, () => defineTests(starter(newDatabase), newDatabase));
  onPostgres(title, defineTests);
}
