import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { makeStyles, RADIUS, SPACE } from '../../theme/index.js';
import IconAction from '../IconAction.js';
import ItemRow from '../ItemRow.js';
import { ENDING_ACTIONS } from './endingActions.js';
import Slider from './Slider.js';

const ACTION_WIDTH = 68;
const TRAY_WIDTH = ACTION_WIDTH * ENDING_ACTIONS.length + SPACE.lg;

/** An item's row with Used, Wasted and Delete behind it. A screen reader gets the same three actions. */
function SwipeRow({ item, selected, onPress, onLongPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const selecting = selected !== undefined;
  // The list reuses rows, and an open one must not offer its actions for the next item.
  const [position, setPosition] = useRecyclingState('closed', [item.id, selecting]);

  function run(action) {
    setPosition('closed');
    dispatch(action.thunk([item.id]));
  }

  const whenClosed = (handler) => () => {
    if (position === 'closed') handler(item);
    else if (position === 'open') setPosition('closed');
  };

  const tray = (
    <View style={styles.tray}>
      {ENDING_ACTIONS.map((action) => (
        <IconAction
          key={action.name}
          icon={action.icon}
          tone={action.tone}
          label={t(action.labelKey)}
          onPress={() => run(action)}
          style={styles.action}
        />
      ))}
    </View>
  );

  return (
    <Slider position={position} onChange={setPosition} enabled={!selecting} width={TRAY_WIDTH} behind={tray}>
      <ItemRow
        item={item}
        selected={selected}
        onPress={whenClosed(onPress)}
        onLongPress={whenClosed(onLongPress)}
        accessibilityActions={ENDING_ACTIONS.map(({ name, labelKey }) => ({ name, label: t(labelKey) }))}
        onAccessibilityAction={({ nativeEvent }) =>
          run(ENDING_ACTIONS.find(({ name }) => name === nativeEvent.actionName))
        }
        style={styles.row}
      />
    </Slider>
  );
}

export default memo(SwipeRow);

const useStyles = makeStyles((colors) => ({
  row: { marginHorizontal: SPACE.lg, marginVertical: SPACE.xs },
  tray: { flex: 1, flexDirection: 'row', gap: SPACE.xs, paddingVertical: SPACE.xs, paddingEnd: SPACE.lg },
  action: { flex: 1, borderRadius: RADIUS.card, backgroundColor: colors.card },
}));
