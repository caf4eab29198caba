const named = (role) => (page, name) => page.getByRole(role, { name, exact: typeof name === 'string' });

export const button = named('button');
export const box = named('textbox');
export const chip = named('checkbox');
export const select = named('combobox');

/** Text on the screen in front. Screens out of sight stay in the page, marked as hidden. */
export const shown = (page, text) =>
  page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function openItem(page, name) {
  await openTab(page, 'Inventory');
  await button(page, new RegExp(`^${name},`)).click();
}
