import assert from 'node:assert/strict';

/**
 * Follows every version of every item. A version is known by its `notes`, which no other shares,
 * and remembers the version that was on screen when it was made.
 */
export function createLedger() {
  const parents = new Map();
  let owed = new Set();
  const letGo = new Set();

  function* lineage(version) {
    for (let at = version; at; at = parents.get(at)) yield at;
  }

  return {
    newVersion(parent) {
      const version = `version ${parents.size}`;
      parents.set(version, parent);
      return version;
    },
    descendsFrom: (version, ancestor) => [...lineage(version)].includes(ancestor),
    shownAsSaved: (version) => owed.add(version),
    /** For the losses that are meant: purged content and refused deletions. */
    letGo: (version) => letGo.add(version),
    /** After a restore, only what phones still show is promised. */
    oweOnly(versions) {
      owed = new Set(versions);
    },
    /** Each saved version must be among `findable`, or have been knowingly replaced by one that is. */
    checkNothingLost(findable) {
      const accounted = new Set([...findable, ...letGo].flatMap((version) => [...lineage(version)]));
      assert.deepEqual(
        [...owed].filter((version) => !accounted.has(version)),
        [],
        'saved edits vanished',
      );
    },
  };
}
