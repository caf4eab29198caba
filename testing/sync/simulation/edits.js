// What people do on a phone. Each takes the simulation and the phone.
import assert from 'node:assert/strict';
import { DAY_MS } from '../../../src/domain/days.js';
import { anItem } from '../records.js';

// Wider than any delay on the simulated line, and far narrower than any clock error.
export const STAMP_TOLERANCE_MS = 5 * 60_000;

const spacesOn = (phone) => [...phone.shown.spaces.values()];
const ownSpacesOn = (phone) => spacesOn(phone).filter((space) => space.ownerId === phone.userId);

/** Half the time the first item by id, so that phones often meet on the same one. */
function anItemOn({ random }, phone) {
  const items = [...phone.shown.items.values()].sort((a, b) => a.id.localeCompare(b.id));
  return random.oneIn(2) ? items[0] : random.oneOf(items);
}

async function saveVersion({ world, ledger, touched }, phone, item, fields, clockJump = 0) {
  if (!item) return;
  touched.add(phone.label + item.id);
  const saved = await phone.save('item', { ...item, ...fields, notes: ledger.newVersion(item.notes) });
  ledger.shownAsSaved(saved.notes);
  const error = saved.updatedAt - clockJump - world.now();
  assert.ok(Math.abs(error) < STAMP_TOLERANCE_MS, 'a stamp followed a wrong clock');
}

function addItem(sim, phone) {
  const spaceId = sim.random.oneOf(spacesOn(phone))?.id;
  return (
    spaceId && saveVersion(sim, phone, anItem({ id: sim.world.newId(), spaceId, createdBy: phone.userId }))
  );
}

function moveItem(sim, phone) {
  const spaceId = sim.random.oneOf(spacesOn(phone))?.id;
  return spaceId && saveVersion(sim, phone, anItemOn(sim, phone), { spaceId });
}

/** The clock is set forward between two syncs, so the known offset cannot correct this stamp. */
async function editInTheFuture(sim, phone) {
  phone.clockError += DAY_MS;
  try {
    await saveVersion(sim, phone, anItemOn(sim, phone), { deleted: false }, DAY_MS);
  } finally {
    phone.clockError -= DAY_MS;
  }
}

function editSpace({ random }, phone, change) {
  const space = random.oneOf(ownSpacesOn(phone));
  return space && phone.editSpace(space.id, change(space));
}

async function deleteSpace(sim, phone) {
  const space = sim.random.oneOf(ownSpacesOn(phone));
  const spaceId = phone.privateSpace?.id;
  if (!spaceId || space.id === spaceId) return;
  for (const item of [...phone.shown.items.values()]) {
    if (item.spaceId === space.id) await saveVersion(sim, phone, item, { spaceId });
  }
  await phone.editSpace(space.id, { deleted: true });
}

function saveTemplate({ world, random }, phone) {
  const blank = { id: world.newId(), ownerId: phone.userId, defaults: {} };
  const template = random.oneOf([blank, ...phone.shown.templates.values()]);
  return phone.save('template', {
    ...template,
    name: `Template ${random.below(99)}`,
    deleted: random.oneIn(4),
  });
}

/** An id from anywhere on the server, as a phone with a stale or damaged copy might send. */
async function writeAnywhere(sim, phone) {
  const { items, spaces } = await sim.world.stored();
  const spaceId = sim.random.oneOf([...spaces.keys()]);
  // Not one that it once edited: the server rightly takes a device to know what it wrote itself.
  const unseen = [...items.values()].filter(
    ({ id }) => !phone.item(id) && !sim.touched.has(phone.label + id),
  );
  const id = (sim.random.oneIn(2) && sim.random.oneOf(unseen)?.id) || sim.world.newId();
  return saveVersion(sim, phone, anItem({ id, spaceId, createdBy: phone.userId }));
}

const familyFor = (sim, phone) => (phone.person === 'Owner' ? sim.familyId : null);

export const EDITS = {
  addItem,
  editItem: (sim, phone) => saveVersion(sim, phone, anItemOn(sim, phone), { deleted: false }),
  editInTheFuture,
  moveItem,
  deleteItem: (sim, phone) => saveVersion(sim, phone, anItemOn(sim, phone), { deleted: true }),
  addSpace: (sim, phone) => phone.addSpace({ familyId: sim.random.oneOf([null, familyFor(sim, phone)]) }),
  renameSpace: (sim, phone) => editSpace(sim, phone, () => ({ name: `Space ${sim.random.below(99)}` })),
  toggleSharing: (sim, phone) =>
    editSpace(sim, phone, ({ familyId }) => ({ familyId: familyId ? null : familyFor(sim, phone) })),
  deleteSpace,
  saveTemplate,
  changeSettings: ({ random }, phone) =>
    phone.save('settings', { ...phone.shown.settings, reminderHour: random.below(24) }),
  writeAnywhere,
};

export const EDIT_WEIGHTS = {
  addItem: 4,
  editItem: 12,
  editInTheFuture: 1,
  moveItem: 6,
  deleteItem: 3,
  addSpace: 1,
  renameSpace: 1,
  toggleSharing: 1,
  deleteSpace: 1,
  saveTemplate: 1,
  changeSettings: 1,
  writeAnywhere: 1,
};
