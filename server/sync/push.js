import { openChangeLog } from './changes.js';
import { saysTheSame } from './conflicts.js';
import { RECORD_TYPES } from './types/index.js';

/**
 * Applies changes from `readChange` in order and returns their results. `context` is
 * `{ trx, account, deviceKey, now }`, with the account's household locked.
 */
export async function applyChanges(context, changes) {
  const stores = {};
  const push = { ...context, stores };
  const log = await openChangeLog(push, changes);
  for (const [name, type] of Object.entries(RECORD_TYPES)) {
    stores[name] = type.open(push);
    const ofType = changes.filter((change) => change.type === name && change.record);
    await stores[name].load(ofType.map((change) => change.record));
  }

  const results = changes.map(({ id, key, type, base, sent, record, refusal }) => {
    const { status, code, message } = log.once(key, () => refusal ?? stores[type].apply(record, base));
    const stored = record && stores[type].readable(record);
    return { id, status, code, message, record: stored && !saysTheSame(sent, stored) ? stored : undefined };
  });

  for (const store of Object.values(stores)) await store.save();
  await log.save();
  return results;
}
