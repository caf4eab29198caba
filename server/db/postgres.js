import { PostgresDialect } from 'kysely';

async function openPool(connectionString) {
  const { default: pg } = await import('pg');
  // Instants and counters fit a JavaScript number, which is also what SQLite returns.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // Without listeners a dropped connection ends the process. The pool replaces it, and its query fails.
  const report = (error) => process.emitWarning(`A PostgreSQL connection was lost: ${error.message}`);
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', report));
  return pool;
}

export const postgresDialect = (url) => new PostgresDialect({ pool: () => openPool(url) });
