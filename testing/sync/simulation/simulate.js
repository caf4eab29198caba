import assert from 'node:assert/strict';
import { DAY_MS } from '../../../src/domain/days.js';
import { Phone } from '../phone.js';
import { seededRandom } from '../random.js';
import { tapReplies } from '../stories.js';
import { openWorld } from '../world.js';
import { EDITS } from './edits.js';
import { EVENT_WEIGHTS, faultyLine, happen, relaunch } from './events.js';
import { createLedger } from './ledger.js';
import { checkMatchesServer, versionsOnServer } from './referee.js';

const EVENTS_PER_SEED = 50;
const CLOCK_ERRORS = [0, 0, 3_600_000, -3_600_000, 365 * DAY_MS, -365 * DAY_MS];
// The member's phones take over from each other whenever the member is outside the family, on the Free tier.
const PEOPLE = ['Owner', 'Owner', 'Member', 'Member'];

async function setUp(sim) {
  const { world, random } = sim;
  sim.phones = PEOPLE.map((person, index) =>
    Object.assign(new Phone(world, person), {
      label: `${person} ${index}`,
      clockError: random.oneOf(CLOCK_ERRORS),
    }),
  );
  for (const phone of sim.phones) {
    phone.line = faultyLine(sim, phone);
    await phone.launch();
  }
  const [owner, ownersOther, member, membersOther] = sim.phones;
  await owner.signIn();
  await member.signIn();
  await world.setTier(owner.userId, 'family_plus');
  Object.assign(sim, { familyId: await world.startFamily(owner.userId), memberId: member.userId });
  await world.addMember(sim.familyId, member.userId);
  await ownersOther.signIn();
  await membersOther.signIn();

  await happen(sim, 'sync', owner);
  await owner.addSpace({ familyId: sim.familyId });
  for (let count = 0; count < 3; count++) await EDITS.addItem(sim, owner);
  for (const phone of sim.phones) await happen(sim, 'sync', phone);
}

async function syncSignedIn(sim, phone) {
  await happen(sim, 'sync', phone);
  if (phone.shown.readOnly) await happen(sim, 'signIn', phone);
}

async function comeToRest(sim) {
  for (const phone of sim.phones) await syncSignedIn(sim, phone);
  while (sim.late.length > 0) await happen(sim, 'arriveLate');
  for (const phone of sim.phones) await syncSignedIn(sim, phone);

  const stored = await sim.world.stored();
  for (const phone of sim.phones) {
    await checkMatchesServer(stored, phone);
    await relaunch(sim, phone);
  }
  const refused = sim.phones.flatMap((phone) => phone.shown.refused.map(({ item }) => item));
  sim.ledger.checkNothingLost([...versionsOnServer(stored), ...refused].map(({ notes }) => notes));

  const replies = tapReplies(sim.phones[0]);
  await happen(sim, 'sync', sim.phones[0]);
  const { items, removed, templates, activity, badges } = JSON.parse(replies[0]);
  assert.deepEqual(
    [replies.length, items, removed, templates, activity, badges].flat(),
    [1],
    'an idle sync had rows',
  );
}

/** Runs one seed, adding to `counts` what happened in it. Throws, with the story so far, if a promise breaks. */
export async function simulate(seed, counts = {}) {
  const random = seededRandom(seed);
  const story = [];
  const sim = {
    random,
    world: await openWorld({ newId: random.uuid, pageRows: random.oneOf([3, 10, 1000]) }),
    ledger: createLedger(),
    calm: true,
    late: [],
    statuses: new Map(),
    touched: new Set(),
    syncing: new Set(),
    beforeRestore: new Set(),
    note: (line) => story.push(`${'  '.repeat(sim.syncing.size)}${line}`),
    tally(name) {
      counts[name] = (counts[name] ?? 0) + 1;
    },
  };
  try {
    await setUp(sim);
    sim.calm = false;
    for (let count = 0; count < EVENTS_PER_SEED; count++) await happen(sim, random.weighted(EVENT_WEIGHTS));
    sim.calm = true;
    await comeToRest(sim);
  } catch (cause) {
    throw Object.assign(new Error(`Seed ${seed}: ${cause.message}`, { cause }), { story: story.join('\n') });
  } finally {
    for (const phone of sim.phones ?? []) phone.disk.close();
  }
}
