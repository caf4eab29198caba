// What happens to phones, to the line and to the server.
import assert from 'node:assert/strict';
import { DAY_MS } from '../../../src/domain/days.js';
import { afterSteps } from '../power.js';
import { EDIT_WEIGHTS, EDITS } from './edits.js';
import { deliverChecked, versionsOnServer } from './referee.js';

const FAULT_WEIGHTS = { none: 12, lostRequest: 1, lostReply: 2, late: 2, doubled: 1, portal: 1 };

// About as many as a sync with a push has.
const SYNC_STEPS = 80;

const canEdit = ({ shown, power }) => shown.ready && !shown.readOnly && !power.dead;

/** While a request or its reply is under way, life goes on. */
async function meanwhile(sim, phone) {
  if (sim.calm || sim.syncing.size > 2 || !sim.random.oneIn(5)) return;
  const name = sim.random.weighted({ edit: 4, sync: 3, arriveLate: 1, toggleMember: 1 });
  await happen(sim, name, name === 'edit' && sim.random.oneIn(2) ? phone : undefined);
}

export function faultyLine(sim, phone) {
  async function carry(request) {
    const deliver = () => deliverChecked(sim, phone.userId, request);
    const fault = sim.calm ? 'none' : sim.random.weighted(FAULT_WEIGHTS);
    await meanwhile(sim, phone);
    sim.note(`${phone.label}: ${request.method}, fault: ${fault}`);
    sim.tally(`fault ${fault}`);
    if (fault === 'portal') return { status: 200, text: '<h1>Welcome</h1>' };
    if (fault === 'late') sim.late.push(deliver);
    if (fault === 'late' || fault === 'lostRequest') return null;
    if (fault === 'doubled') await deliver();
    const reply = await deliver();
    await meanwhile(sim, phone);
    return fault === 'lostReply' ? null : reply;
  }

  return async (request) => {
    // The request wrapper would take a failed check for a dead line, so it is kept for `sync` to throw.
    const reply = await carry(request).catch((error) => {
      sim.failure ??= error;
    });
    if (!reply) throw new Error('The line went dead.');
    return reply;
  };
}

async function sync(sim, phone) {
  if (sim.syncing.has(phone)) return;
  sim.syncing.add(phone);
  const [{ reason }] = await Promise.allSettled([phone.sync()]);
  sim.syncing.delete(phone);
  if (sim.failure) throw sim.failure;
  if (phone.power.dead) await phone.launch();
  else if (!reason) sim.beforeRestore.delete(phone);
  else if (!reason.unreachable && reason.status !== 401) throw reason;
}

async function edit(sim, phone) {
  if (!canEdit(phone)) return;
  const name = sim.random.weighted(EDIT_WEIGHTS);
  sim.note(`${phone.label}: ${name}`);
  try {
    await EDITS[name](sim, phone);
  } catch (error) {
    if (!phone.power.dead) throw error;
  }
}

const killedDuring = (event, steps) => async (sim, phone) => {
  phone.power.cutWhen(afterSteps(sim.random.below(steps)));
  await event(sim, phone);
  await phone.launch();
};

async function powerCut(sim, phone) {
  if (sim.random.oneIn(2)) await killedDuring(sync, SYNC_STEPS)(sim, phone);
  if (phone.disk.cutPower(sim.random.oneOf)) sim.tally('commits undone');
  await phone.launch();
}

export async function relaunch(sim, phone) {
  const { shown } = phone;
  await phone.launch();
  assert.deepEqual(phone.shown, shown, 'the screen differed from the disk');
}

async function signIn(sim, phone) {
  await phone.signIn();
  await sync(sim, phone);
}

async function signOutAndIn(sim, phone) {
  if (sim.beforeRestore.has(phone)) return;
  await phone.engine.forgetServerCopy();
  await signIn(sim, phone);
}

async function arriveLate({ random, late }) {
  const [deliver] = late.splice(random.below(late.length), 1);
  await deliver?.();
}

async function toggleMember({ world, familyId, memberId }) {
  if ((await world.stored()).familyOf.get(memberId)) await world.removeMember(familyId, memberId);
  else await world.addMember(familyId, memberId);
}

async function monthPasses(sim) {
  // No request stays in the air for a month.
  sim.late.length = 0;
  sim.world.advance(31 * DAY_MS);
  const before = await sim.world.stored();
  await sim.world.purge();
  const { items } = await sim.world.stored();
  for (const { id, notes } of versionsOnServer(before)) {
    if (!items.get(id)?.purged) continue;
    assert.ok(before.items.get(id).deleted, 'a live item was purged');
    sim.ledger.letGo(notes);
  }
}

async function backUpOrRestore(sim) {
  if (!sim.backup) {
    sim.backup = await sim.world.backup();
    return;
  }
  if (sim.restored) return;
  await sim.world.restore(sim.backup);
  Object.assign(sim, { restored: true, beforeRestore: new Set(sim.phones) });
  for (const phone of sim.phones) phone.disk.flush();
  sim.statuses.clear();
  sim.tally('restore');
  const withCursor = sim.phones.filter((phone) => phone.shown.ready);
  sim.ledger.oweOnly(
    withCursor.flatMap((phone) => [...phone.shown.items.values()].map(({ notes }) => notes)),
  );
  for (const phone of sim.phones) await phone.signIn();
}

const EVENTS = {
  edit,
  sync,
  killedEditing: killedDuring(edit, 12),
  killedSyncing: killedDuring(sync, SYNC_STEPS),
  powerCut,
  relaunch,
  signIn,
  signOutAndIn,
  arriveLate,
  toggleMember,
  monthPasses,
  backUpOrRestore,
};

export const EVENT_WEIGHTS = {
  edit: 40,
  sync: 26,
  killedEditing: 2,
  killedSyncing: 8,
  powerCut: 4,
  relaunch: 2,
  signIn: 4,
  signOutAndIn: 1,
  arriveLate: 5,
  toggleMember: 3,
  monthPasses: 3,
  backUpOrRestore: 2,
};

export async function happen(sim, name, phone = sim.random.oneOf(sim.phones)) {
  // Time often stands still, so that stamps tie.
  sim.world.advance(sim.random.oneOf([0, 0, 1, 1000]));
  sim.note(`${phone.label}: ${name}`);
  sim.tally(name);
  await EVENTS[name](sim, phone);
}
