import { insertRows } from '../db/bulk.js';

/** The stored versions that one push works on, by id: read in bulk, changed in memory, written in bulk. */
export class Versions {
  #stored = new Map();
  #changed = new Map();

  /** `findRows(ids)` reads the rows, and `versionOf` turns one into `{ record, … }`. */
  constructor(findRows, versionOf = (row) => ({ ...row, record: JSON.parse(row.body) })) {
    this.findRows = findRows;
    this.versionOf = versionOf;
  }

  add(rows) {
    for (const row of rows) this.#stored.set(row.id, this.versionOf(row));
  }

  async load(ids) {
    const unread = ids.filter((id) => !this.#stored.has(id));
    for (const id of unread) this.#stored.set(id, undefined);
    this.add(await this.findRows(unread));
  }

  get(id) {
    return this.#changed.get(id) ?? this.#stored.get(id);
  }

  set(id, version) {
    this.#changed.set(id, version);
  }

  changedRows(rowOf) {
    return Array.from(this.#changed, ([id, version]) => rowOf(version, id));
  }

  /** New rows are plain inserts, so that an id that another account took meanwhile is never replaced. */
  async write(trx, table, rows, keyColumns = ['id']) {
    const isNew = (row) => this.#stored.get(row.id) === undefined;
    await insertRows(trx, table, rows.filter(isNew));
    await insertRows(
      trx,
      table,
      rows.filter((row) => !isNew(row)),
      keyColumns,
    );
  }
}
