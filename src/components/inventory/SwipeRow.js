import { memo, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useDispatch } from 'react-redux';
import { makeStyles, RADIUS, SPACE } from '../../theme/index.js';
import IconAction from '../IconAction.js';
import ItemRow from '../ItemRow.js';
import { ENDING_ACTIONS } from './endingActions.js';

const ACTION_WIDTH = 68;

/** An item's row with Used, Wasted and Delete behind it. A screen reader gets the same three actions. */
function SwipeRow({ item, selected, onPress, onLongPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const swipeable = useRef(null);
  const [swipedId, setSwipedId] = useState(null);
  const selecting = selected !== undefined;
  const swiped = swipedId === item.id && !selecting;

  // The list reuses rows, and an open one must not offer its actions for the next item.
  const leftOpen = swipedId !== null && !swiped;
  useLayoutEffect(() => {
    if (!leftOpen) return;
    swipeable.current.reset();
    swipeable.current.close();
  }, [leftOpen]);

  function run(action) {
    swipeable.current?.close();
    dispatch(action.thunk([item.id]));
  }

  // A closed row keeps the tray's width for the gesture to measure, but no buttons for focus to land on.
  const renderTray = () => (
    <View style={styles.tray}>
      {swiped &&
        ENDING_ACTIONS.map((action) => (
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

  // Releasing a mouse after a swipe also presses the row, so the swipe ends only after that event.
  const endSwipe = () => setTimeout(() => setSwipedId(null));
  const unlessSwiped = (handler) => () => !swiped && handler(item);

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      enabled={!selecting}
      overshootRight={false}
      renderRightActions={renderTray}
      onSwipeableOpenStartDrag={() => setSwipedId(item.id)}
      onSwipeableClose={endSwipe}
      childrenContainerStyle={styles.row}
    >
      <ItemRow
        item={item}
        selected={selected}
        onPress={unlessSwiped(onPress)}
        onLongPress={unlessSwiped(onLongPress)}
        accessibilityActions={ENDING_ACTIONS.map(({ name, labelKey }) => ({ name, label: t(labelKey) }))}
        onAccessibilityAction={({ nativeEvent }) =>
          run(ENDING_ACTIONS.find(({ name }) => name === nativeEvent.actionName))
        }
      />
    </ReanimatedSwipeable>
  );
}

export default memo(SwipeRow);

const useStyles = makeStyles((colors) => ({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  tray: {
    flexDirection: 'row',
    gap: SPACE.xs,
    width: ACTION_WIDTH * ENDING_ACTIONS.length + SPACE.lg,
    paddingVertical: SPACE.xs,
    paddingEnd: SPACE.lg,
  },
  action: { flex: 1, borderRadius: RADIUS.card, backgroundColor: colors.card },
}));
