import { randomUUID } from 'node:crypto';
import { fromLocalDate, shiftDays, toLocalDate } from '../../src/domain/days.js';
import { itemRecord } from './account.js';
import { CABIN, FLAT, HISTORY } from './household.js';

const DAYS_IN_FRIDGE = 5;

const entriesOf = (type, records) => records.map((record) => ({ type, record }));

/** Fills an account from `openAccount` with the demo household, dated around `today`. */
export async function seedHousehold({ profile, home, store }, today = fromLocalDate(new Date())) {
  const now = Date.now();
  const cabin = { ...home, id: randomUUID(), name: 'Cabin', icon: 'bonfire', createdAt: now, updatedAt: now };

  const itemIn =
    (space) =>
    ({ days, kept, ...fields }) =>
      itemRecord({
        spaceId: space.id,
        createdBy: profile.id,
        date: shiftDays(today, days),
        startDate: shiftDays(today, -kept),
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
    closedBy: profile.id,
  }));
  const items = [...[...FLAT, ...closed].map(itemIn(home)), ...CABIN.map(itemIn(cabin))];

  const entry = (item, action, day) => ({
    id: randomUUID(),
    itemId: item.id,
    spaceId: item.spaceId,
    userId: profile.id,
    action,
    day,
    at: toLocalDate(day).getTime(),
  });
  const activity = items.flatMap((item) => [
    entry(item, item.kind === 'renewal' ? 'renewed' : 'created', item.startDate),
    ...(item.closedOn ? [entry(item, item.state, item.closedOn)] : []),
  ]);

  const templates = items
    .filter(({ name }) => ['Whole milk', 'Eggs', 'Sourdough loaf'].includes(name))
    .map(({ name, spaceId, quantity, unit, category, location }) => ({
      id: randomUUID(),
      ownerId: profile.id,
      name,
      defaults: { name, spaceId, quantity, unit, category, location },
      updatedAt: now,
    }));

  await store([
    ...entriesOf('space', [{ ...home, name: 'Flat', updatedAt: now }, cabin]),
    ...entriesOf('item', items),
    ...entriesOf('activity', activity),
    ...entriesOf('template', templates),
  ]);
}
