import { PostgresDialect } from 'kysely';
import { digestOf } from '../tokens.js';

// A statement with more values is a bulk one, whose text changes with their number.
const MOST_VALUES_WHEN_NAMED = 10;

/** PostgreSQL plans a named statement once per connection. Planning a poll costs far more than running it. */
const namingStatements = (Client) =>
  class extends Client {
    query(text, values) {
      const isNamed = values.length > 0 && values.length <= MOST_VALUES_WHEN_NAMED;
      return super.query({ text, values, name: isNamed ? digestOf(text) : undefined });
    }
  };

async function openPool(connectionString) {
  const { default: pg } = await import('pg');
  // Instants and counters fit a JavaScript number, which is also what SQLite returns.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    Client: namingStatements(pg.Client),
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
  });
  // Without listeners a dropped connection ends the process. The pool replaces it, and its query fails.
  const report = (error) => process.emitWarning(`A PostgreSQL connection was lost: ${error.message}`);
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', report));
  return pool;
}

export const postgresDialect = (url) => new PostgresDialect({ pool: () => openPool(url) });
