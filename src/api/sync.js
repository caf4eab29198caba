import { DEFAULT_TIMEOUT_MS, encodeBody, foreignReply } from './request.js';

// A full push gets about another minute, enough for a poor mobile line.
const UPLOAD_MS_PER_CHANGE = 30;

function ours(reply, hasOurShape) {
  if (Number.isFinite(reply?.serverTime) && hasOurShape(reply)) return reply;
  throw foreignReply(200);
}

export const syncCalls = (request) => ({
  /** Packs the changes now, and returns the function that sends them. */
  preparePush({ cursor, changes }) {
    const encoded = encodeBody({ body: { cursor, changes }, gzip: true });
    const timeoutMs = DEFAULT_TIMEOUT_MS + changes.length * UPLOAD_MS_PER_CHANGE;
    return async () => {
      const reply = await request('/sync', { method: 'POST', encoded, timeoutMs });
      return ours(reply, ({ results }) => changes.every(({ id }, index) => results?.[index]?.id === id));
    };
  },

  async pull(since) {
    const reply = await request(since ? `/sync?since=${encodeURIComponent(since)}` : '/sync');
    return ours(reply, ({ cursor, profile, spaces }) => cursor && profile && Array.isArray(spaces));
  },
});
