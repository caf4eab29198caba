import { removeActivity, saveActivity } from '../db/activity.js';
import { showChange } from '../db/patch.js';
import { removeThrough } from '../db/queue.js';
import { countByPerson, keyOf, RECORD_TYPES } from '../db/recordTypes.js';
import { keepRefused } from '../db/refused.js';
import { readHeld, saveServerVersions } from '../db/serverVersions.js';

const wasApplied = ({ status, code }) => status === 200 || (status === 403 && code === 'tier');
// The server keeps a version that lost in the item's history, so it needs no rescue here.
const lostConflict = ({ status }) => status === 409;
const codeOf = (result) => result.code ?? (lostConflict(result) ? 'conflict' : 'refused');

async function settleActivity(draft, answers) {
  const corrected = answers.map(({ result }) => result.record).filter(Boolean);
  await saveActivity(draft, corrected);
  const refusedIds = answers
    .filter(({ result }) => !result.record && !wasApplied(result))
    .map(({ change }) => change.record.id);
  if (refusedIds.length === 0) return;
  await removeActivity(draft, 'id IN (SELECT value FROM json_each(?))', [JSON.stringify(refusedIds)]);
}

async function settleVersions(draft, answers) {
  const versions = new Map();
  const lastAnswers = new Map();
  const spaceIds = new Set(draft.state.heldSpaceIds);
  for (const answer of answers) {
    const { change, result } = answer;
    const key = keyOf(change.type, change.record);
    lastAnswers.set(key, answer);
    // A bare refusal leaves the server's version alone: only a pull, which moves the cursor too, may drop it.
    const stored = result.record ?? (wasApplied(result) ? change.record : null);
    if (!stored) continue;
    versions.set(key, stored.purged ? null : stored);
    if (change.type === 'item') spaceIds.add(stored.spaceId);
    if (change.type === 'space') spaceIds.add(stored.id);
  }
  draft.state.heldSpaceIds = [...spaceIds];

  const held = await readHeld(draft.sqlite, [...lastAnswers.keys()]);
  await saveServerVersions(draft.sqlite, versions);

  const refused = [];
  for (const [key, { change, result }] of lastAnswers) {
    if (held.get(key)?.queued) continue;
    showChange(
      draft.patch,
      key,
      change.record,
      versions.has(key) ? versions.get(key) : held.get(key)?.record,
    );
    if (change.type === 'item' && !change.record.deleted && !wasApplied(result) && !lostConflict(result)) {
      refused.push({ id: change.id, code: codeOf(result), item: change.record });
    }
  }
  await keepRefused(draft, refused);
}

/** Takes answered changes, the oldest in the queue, out of it. Returns what their author should be told. */
export async function applyAnswers(draft, changes, results) {
  await removeThrough(draft.sqlite, changes.at(-1));
  draft.state.unsent -= countByPerson(changes);

  const answers = changes.map((change, index) => ({ change, result: results[index] }));
  const isActivity = ({ change }) => change.type === 'activity';
  await settleActivity(draft, answers.filter(isActivity));
  await settleVersions(
    draft,
    answers.filter((answer) => !isActivity(answer)),
  );

  return answers
    .filter(({ change, result }) => result.status !== 200 && RECORD_TYPES[change.type].byPerson)
    .map(({ change: { type, record }, result }) => ({ code: codeOf(result), type, record }));
}
