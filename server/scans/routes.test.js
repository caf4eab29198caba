import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outcomeOf, uploaded } from '../family/testing/household.js';
import { onEachDatabase } from '../testing/databases.js';
import { anItem } from '../testing/records.js';
import { drawLabel, drawReceipt } from './testing/drawings.js';

const scan = (client, imageHandle, fields) => client.call('POST', '/scans', { imageHandle, ...fields });

onEachDatabase('scans', (start) => {
  const subscriber = async (t, options) => (await start(t, options)).signIn('Owner', { tier: 'ai_pro' });

  test('suggest what an image shows, save nothing and delete the image', async (t) => {
    const client = await subscriber(t);
    async function rowsIn(image, fields) {
      const handle = await uploaded(client, image);
      const { body } = await scan(client, handle, fields);
      assert.equal(await outcomeOf(client.call('GET', `/media/${handle}`)), '404 not_found');
      return [
        body.status,
        body.message ?? body.suggestions.map(({ name, date, category }) => [name, date, category]),
      ];
    }
    const receipt = await drawReceipt({
      products: [
        ['Bread', '1.45'],
        ['Aspirin', '3.20'],
      ],
    });
    assert.deepEqual(await rowsIn(receipt), [
      'done',
      [
        ['Bread', null, 'Food'],
        ['Aspirin', null, 'Medicine'],
      ],
    ]);
    const label = await drawLabel({ name: 'Butter', lines: ['Use by 04/05/2027'] });
    assert.deepEqual(await rowsIn(label, { locale: 'en-GB', today: '2027-01-06' }), [
      'done',
      [['Butter', '2027-05-04', 'Food']],
    ]);
    assert.deepEqual(await rowsIn(), ['failed', "Couldn't read that – try again or add manually"]);
    assert.deepEqual((await client.pull()).items, []);
  });

  test("take neither an item's photo nor someone else's upload", async (t) => {
    const server = await start(t);
    const owner = await server.signIn('Owner', { tier: 'ai_pro' });
    const stranger = await server.signIn('Stranger', { tier: 'ai_pro' });
    const photoHandle = await uploaded(owner);
    assert.equal(await outcomeOf(scan(stranger, photoHandle)), '404 not_found');
    assert.equal(await outcomeOf(scan(owner, photoHandle, { locale: 'not a locale' })), '400 invalid');
    assert.equal(await outcomeOf(scan(owner, photoHandle, { today: '2027-02-30' })), '400 invalid');
    await owner.save('item', anItem(owner, { photoHandle }));
    assert.equal(await outcomeOf(scan(owner, photoHandle)), '404 not_found');
    assert.equal(await outcomeOf(owner.call('GET', `/media/${photoHandle}`)), '200');
  });

  test('say so when the queue is full', async (t) => {
    const client = await subscriber(t, { recognizer: { maxJobs: 0 } });
    assert.equal(await outcomeOf(scan(client, await uploaded(client))), '503 scan_busy');
  });

  test('name the fix on a server without the recognizer', async (t) => {
    const client = await subscriber(t, { recognizer: { engine: 'a-package-that-is-not-installed' } });
    const { status, body } = await scan(client, await uploaded(client));
    assert.deepEqual([status, body.error.code], [503, 'scan_unavailable']);
    assert.match(body.error.message, /npm install/);
  });
});
