import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readConfig } from '../config.js';
import { purge } from '../purge.js';
import { startServer } from '../start.js';
import { callerAt, signInAt } from './client.js';

export const temporaryFolder = () => mkdtempSync(join(tmpdir(), 'expiry-test-'));

/** The real time, until a test moves it. */
function movableClock() {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    advance(ms) {
      offset += ms;
    },
  };
}

export const setTier = (db, accountId, tier) =>
  db.updateTable('accounts').set({ tier }).where('id', '=', accountId).execute();

/** Puts the owner on a family plan with these members, and returns the family's id. */
export async function makeFamily(db, ownerId, memberIds, tier = 'family_plus') {
  const familyId = randomUUID();
  const joinedAt = Date.now();
  const roleOf = (userId) => (userId === ownerId ? 'owner' : 'member');
  const members = [ownerId, ...memberIds].map((userId) => ({
    familyId,
    userId,
    role: roleOf(userId),
    joinedAt,
  }));
  await setTier(db, ownerId, tier);
  await db.insertInto('families').values({ id: familyId, ownerId, createdAt: joinedAt }).execute();
  await db.insertInto('familyMembers').values(members).execute();
  return familyId;
}

/**
 * The real server on a free loopback port and a temporary data folder. `env` holds settings, `google` is
 * a provider from ./google.js, and any other option replaces that field of the config.
 */
export async function startTestServer({ env, google, ...overrides } = {}) {
  const folder = temporaryFolder();
  const clock = movableClock();
  const settings = { PORT: '0', LOG_LEVEL: 'silent', DATA_DIR: folder, ...google?.env, ...env };
  const server = await startServer({ ...readConfig(settings), now: clock.now, ...overrides });
  const { app, url } = server;

  return {
    ...server,
    db: app.db,
    env: settings,
    clock,
    call: callerAt(url),
    purge: () => purge(app.db, app.now()),
    setTier: (client, tier) => setTier(app.db, client.id, tier),
    makeFamily: (owner, members, tier) =>
      makeFamily(
        app.db,
        owner.id,
        members.map((member) => member.id),
        tier,
      ),

    /** The same name is the same account, on a new device unless one is given. */
    async signIn(
      name = 'Owner',
      { email = `${name.toLowerCase().replaceAll(' ', '.')}@example.com`, device, tier } = {},
    ) {
      const idToken = await (google ?? app.identity).issueIdToken({ name, email });
      const client = await signInAt(url, idToken, device);
      if (tier) await setTier(app.db, client.id, tier);
      return client;
    },

    async close() {
      await server.close();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
