import assert from 'node:assert/strict';
import { Phone } from './phone.js';
import { openWorld } from './world.js';

export const MINUTE = 60_000;

/** Syncs these phones one after another. */
export async function syncAll(...phones) {
  for (const phone of phones) await phone.sync();
}

export async function signedInPhone(world, person) {
  const phone = new Phone(world, person);
  await phone.launch();
  await phone.signIn();
  await phone.sync();
  return phone;
}

/** One phone on the Free tier, with one item synced. */
export async function onePhone(options) {
  const world = await openWorld(options);
  const a = await signedInPhone(world, 'Owner');
  const { id } = await a.addItem();
  await a.sync();
  return { world, a, id };
}

/** Two phones of one person, which both show the item. */
export async function twoPhones(options) {
  const { world, a, id } = await onePhone(options);
  await world.setTier(a.userId, 'family_plus');
  const b = await signedInPhone(world, 'Owner');
  world.advance(MINUTE);
  return { world, a, b, id };
}

/** The owner's two phones and a member's, with the item in a space that they share. */
export async function family(options) {
  const { world, a, b, id } = await twoPhones(options);
  const member = await signedInPhone(world, 'Member');
  const familyId = await world.startFamily(a.userId);
  await world.addMember(familyId, member.userId);
  const { id: spaceId } = await a.addSpace({ name: 'Kitchen', familyId });
  await a.editItem(id, { spaceId });
  await syncAll(a, b, member);
  world.advance(MINUTE);
  return { world, a, b, member, id, familyId, spaceId };
}

/** Runs a sync whose first request gets no reply, and returns that request. */
export async function syncWithoutReply(phone, { arrives }) {
  const { line } = phone;
  let sent;
  phone.line = async (request) => {
    sent = request;
    if (arrives) await line(request);
    throw new Error('The line went dead.');
  };
  await assert.rejects(phone.sync(), { unreachable: true });
  phone.line = line;
  return sent;
}

/** Runs a sync that pushes and then loses the network. */
export async function syncWithoutPull(phone) {
  const { line } = phone;
  phone.line = (request) =>
    request.method === 'POST' ? line(request) : Promise.reject(new Error('Offline'));
  await assert.rejects(phone.sync(), { unreachable: true });
  phone.line = line;
}

/** Collects the text of every reply that this phone gets from now on. */
export function tapReplies(phone) {
  const { line } = phone;
  const replies = [];
  phone.line = async (request) => {
    const reply = await line(request);
    replies.push(reply.text);
    return reply;
  };
  return replies;
}

export const namesOf = (records) => [...records.values()].map((record) => record.name).sort();

export const codesOf = (list) => list.map(({ code }) => code);
