import { randomUUID } from 'node:crypto';
import { aSpace } from './records.js';

/** One person on a paid plan, on two phones. */
export async function twoPhones(server) {
  const a = await server.signIn('Owner', { tier: 'plus' });
  return { a, b: await server.signIn('Owner') };
}

/** An owner and a member with one shared space. */
export async function sharingFamily(server) {
  const owner = await server.signIn('Owner');
  const member = await server.signIn('Member');
  const familyId = await server.makeFamily(owner, [member]);
  const shared = aSpace(owner, { familyId });
  await owner.save('space', shared);
  return { owner, member, familyId, shared };
}

export async function addPhoto(server, uploader) {
  const row = {
    handle: randomUUID(),
    uploaderId: uploader.id,
    createdAt: server.clock.now(),
    bytes: Buffer.of(1),
  };
  await server.db.insertInto('photos').values(row).execute();
  return row.handle;
}

export const columnOf = async (server, table, column) =>
  (await server.db.selectFrom(table).select(column).orderBy(column).execute()).map((row) => row[column]);

/** A change's result or a call's answer, as text such as `403 tier`. */
export const outcomeOf = ({ status, code, body }) =>
  [status, code ?? body?.error?.code].filter(Boolean).join(' ');
