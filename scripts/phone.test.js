import assert from 'node:assert/strict';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { temporaryFolder } from '../server/testing/server.js';
import { startNode, untilPrinted } from './lib/project.js';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

test('`npm run phone` serves a manifest, and a bundle that knows where the server is', async (t) => {
  const metroPort = await freePort();
  const dataDir = temporaryFolder();
  const command = startNode(['scripts/phone.js', '--localhost', '--port', String(metroPort)], {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      CI: '1',
      HOST: '127.0.0.1',
      PORT: '0',
      DATA_DIR: dataDir,
      DATABASE_URL: '',
      GOOGLE_CLIENT_ID: '',
      GOOGLE_CLIENT_SECRET: '',
    },
  });
  const ended = once(command, 'close');
  t.after(async () => {
    command.kill();
    await ended;
    rmSync(dataDir, { recursive: true });
  });
  const [, serverPort] = await untilPrinted(
    command,
    /on port (\d+)[^]*access code, type [\w-]+[^]*Waiting on/,
  );

  const answer = await fetch(`http://localhost:${metroPort}`, {
    headers: { 'expo-platform': 'android', accept: 'application/expo+json' },
  });
  const { launchAsset, extra } = await answer.json();
  assert.equal(extra.expoClient.name, 'Expiry Tracker');
  const [metroHost] = extra.expoClient.hostUri.split(':');
  assert.equal((await fetch(`http://${metroHost}:${serverPort}/health`)).status, 200);

  const bundleUrl = new URL(launchAsset.url);
  assert.equal(bundleUrl.hostname, metroHost);
  bundleUrl.hostname = 'localhost';
  bundleUrl.searchParams.delete('transform.bytecode');
  const bundle = await (await fetch(bundleUrl)).text();
  assert.ok(bundle.includes('src/config/serverAddress.js'), bundle.slice(0, 500));
  assert.ok(new RegExp(`"EXPO_PUBLIC_SERVER_PORT": ?{[^}]*"${serverPort}"`).test(bundle));
});
