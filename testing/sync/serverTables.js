import { sql } from 'kysely';

const query = async (db, text) => (await sql.raw(text).execute(db)).rows;

export async function copyTables(db) {
  const tables = await query(
    db,
    `select name from sqlite_schema where type = 'table' and name not like 'kysely%'`,
  );
  const copy = new Map();
  for (const { name } of tables) copy.set(name, await db.selectFrom(name).selectAll().execute());
  return copy;
}

export const putTablesBack = (db, copy) =>
  db.transaction().execute(async (trx) => {
    await query(trx, 'pragma defer_foreign_keys = on');
    for (const name of copy.keys()) await query(trx, `delete from "${name}"`);
    for (const [name, rows] of copy) if (rows.length > 0) await trx.insertInto(name).values(rows).execute();
  });

const SPACE = `json_object('id', id, 'name', name, 'icon', icon, 'ownerId', ownerId, 'familyId', familyId,
  'createdAt', createdAt, 'updatedAt', updatedAt, 'deleted', json(iif(deleted, 'true', 'false')))`;

const PAIRS = {
  spaces: [`id, ${SPACE}`, 'spaces'],
  items: ['id, json(body)', 'items'],
  activity: ['id, json(body)', 'activity'],
  templates: ['id, json(body)', `personalRecords where type = 'template'`],
  reminderHours: [`id, body ->> 'reminderHour'`, `personalRecords where type = 'settings'`],
  familyOf: ['userId, familyId', 'familyMembers'],
};

const READ_ALL = `select ${Object.entries(PAIRS).map(
  ([name, [pair, rows]]) => `(select json_group_array(json_array(${pair})) from ${rows}) as ${name}`,
)}`;

/** What the server holds, as Maps by id, straight from its tables. */
export async function readStored(db) {
  const [lists] = await query(db, READ_ALL);
  return Object.fromEntries(Object.entries(lists).map(([name, pairs]) => [name, new Map(JSON.parse(pairs))]));
}
