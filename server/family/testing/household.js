import assert from 'node:assert/strict';
import sharp from 'sharp';
import { bodyOf } from '../../testing/client.js';
import { outcomeOf as outcomeOfAnswer } from '../../testing/households.js';
import { anItem, aSpace } from '../../testing/records.js';

// Everything here goes through the API, as the app does.

/** A refusal as "403 tier", and a success as "200". */
export const outcomeOf = async (answer) => outcomeOfAnswer(await answer);

export const buy = (client, tier) => bodyOf(client.call('PUT', '/billing', { tier, period: 'monthly' }));

export const overview = (client) => bodyOf(client.call('GET', '/family'));

export const invite = (owner, email) => owner.call('POST', '/invites', { email });

export async function bringIn(owner, member) {
  const { body } = await invite(owner, member.profile.email);
  return bodyOf(member.call('POST', `/invites/${body.id}/accept`));
}

/** An owner with a shared space that holds one item, and a member who joined afterwards. */
export async function household(server, tier = 'family_plus') {
  const owner = await server.signIn('Owner');
  const member = await server.signIn('Member');
  const { familyId } = (await buy(owner, tier)).profile;
  const space = aSpace(owner, { familyId });
  const item = anItem(owner, { spaceId: space.id });
  assert.equal((await owner.save('space', space)).status, 200);
  assert.equal((await owner.save('item', item)).status, 200);
  await bringIn(owner, member);
  return { owner, member, familyId, space, item };
}

export const blankImage = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

export const upload = async (client, bytes) =>
  client.call('POST', '/media', bytes ?? (await blankImage().jpeg().toBuffer()), {
    'content-type': 'image/jpeg',
  });

export const uploaded = async (client, bytes) => (await upload(client, bytes)).body.handle;
