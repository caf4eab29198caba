const MOST_SPARE_KEYS = 8;

/**
 * The cursor lives in AsyncStorage and the rows in SQLite, which share no transaction. So each cursor gets
 * a key of its own, and the rows' transaction names the key: a kill at any point leaves a matching pair.
 * Old keys go only after a flushed commit, so a power cut leaves one too.
 */
export function createCursor({ store, cursors }) {
  const read = async () => {
    const { cursorKey } = store.state();
    return (cursorKey && (await cursors.getItem(cursorKey))) || undefined;
  };

  /** Commits `work` together with the cursor `next`, or with none. A `repeatable` commit may skip the flush. */
  async function commitWith(next, work, { repeatable = false } = {}) {
    if (next && next === (await read())) return store.commit(work, { repeatable: () => repeatable });
    const { cursorKey, spareCursorKeys } = store.state();
    const oldKeys = [...spareCursorKeys, cursorKey].filter(Boolean);
    const keepsOldKeys = repeatable && oldKeys.length <= MOST_SPARE_KEYS;
    const newKey = next ? `sync-cursor:${store.newId()}` : null;
    if (newKey) await cursors.setItem(newKey, next);
    await store.commit(
      async (draft) => {
        await work(draft);
        Object.assign(draft.state, { cursorKey: newKey, spareCursorKeys: keepsOldKeys ? oldKeys : [] });
      },
      { repeatable: () => keepsOldKeys },
    );
    if (!keepsOldKeys) for (const key of oldKeys) await cursors.removeItem(key);
  }

  return { read, commitWith };
}
