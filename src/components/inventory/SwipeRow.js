import { memo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { t } from '../../i18n/index.js';
import { SPACE } from '../../theme/index.js';
import ItemRow from '../ItemRow.js';
import { ENDING_ACTIONS } from './endingActions.js';
import SwipeTray from './SwipeTray.js';

const SPOKEN_ACTIONS = ENDING_ACTIONS.map(({ name, labelKey }) => ({ name, label: t(labelKey) }));

/** An item's row, with its tray while `trayShown` is given. A screen reader gets the tray's actions. */
function SwipeRow({ item, trayShown, onAction, ...props }) {
  return (
    <>
      <ItemRow
        item={item}
        accessibilityActions={SPOKEN_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onAction(item, nativeEvent.actionName)}
        style={styles.row}
        {...props}
      />
      {trayShown && <SwipeTray shown={trayShown} onAction={(name) => onAction(item, name)} />}
    </>
  );
}

export default memo(SwipeRow);

const styles = StyleSheet.create({
  row: {
    marginHorizontal: SPACE.lg,
    marginVertical: SPACE.xs,
    ...Platform.select({ web: { touchAction: 'pan-y pinch-zoom' } }),
  },
});
