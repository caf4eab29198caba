import { fold } from '../domain/labels.js';

const CATEGORY_ICONS = new Map([
  ['food', 'nutrition-outline'],
  ['medicine', 'medkit-outline'],
  ['household', 'basket-outline'],
  ['documents', 'document-text-outline'],
  ['subscriptions', 'repeat-outline'],
  ['drinks', 'cafe-outline'],
  ['cosmetics', 'color-palette-outline'],
  ['insurance', 'shield-checkmark-outline'],
  ['vehicle', 'car-outline'],
  ['pets', 'paw-outline'],
]);

export const categoryIcon = (category) => CATEGORY_ICONS.get(fold(category)) ?? 'cube-outline';

/** As stored on a space. */
export const SPACE_ICONS =
  'home business bed leaf briefcase car boat bonfire restaurant snow medkit construct school people heart paw'.split(
    ' ',
  );

export const spaceIcon = (stored) => `${SPACE_ICONS.includes(stored) ? stored : SPACE_ICONS[0]}-outline`;

export const ACTION_ICONS = {
  created: 'add-outline',
  edited: 'create-outline',
  used: 'checkmark-outline',
  wasted: 'close-outline',
  renewed: 'refresh-outline',
  deleted: 'trash-outline',
  undone: 'arrow-undo-outline',
  overwritten: 'git-compare-outline',
};
