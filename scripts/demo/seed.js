import { aSpace, aTemplate, anActivity, anItem } from '../../server/testing/records.js';
import { fromLocalDate, shiftDays, toLocalDate } from '../../src/domain/days.js';
import { LIMITS } from '../../src/domain/limits.js';
import { CABIN, FLAT, HISTORY } from './household.js';

const DAYS_IN_FRIDGE = 5;

export const entriesOf = (type, records) => records.map((record) => ({ type, record }));

/** Pushes `{ type, record }` entries as a signed-in client of server/testing, and fails if one is refused. */
export async function storeRecords(client, entries) {
  for (let start = 0; start < entries.length; start += LIMITS.pushChanges) {
    const results = await client.push(entries.slice(start, start + LIMITS.pushChanges));
    const refused = results.find(({ status }) => status !== 200);
    if (refused) throw new Error(`The server refused a record: ${JSON.stringify(refused)}`);
  }
}

/** Fills the client's account with the demo household, dated around today. */
export async function seedHousehold(client) {
  const now = Date.now();
  const today = fromLocalDate(new Date());
  const flat = { ...client.home, name: 'Flat', updatedAt: now };
  const cabin = aSpace(client, { name: 'Cabin', icon: 'bonfire', createdAt: now, updatedAt: now });

  const itemIn =
    (space) =>
    ({ days, kept, ...fields }) =>
      anItem(client, {
        spaceId: space.id,
        date: shiftDays(today, days),
        startDate: shiftDays(today, -kept),
        updatedAt: now,
        ...fields,
      });

  const closed = HISTORY.map(([name, state, ago]) => ({
    name,
    state,
    category: 'Food',
    location: 'Fridge',
    days: (state === 'used' ? 2 : -2) - ago,
    kept: ago + DAYS_IN_FRIDGE,
    closedOn: shiftDays(today, -ago),
    closedBy: client.id,
  }));
  const items = [...[...FLAT, ...closed].map(itemIn(flat)), ...CABIN.map(itemIn(cabin))];

  const entry = (item, action, day) =>
    anActivity(client, item, { action, day, at: toLocalDate(day).getTime() });
  const activity = items.flatMap((item) => [
    entry(item, item.kind === 'renewal' ? 'renewed' : 'created', item.startDate),
    ...(item.closedOn ? [entry(item, item.state, item.closedOn)] : []),
  ]);

  const templates = items
    .filter(({ name }) => ['Whole milk', 'Eggs', 'Sourdough loaf'].includes(name))
    .map(({ name, spaceId, quantity, unit, category, location }) =>
      aTemplate(client, { name, defaults: { name, spaceId, quantity, unit, category, location } }),
    );

  await storeRecords(client, [
    ...entriesOf('space', [flat, cabin]),
    ...entriesOf('item', items),
    ...entriesOf('activity', activity),
    ...entriesOf('template', templates),
  ]);
}
