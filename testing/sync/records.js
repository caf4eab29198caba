import { randomUUID } from 'node:crypto';

export const anItem = (fields) => ({
  id: randomUUID(),
  name: 'Milk',
  date: '2027-01-14',
  kind: 'expiry',
  renewalPeriod: 'none',
  quantity: 1,
  unit: '',
  category: 'Food',
  location: 'Fridge',
  priority: 'normal',
  notes: '',
  reminderOffsets: [7, 1],
  photoHandle: null,
  state: 'active',
  source: 'manual',
  startDate: null,
  anchorDay: null,
  closedOn: null,
  closedBy: null,
  deleted: false,
  ...fields,
});

export const aSpace = (fields) => ({
  id: randomUUID(),
  name: 'Garage',
  icon: 'home',
  familyId: null,
  createdAt: 0,
  deleted: false,
  ...fields,
});

export const anActivity = (item, fields) => ({
  id: randomUUID(),
  itemId: item.id,
  spaceId: item.spaceId,
  userId: item.createdBy,
  action: 'edited',
  at: 0,
  day: '2027-01-10',
  overwritten: null,
  undoes: null,
  ...fields,
});
