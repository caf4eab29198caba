/**
 * The cursor lives in AsyncStorage and the rows in SQLite, which share no transaction. So each cursor gets
 * a key of its own, and the rows' transaction names the key: a kill at any point leaves a matching pair.
 */
export function createCursor({ store, cursors }) {
  const read = async () => {
    const { cursorKey } = store.state();
    return (cursorKey && (await cursors.getItem(cursorKey))) || undefined;
  };

  /** Commits `work` together with the cursor `next`, or with none. */
  async function commitWith(next, work) {
    const oldKey = store.state().cursorKey;
    if (next && next === (await read())) return store.commit(work);
    const newKey = next ? `sync-cursor:${store.newId()}` : null;
    if (newKey) await cursors.setItem(newKey, next);
    await store.commit(async (draft) => {
      await work(draft);
      draft.state.cursorKey = newKey;
    });
    if (oldKey) await cursors.removeItem(oldKey);
  }

  return { read, commitWith };
}
