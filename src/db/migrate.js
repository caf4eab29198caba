import { MIGRATIONS } from './migrations/index.js';

export async function migrate(sqlite) {
  // FULL, so that a saved edit also outlives a flat battery. Browsers have no WAL and ignore that request.
  await sqlite.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  const { user_version: done } = await sqlite.getFirstAsync('PRAGMA user_version');
  if (done >= MIGRATIONS.length) return;
  await sqlite.withTransactionAsync(() =>
    sqlite.execAsync([...MIGRATIONS.slice(done), `PRAGMA user_version = ${MIGRATIONS.length}`].join(';\n')),
  );
}
