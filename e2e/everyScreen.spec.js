import { seedHousehold } from '../scripts/demo/seed.js';
import { expect, expectAccessible, test } from './support/index.js';

const SMALLEST_TARGET = 44;
const PATHS = [
  ['/', '/inventory', '/inventory/browse', '/inventory/history'],
  ['/add', '/edit', '/templates', '/templates/edit', '/add/scan'],
  ['/insights', '/settings', '/settings/devices', '/settings/refused', '/settings/plan'],
  ['/spaces', '/spaces/edit', '/spaces/family'],
];

test.use({ viewport: { width: 320, height: 640 } });

const smallTargets = (controls, smallest) =>
  controls
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < smallest)
    .map((control) => control.ariaLabel ?? control.textContent);

for (const paths of PATHS) {
  test(`on a small phone, accessible with thumb-sized targets: ${paths.join(' ')}`, async ({
    page,
    signIn,
  }) => {
    test.slow();
    await signIn(page, { tier: 'family_ai_pro', prepare: seedHousehold });
    await expect(page.getByText('Coming up')).toBeVisible();

    for (const path of paths) {
      await page.goto(path);
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await expectAccessible(page);
      const controls = page.getByRole('button').or(page.getByRole('tab')).or(page.getByRole('radio'));
      expect(await controls.evaluateAll(smallTargets, SMALLEST_TARGET), path).toEqual([]);
    }
  });
}
