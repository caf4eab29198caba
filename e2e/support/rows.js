import { expect } from '@playwright/test';
import { button } from './screen.js';

export const itemRows = (page) => button(page, /^.+, (Expired|Expiring soon|On track), /);
export const itemRow = (page, name) => itemRows(page).filter({ hasText: name });

/** The list reuses its rows, so their order is read from where they are drawn. */
export const expectRows = (page, names) =>
  expect
    .poll(() =>
      itemRows(page).evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((element) => element.ariaLabel.split(', ')[0]),
      ),
    )
    .toEqual(names);

/** A long list grows as it is scrolled, so this takes many turns of the wheel. */
export async function scrollDownTo(page, row) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(row).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}
