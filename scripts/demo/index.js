// `npm run demo`: the app on a data folder of its own, with a household to look at.
import { serve } from '../../server/serve.js';
import { signInAt } from '../../server/testing/client.js';
import { inProject } from '../lib/project.js';
import { seedHousehold } from './seed.js';

const OWNER = { name: 'Owner', email: 'owner@example.com' };

// Only these settings are passed on, so the demo never touches a real database. It has its own port
// because a browser keeps one signed-in copy for each address.
const { PORT = '3001', HOST, WEB_DIR, DEMO_DIR = inProject('data-demo') } = process.env;
const { app, url, link } = await serve({ PORT, HOST, WEB_DIR, DATA_DIR: DEMO_DIR, LOG_LEVEL: 'warn' });

if (!(await app.db.selectFrom('items').select('id').limit(1).executeTakeFirst())) {
  const owner = await signInAt(url, await app.identity.issueIdToken(OWNER));
  await seedHousehold(owner);
  // The Free plan has room for one device, which should be yours.
  await owner.call('POST', '/auth/signout');
}

console.log(`The demo is running at ${link}`);
console.log(`Sign in as "${OWNER.name}" with the address ${OWNER.email}.`);
console.log(`For fresh dates: sign out in the app, stop the demo and delete ${DEMO_DIR}`);
