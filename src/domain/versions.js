import { isSame } from './isSame.js';

/** What an overwritten version can bring back. Whether the item is used, wasted or deleted stays as it is. */
const RESTORABLE = [
  'name',
  'date',
  'kind',
  'renewalPeriod',
  'quantity',
  'unit',
  'spaceId',
  'category',
  'location',
  'priority',
  'notes',
  'reminderOffsets',
  'photoHandle',
];

/** The fields in which `version` differs from `item`. A space that is not in `spaceIds` is left out. */
export function restorableFields(item, version, spaceIds) {
  const differing = RESTORABLE.filter((key) => !isSame(item[key], version[key]));
  const possible = differing.filter((key) => key !== 'spaceId' || spaceIds.includes(version.spaceId));
  return Object.fromEntries(possible.map((key) => [key, version[key]]));
}
