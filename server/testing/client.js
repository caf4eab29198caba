import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

const LISTS = ['items', 'removed', 'templates', 'activity', 'badges'];

/** `call(method, path, body, headers)` → `{ status, body, headers }`. Bytes and text are sent as they are. */
export function callerAt(url, token) {
  return async (method, path, body, headers) => {
    const isRaw = typeof body === 'string' || body instanceof Uint8Array;
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      body: isRaw ? body : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json') && bytes.length > 0;
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(bytes) : bytes };
  };
}

export async function bodyOf(answer) {
  const { status, body } = await answer;
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

/** Sync calls with a session's token. */
export function clientAt(url, token) {
  const call = callerAt(url, token);

  /** Takes `{ type, record, base?, id? }` and returns the results. */
  async function push(changes) {
    const complete = changes.map((change) => ({ id: randomUUID(), base: null, ...change }));
    return (await bodyOf(call('POST', '/sync', { changes: complete }))).results;
  }

  /** Every page after `since`, joined into one. */
  async function pull(since = '') {
    const page = await bodyOf(call('GET', `/sync?since=${since}`));
    if (!page.more) return page;
    const rest = await pull(page.cursor);
    return { ...rest, ...Object.fromEntries(LISTS.map((list) => [list, [...page[list], ...rest[list]]])) };
  }

  const save = async (type, record, base = null) => (await push([{ type, record, base }]))[0];
  return { call, push, pull, save };
}

/** Signs in with an ID token. The client also has `id`, `token`, `profile`, `device` and its `home` space. */
export async function signInAt(url, idToken, device = { id: randomUUID(), name: 'Phone' }) {
  const session = await bodyOf(callerAt(url)('POST', '/auth/google', { idToken, device }));
  const client = clientAt(url, session.token);
  const spaces = session.deviceLimitReached ? [] : (await bodyOf(client.call('GET', '/sync'))).spaces;
  const home = spaces.find((space) => space.ownerId === session.profile.id && space.name === 'Home');
  return { ...session, ...client, id: session.profile.id, device, home };
}
