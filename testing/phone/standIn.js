import { gunzipSync } from 'node:zlib';
import { DEFAULT_SETTINGS, DEFAULT_SPACE } from '../../src/domain/choices.js';
import { featuresOf } from '../../src/domain/tiers.js';
import { device } from './device.js';

const CREATED_AT = Date.UTC(2025, 0, 1);

export const PROFILE = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'owner@example.com',
  displayName: 'Owner',
  tier: 'free',
  familyId: null,
  familyOwnerId: null,
  familyTier: null,
  ...DEFAULT_SETTINGS,
  updatedAt: 0,
  streakDays: 0,
  lastStreakDate: null,
  buddy: { mood: 'content', xp: 0 },
  progressUpdatedAt: 0,
  createdAt: CREATED_AT,
};

export const HOME = {
  id: '00000000-0000-4000-8000-000000000002',
  ...DEFAULT_SPACE,
  ownerId: PROFILE.id,
  familyId: null,
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  deleted: false,
};

const SUGGESTIONS = [
  { name: 'Whole milk', date: '2027-03-14', quantity: 2, unit: 'l', category: 'Food', confidence: 0.95 },
  { name: 'Cheddar', date: null, quantity: 1, unit: '', category: 'Food', confidence: 0.6 },
];

export const refusal = (status, code, message = code) =>
  new Response(JSON.stringify({ error: { code, message } }), { status });

function bodyOf({ body, headers = {} }) {
  if (headers['content-type'] !== 'application/json') return body;
  return JSON.parse(headers['content-encoding'] === 'gzip' ? gunzipSync(body).toString() : body);
}

/**
 * The backend for screen tests: a fixed profile, `deviceCount` other signed-in devices, and a sync that
 * accepts every change. Conflicts, access and tier gates are the real server's, and are tested there.
 */
export function createStandIn({ profile, deviceCount = 0, routes }) {
  const log = [];
  const latest = (type, from = 0) => [
    ...new Map(
      log
        .slice(from)
        .filter((change) => change.type === type)
        .map(({ record }) => [record.id ?? record.code, record]),
    ).values(),
  ];

  const standIn = {
    profile: { ...PROFILE, ...profile },
    deviceCount,
    /** Every request so far, as { route: 'POST /sync', body }. */
    calls: [],
    /** The newest version of each record of a type. */
    records: latest,
    /** Stores a record as another device would have. */
    store({ type, record }) {
      const { mood, xp, updatedAt, ...streak } = record;
      if (type === 'settings') Object.assign(standIn.profile, record);
      if (type === 'progress') {
        Object.assign(standIn.profile, streak, { buddy: { mood, xp }, progressUpdatedAt: updatedAt });
      }
      log.push({ type, record });
    },
  };
  standIn.store({ type: 'space', record: HOME });

  const deviceLimit = () => featuresOf(standIn.profile).devices;
  const account = () => ({
    profile: standIn.profile,
    deviceLimitReached: standIn.deviceCount >= deviceLimit(),
  });

  function deviceList() {
    const seen = { lastSeen: Date.now(), lastSyncedAt: Date.now() };
    const { deviceLimitReached } = account();
    const devices = Array.from({ length: standIn.deviceCount }, (_, index) => ({
      id: `other-${index + 1}`,
      name: `Other phone ${index + 1}`,
      current: false,
      ...seen,
    }));
    if (!deviceLimitReached) devices.unshift({ id: 'this', name: 'Test phone', current: true, ...seen });
    return { devices, limit: deviceLimit(), deviceLimitReached };
  }

  function pull({ query }) {
    if (account().deviceLimitReached) return refusal(403, 'device_limit');
    const from = Number(query.get('since'));
    return {
      cursor: String(log.length),
      more: false,
      serverTime: Date.now(),
      profile: standIn.profile,
      spaces: latest('space').filter((space) => !space.deleted),
      people: [{ id: standIn.profile.id, displayName: standIn.profile.displayName }],
      items: latest('item', from),
      removed: [],
      templates: latest('template', from),
      activity: latest('activity', from),
      badges: latest('badge', from),
    };
  }

  /** A test may add or replace a route. A handler returns the JSON body, or a Response. */
  standIn.routes = {
    'GET /auth/authorize': ({ query }) => {
      const location = `${query.get('redirect_uri')}?code=code&state=${query.get('state')}`;
      return new Response(null, { status: 302, headers: { location } });
    },
    'POST /auth/token': () => ({ access_token: 'access', token_type: 'Bearer', id_token: 'id-token' }),
    'POST /auth/google': () => ({ token: 'session-token', ...account() }),
    'POST /auth/signout': () => ({}),
    'DELETE /account': () => ({}),
    'GET /devices': deviceList,
    'PUT /devices/current': () => ({}),
    'POST /devices/:id/signout': () => {
      standIn.deviceCount -= 1;
      return deviceList();
    },
    'GET /sync': pull,
    'POST /sync': ({ body: { changes } }) => {
      changes.forEach(standIn.store);
      return { results: changes.map(({ id }) => ({ id, status: 200 })), serverTime: Date.now() };
    },
    'GET /billing': () => ({ tier: standIn.profile.tier, period: null, grantsEnabled: true }),
    'PUT /billing': ({ body: { tier } }) => {
      standIn.profile.tier = tier;
      return account();
    },
    'GET /family': () => ({ profile: standIn.profile, family: null, invitesForMe: [] }),
    'POST /media': () => ({ handle: `photo-${standIn.calls.length}` }),
    'POST /scans': () => ({ status: 'done', suggestions: SUGGESTIONS }),
    ...routes,
  };

  standIn.fetch = async (address, init = {}) => {
    if (!device.online) throw new Error('Network request failed');
    const url = new URL(address);
    const route = `${init.method ?? 'GET'} ${url.pathname}`;
    const body = bodyOf(init);
    standIn.calls.push({ route, body });
    const match = Object.keys(standIn.routes).find((pattern) =>
      new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`).test(route),
    );
    if (!match) console.error(`The stand-in has no route for ${route}.`);
    const reply = await standIn.routes[match]({ body, query: url.searchParams });
    return reply instanceof Response ? reply : new Response(JSON.stringify(reply));
  };

  return standIn;
}
