import { removeActivity, saveActivity } from '../db/activity.js';
import { showChange } from '../db/patch.js';
import { promoteChanges, removeThrough } from '../db/queue.js';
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

// A bare refusal leaves the server's version alone: only a pull, which moves the cursor too, may drop it.
async function storeVersions(draft, answers) {
  const newest = new Map();
  for (const answer of answers) {
    if (answer.result.record || wasApplied(answer.result)) newest.set(answer.key, answer);
  }
  const asSent = [];
  const returned = new Map();
  const spaceIds = new Set(draft.state.heldSpaceIds);
  for (const { key, change, result } of newest.values()) {
    if (result.record) returned.set(key, result.record.purged ? null : result.record);
    else asSent.push(change);
    if (change.type === 'item') spaceIds.add((result.record ?? change.record).spaceId);
    if (change.type === 'space') spaceIds.add(change.record.id);
  }
  draft.state.heldSpaceIds = [...spaceIds];
  if (asSent.length > 0) await promoteChanges(draft.sqlite, asSent);
  await saveServerVersions(draft.sqlite, returned);
}

/** Where a record's last change did not go in as sent and no later one waits, screens get the server's version. */
async function showSurprises(draft, answers) {
  const lastAnswers = [...new Map(answers.map((answer) => [answer.key, answer])).values()];
  const surprises = lastAnswers.filter(({ result }) => result.record || !wasApplied(result));
  if (surprises.length === 0) return;
  const held = await readHeld(
    draft.sqlite,
    surprises.map(({ key }) => key),
  );

  const refused = [];
  for (const { key, change, result } of surprises) {
    if (held.get(key)?.queued) continue;
    showChange(draft.patch, key, change.record, held.get(key)?.record);
    if (change.type === 'item' && !change.record.deleted && !wasApplied(result) && !lostConflict(result)) {
      refused.push({ id: change.id, code: codeOf(result), item: change.record });
    }
  }
  await keepRefused(draft, refused);
}

/** Takes answered changes, the oldest in the queue, out of it. Returns what their author should be told. */
export async function applyAnswers(draft, changes, results) {
  const answers = changes.map((change, index) => ({
    key: keyOf(change.type, change.record),
    change,
    result: results[index],
  }));
  const forActivity = answers.filter(({ change }) => change.type === 'activity');
  const forVersions = answers.filter(({ change }) => change.type !== 'activity');

  await settleActivity(draft, forActivity);
  await storeVersions(draft, forVersions);
  await removeThrough(draft.sqlite, changes.at(-1));
  draft.state.unsent -= countByPerson(changes);
  await showSurprises(draft, forVersions);

  return answers
    .filter(({ change, result }) => result.status !== 200 && RECORD_TYPES[change.type].byPerson)
    .map(({ change: { type, record }, result }) => ({ code: codeOf(result), type, record }));
}
