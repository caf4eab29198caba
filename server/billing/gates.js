import { featuresOf } from '../../src/domain/tiers.js';
import { HttpError } from '../http/errors.js';

const LOCKED = { photos: 'Photos need the Plus plan or higher.', scans: 'Scanning needs an AI Pro plan.' };

/** A route's `preParsing` hook, which refuses before the body is read. */
export const needsFeature = (feature) => async (request) => {
  if (!featuresOf(request.account)[feature]) throw new HttpError(403, 'tier', LOCKED[feature]);
};
