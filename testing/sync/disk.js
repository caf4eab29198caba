import Database from 'better-sqlite3';
import { openNodeSqlite } from '../nodeSqlite.js';

const FULL = 2;

/** A phone's database, which outlives a kill. As under WAL, a power cut can undo the commits since the last flush. */
export class Disk {
  #db = new Database(':memory:');
  /** The database as it was before each of those commits. */
  #unflushed = [];

  /** Ends what an earlier launch left open. */
  connect() {
    const db = this.#db;
    if (db.inTransaction) db.exec('ROLLBACK');
    const rowsChanged = () => db.prepare('SELECT total_changes()').pluck().get();
    let begun;

    const sqlite = openNodeSqlite(db);
    const { execAsync } = sqlite;
    sqlite.execAsync = async (sql) => {
      if (sql === 'BEGIN') {
        const flushes = db.pragma('synchronous', { simple: true }) === FULL;
        begun = { rows: rowsChanged(), image: flushes ? null : db.serialize() };
      }
      await execAsync(sql);
      // A commit that changed nothing flushes nothing.
      if (sql !== 'COMMIT' || rowsChanged() === begun.rows) return;
      this.#unflushed = begun.image ? [...this.#unflushed, begun.image] : [];
    };
    return sqlite;
  }

  /** The system writes everything out by itself in the end. */
  flush() {
    this.#unflushed = [];
  }

  /** `choose` picks one of the states that a cut can leave, oldest first. Tells whether anything was lost. */
  cutPower(choose = ([oldest]) => oldest) {
    const image = choose(this.#unflushed);
    this.flush();
    if (!image) return false;
    this.close();
    this.#db = new Database(image);
    return true;
  }

  holds(text) {
    return this.#db.exec('VACUUM').serialize().includes(text);
  }

  close() {
    this.#db.close();
  }
}
