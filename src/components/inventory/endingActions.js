import { deleteItems, markUsed, markWasted } from '../../redux/itemActions.js';

/** The ways an item leaves the inventory, offered by a swipe and for a selection. */
export const ENDING_ACTIONS = [
  {
    name: 'used',
    labelKey: 'state.used',
    icon: 'checkmark-circle-outline',
    tone: 'brand',
    tint: 'brandTint',
    thunk: markUsed,
  },
  {
    name: 'wasted',
    labelKey: 'state.wasted',
    icon: 'close-circle-outline',
    tone: 'soon',
    tint: 'soonTint',
    thunk: markWasted,
  },
  {
    name: 'delete',
    labelKey: 'common.delete',
    icon: 'trash-outline',
    tone: 'expired',
    tint: 'expiredTint',
    thunk: deleteItems,
  },
];
