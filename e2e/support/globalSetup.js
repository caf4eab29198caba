import { ensureChromium } from '../../scripts/lib/chromium.js';
import { buildForWeb } from '../../scripts/lib/webBuild.js';
import { WEB_DIR } from './phone.js';

export default async function globalSetup() {
  await ensureChromium();
  await buildForWeb(WEB_DIR);
}
