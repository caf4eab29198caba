// `npm run phone`: the server on the local network, and Metro with its QR code. Arguments go to Expo.
import { serve } from '../server/serve.js';
import { commandOf, startNode, succeeds } from './lib/project.js';

const server = await serve({ HOST: '0.0.0.0', LOG_LEVEL: 'warn', ...process.env });
const { port } = server.app.server.address();

console.log(`The server is listening on port ${port}.`);
if (server.accessCode)
  console.log(`When the sign-in page asks for the access code, type ${server.accessCode}`);

const metro = startNode([commandOf('expo'), 'start', '--go', ...process.argv.slice(2)], {
  env: { EXPO_PUBLIC_SERVER_PORT: String(port) },
});
process.once('SIGTERM', () => metro.kill());

if (!(await succeeds(metro))) process.exitCode = 1;
await server.close();
