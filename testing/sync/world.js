import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { buildServer } from '../../server/app.js';
import { signIn } from '../../server/auth/routes.js';
import { readConfig } from '../../server/config.js';
import { transact } from '../../server/db/database.js';
import { startNewEpoch } from '../../server/db/epoch.js';
import { activeDevices, signOutOverLimit } from '../../server/devices/devices.js';
import { purge } from '../../server/purge.js';
import { setTier, temporaryFolder } from '../../server/testing/server.js';
import { copyTables, putTablesBack, readStored } from './serverTables.js';

const START = Date.UTC(2027, 0, 10, 10);

// Building a server costs more than a whole seed, so a process builds one and empties it for each world.
let time = START;
const folder = temporaryFolder();
process.once('exit', () => rmSync(folder, { recursive: true }));
const config = readConfig({ DATA_DIR: folder, LOG_LEVEL: 'silent', RATE_LIMIT: '0' });
const app = await buildServer({ ...config, sqliteFile: ':memory:', now: () => time });
const { db } = app;
// Account ids are derived from this, and a seed needs the same ones on every run.
await db.updateTable('server').set({ secret: 'fixed' }).execute();
const empty = await copyTables(db);

async function deliver({ body, ...request }) {
  const reply = await app.inject({ ...request, body: body && Buffer.from(body) });
  return { status: reply.statusCode, text: reply.body };
}

async function takeOver(token) {
  const headers = { authorization: `Bearer ${token}` };
  const [oldPhone] = JSON.parse((await deliver({ url: '/devices', headers })).text).devices;
  const { text } = await deliver({ method: 'POST', url: `/devices/${oldPhone.id}/signout`, headers });
  assert.equal(JSON.parse(text).deviceLimitReached, false, text);
}

const addMember = (familyId, userId, role = 'member') =>
  db.insertInto('familyMembers').values({ familyId, userId, role, joinedAt: time }).execute();

const removeMember = (familyId, userId) =>
  transact(db, async (trx) => {
    await trx
      .deleteFrom('familyMembers')
      .where('userId', '=', userId)
      .where('familyId', '=', familyId)
      .execute();
    const [kept] = (await activeDevices(trx, userId)).sort((a, b) => a.id.localeCompare(b.id));
    await signOutOverLimit(trx, userId, kept?.key);
  });

/** The real server, empty, on a clock that moves only when told to. It replaces the previous world. */
export async function openWorld({ newId = randomUUID, pageRows = config.pageRows } = {}) {
  await putTablesBack(db, empty);
  time = START;
  app.config.pageRows = pageRows;

  return {
    newId,
    deliver,
    takeOver,
    addMember,
    removeMember,
    now: () => time,
    advance(ms) {
      time += ms;
    },
    signIn(name, deviceId) {
      const email = `${name.toLowerCase()}@example.com`;
      const person = { issuer: 'https://example.com', subject: name, email, displayName: name };
      return transact(db, (trx) => signIn(trx, person, { id: deviceId, name: 'Phone' }, time));
    },
    setTier: (userId, tier) => setTier(db, userId, tier),
    async startFamily(ownerId) {
      const id = newId();
      await db.insertInto('families').values({ id, ownerId, createdAt: time }).execute();
      await addMember(id, ownerId, 'owner');
      return id;
    },
    stored: () => readStored(db),
    purge: () => purge(db, time),
    backup: () => copyTables(db),
    async restore(backup) {
      await putTablesBack(db, backup);
      await startNewEpoch(db);
    },
  };
}
