import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { DAY_MS } from '../../src/domain/days.js';
import { LIMITS } from '../../src/domain/limits.js';
import { blankImage, buy, household, outcomeOf, upload, uploaded } from '../family/testing/household.js';
import { onEachDatabase } from '../testing/databases.js';
import { anItem } from '../testing/records.js';
import { MAX_WAITING_UPLOADS } from './photos.js';

const statusesFor = (handle, ...clients) =>
  Promise.all(clients.map(async (client) => (await client.call('GET', `/media/${handle}`)).status));

onEachDatabase('photos', (start) => {
  test('an upload comes back upright, within 1600 px and without its metadata', async (t) => {
    const client = await (await start(t)).signIn('Owner', { tier: 'plus' });
    const sideways = await blankImage(3200, 2400).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { body, headers } = await client.call('GET', `/media/${await uploaded(client, sideways)}`);
    const { width, height, exif } = await sharp(body).metadata();
    assert.deepEqual(
      [headers.get('content-type'), width, height, exif],
      ['image/jpeg', 1200, 1600, undefined],
    );
  });

  test('junk and oversized uploads are refused', async (t) => {
    const client = await (await start(t)).signIn('Owner', { tier: 'plus' });
    const jpeg = await blankImage(800, 600).jpeg().toBuffer();
    const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const junk of [Buffer.from('junk'), Buffer.alloc(0), jpeg.subarray(0, 1000), Buffer.from(drawing)]) {
      assert.equal(await outcomeOf(upload(client, junk)), '400 bad_image');
    }
    assert.equal(await outcomeOf(client.call('POST', '/media')), '400 bad_image');
    assert.equal(await outcomeOf(client.call('POST', '/media', { name: 'photo' })), '400 bad_image');
    assert.equal(
      await outcomeOf(upload(client, await blankImage(5001, 5000).png().toBuffer())),
      '413 too_large',
    );
    assert.equal(await outcomeOf(upload(client, Buffer.alloc(LIMITS.uploadBytes + 1))), '413 too_large');
  });

  test('only those who can see the item get its photo, whoever uploaded it', async (t) => {
    const server = await start(t);
    const { owner, member, space } = await household(server);
    const stranger = await server.signIn('Stranger', { tier: 'plus' });
    const photoHandle = await uploaded(member);
    assert.deepEqual(await statusesFor(photoHandle, member, owner, stranger, server), [200, 404, 404, 401]);

    await member.save('item', anItem(member, { spaceId: space.id, photoHandle }));
    await stranger.save('item', anItem(stranger, { photoHandle }));
    assert.deepEqual(await statusesFor(photoHandle, member, owner, stranger), [200, 200, 404]);

    await owner.call('DELETE', `/members/${member.id}`);
    assert.deepEqual(await statusesFor(photoHandle, member, owner), [404, 200]);
  });

  test("a private item's photo is hidden from the family, and outlasts a downgrade", async (t) => {
    const { owner, member } = await household(await start(t));
    const item = anItem(owner, { photoHandle: await uploaded(owner) });
    await owner.save('item', item);
    await buy(owner, 'free');
    const edit = await owner.save(
      'item',
      { ...item, name: 'Cream', updatedAt: item.updatedAt + 1 },
      item.updatedAt,
    );
    assert.equal(edit.status, 200);
    assert.deepEqual(await statusesFor(item.photoHandle, owner, member), [200, 404]);
  });

  test('an upload on no item is removed after a day, and only so many may wait', async (t) => {
    const server = await start(t);
    const client = await server.signIn('Owner', { tier: 'plus' });
    const [attached, left] = [await uploaded(client), await uploaded(client)];
    await client.save('item', anItem(client, { photoHandle: attached }));
    const others = Array.from({ length: MAX_WAITING_UPLOADS - 1 }, (_, index) => ({
      handle: `${index}`,
      uploaderId: client.id,
      createdAt: server.clock.now(),
      bytes: Buffer.alloc(1),
    }));
    await server.db.insertInto('photos').values(others).execute();
    assert.equal(await outcomeOf(upload(client)), '429 too_many_uploads');

    server.clock.advance(DAY_MS);
    await server.purge();
    assert.deepEqual([await statusesFor(attached, client), await statusesFor(left, client)], [[200], [404]]);
    assert.equal(await outcomeOf(upload(client)), '201');
  });
});
