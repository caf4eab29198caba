/** What each tier unlocks. The app and the server both read this table. */
export const TIERS = {
  free: { devices: 1, photos: false, scans: false, family: false },
  plus: { devices: 3, photos: true, scans: false, family: false },
  ai_pro: { devices: 3, photos: true, scans: true, family: false },
  family_plus: { devices: 3, photos: true, scans: false, family: true },
  family_ai_pro: { devices: 3, photos: true, scans: true, family: true },
};

/** `familyTier` is the tier of the owner of the person's family, or null. Only a family plan is shared. */
export function featuresOf({ tier, familyTier }) {
  const own = TIERS[tier];
  const inherited = TIERS[familyTier]?.family ? TIERS[familyTier] : TIERS.free;
  return {
    devices: Math.max(own.devices, inherited.devices),
    photos: own.photos || inherited.photos,
    scans: own.scans || inherited.scans,
    family: own.family || inherited.family,
  };
}

/** When the owner's family plan ends, members can still read shared spaces but only the owner writes. */
export const canWriteIn = (space, profile) =>
  space.ownerId === profile.id || Boolean(TIERS[profile.familyTier]?.family);

const ownsFamily = ({ id, familyOwnerId }) => Boolean(familyOwnerId) && familyOwnerId === id;

export const canShare = (profile) => ownsFamily(profile) && TIERS[profile.tier].family;

/** The names of the features that this person would lose by changing to `tier`. */
export function featuresLost(profile, tier) {
  const before = featuresOf(profile);
  const after = featuresOf({ tier, familyTier: ownsFamily(profile) ? tier : profile.familyTier });
  return Object.keys(before).filter((feature) => after[feature] < before[feature]);
}
