import { randomUUID } from 'node:crypto';

// Valid records of a signed-in client (`{ id, home }`), stamped well before any test's clock.
export const LONG_AGO = Date.UTC(2026, 0, 1);

export const anItem = (client, fields) => ({
  id: randomUUID(),
  spaceId: client.home?.id,
  name: 'Milk',
  kind: 'expiry',
  date: '2027-03-14',
  renewalPeriod: 'none',
  quantity: 1,
  unit: '',
  category: '',
  location: '',
  priority: 'normal',
  notes: '',
  photoHandle: null,
  reminderOffsets: [7, 1],
  state: 'active',
  source: 'manual',
  createdBy: client.id,
  startDate: null,
  anchorDay: null,
  closedOn: null,
  closedBy: null,
  updatedAt: LONG_AGO,
  deleted: false,
  ...fields,
});

export const aSpace = (client, fields) => ({
  id: randomUUID(),
  name: 'Kitchen',
  icon: 'home',
  ownerId: client.id,
  familyId: null,
  createdAt: LONG_AGO,
  updatedAt: LONG_AGO,
  deleted: false,
  ...fields,
});

export const aTemplate = (client, fields) => ({
  id: randomUUID(),
  ownerId: client.id,
  name: 'Weekly milk',
  defaults: { name: 'Milk', quantity: 2 },
  updatedAt: LONG_AGO,
  deleted: false,
  ...fields,
});

export const anActivity = (client, item, fields) => ({
  id: randomUUID(),
  itemId: item.id,
  spaceId: item.spaceId,
  userId: client.id,
  action: 'edited',
  at: LONG_AGO,
  day: '2026-01-01',
  overwritten: null,
  undoes: null,
  ...fields,
});
