import { gzip as compress } from 'pako/browser/deflate';

export const DEFAULT_TIMEOUT_MS = 15_000;
// Once the server has begun to answer, a slow line gets longer to finish.
const BODY_PATIENCE = 4;
// A shorter body fits in one packet, so compressing it would only cost time.
const GZIP_FROM = 1200;

/** `unreachable` means that our server gave no verdict, so the call is worth repeating later. */
export class ApiError extends Error {
  constructor({ status = 0, code, message, body = null, unreachable = false, cause }) {
    super(message, { cause });
    Object.assign(this, { name: 'ApiError', status, code, body, unreachable });
  }
}

/** Such as a Wi-Fi portal's page or a proxy's error. */
export const foreignReply = (status, cause) =>
  new ApiError({
    status,
    code: 'foreign_reply',
    message: 'The reply did not come from the Expiry Tracker server.',
    unreachable: true,
    cause,
  });

/** A body as it goes on the wire. Give the result to `request` as `encoded` to do this work ahead of time. */
export function encodeBody({ body, contentType, gzip }) {
  if (body === undefined) return { headers: {} };
  if (body instanceof Uint8Array) {
    return { body, headers: { 'content-type': contentType ?? 'application/octet-stream' } };
  }
  const text = JSON.stringify(body);
  const headers = { 'content-type': 'application/json' };
  if (!gzip || text.length < GZIP_FROM) return { body: text, headers };
  return {
    body: compress(text, { level: 3 }),
    headers: { ...headers, 'content-encoding': 'gzip' },
  };
}

function decode(status, text) {
  if (status === 204) return null;
  let body;
  try {
    body = JSON.parse(text);
  } catch (cause) {
    throw foreignReply(status, cause);
  }
  if (status >= 200 && status < 300) return body;
  if (typeof body?.error?.code !== 'string') throw foreignReply(status);
  const { code, message } = body.error;
  throw new ApiError({ status, code, message, body, unreachable: status >= 500 || status === 429 });
}

/** The one way to call our server: adds the token, gives up in time, and throws only ApiError. */
export function createRequest({ baseUrl, getToken, fetch }) {
  async function exchange(path, init, timeoutMs) {
    const controller = new AbortController();
    const giveUpIn = (ms) => setTimeout(() => controller.abort(), ms);
    let timer = giveUpIn(timeoutMs);
    try {
      const response = await fetch(`${baseUrl}${path}`, { ...init, signal: controller.signal });
      clearTimeout(timer);
      timer = giveUpIn(timeoutMs * BODY_PATIENCE);
      return { status: response.status, text: await response.text() };
    } catch (cause) {
      const [code, message] = controller.signal.aborted
        ? ['timeout', 'The server took too long to answer.']
        : ['no_connection', 'The server could not be reached.'];
      throw new ApiError({ code, message, unreachable: true, cause });
    } finally {
      clearTimeout(timer);
    }
  }

  return async function request(path, { method = 'GET', timeoutMs = DEFAULT_TIMEOUT_MS, ...content } = {}) {
    const encoded = content.encoded ?? encodeBody(content);
    const token = await getToken();
    const headers = { ...encoded.headers, ...(token && { authorization: `Bearer ${token}` }) };
    const { status, text } = await exchange(path, { method, headers, body: encoded.body }, timeoutMs);
    return decode(status, text);
  };
}
