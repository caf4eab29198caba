import { randomUUID } from 'node:crypto';
import { createRequest } from '../../src/api/request.js';
import { syncCalls } from '../../src/api/sync.js';
import { DEFAULT_SETTINGS } from '../../src/domain/choices.js';
import { LIMITS } from '../../src/domain/limits.js';

/** A whole item record from the few fields that matter to the caller. */
export const itemRecord = (fields) => ({
  id: randomUUID(),
  kind: 'expiry',
  renewalPeriod: 'none',
  quantity: 1,
  unit: '',
  category: '',
  location: '',
  priority: 'normal',
  notes: '',
  photoHandle: null,
  reminderOffsets: DEFAULT_SETTINGS.defaultOffsets,
  state: 'active',
  source: 'manual',
  startDate: null,
  anchorDay: null,
  closedOn: null,
  closedBy: null,
  updatedAt: Date.now(),
  deleted: false,
  ...fields,
});

/** Reaches a signed-in account through the same API as the app. */
export async function openAccount(url, token) {
  const request = createRequest({ baseUrl: url, getToken: () => token, fetch });
  const { push, pull } = syncCalls(request);
  const { profile, spaces } = await pull();

  /** Stores new records, given as { type, record }, and fails if the server refuses one. */
  async function store(entries) {
    for (let start = 0; start < entries.length; start += LIMITS.pushChanges) {
      const changes = entries
        .slice(start, start + LIMITS.pushChanges)
        .map((entry) => ({ id: randomUUID(), base: null, ...entry }));
      const { results } = await push({ changes });
      const refused = results.find(({ status }) => status !== 200);
      if (refused) throw new Error(`The server refused a record: ${JSON.stringify(refused)}`);
    }
  }

  return { profile, home: spaces.find((space) => space.ownerId === profile.id), request, store };
}
