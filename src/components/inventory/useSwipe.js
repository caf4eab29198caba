import { useCallback, useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { TRAY_WIDTH } from './SwipeTray.js';

const SLOP = 10;
const SLIDE_MS = 180;
// A flick counts as the distance that it would cover in this many seconds.
const FLICK_SECONDS = 0.1;

/**
 * One gesture for a whole list, since a swipeable in every row doubles the cost of drawing it.
 * `itemAt(y)` finds the item under a finger. `shown` is how much of that item's tray is out.
 */
export default function useSwipe({ enabled, itemAt }) {
  const [swipedId, setSwipedId] = useState(null);
  const shown = useSharedValue(0);
  // { id, from } while a finger is down, then { id } while the tray is open.
  const swipe = useRef(null);

  const close = useCallback(() => {
    swipe.current = null;
    setSwipedId(null);
  }, []);

  const gesture = useMemo(() => {
    function start({ y }) {
      const id = itemAt(y)?.id;
      if (!id) return close();
      const from = swipe.current?.id === id ? TRAY_WIDTH : 0;
      shown.set(from);
      swipe.current = { id, from };
      return setSwipedId(id);
    }

    function follow({ translationX }) {
      if (swipe.current) shown.set(Math.max(0, Math.min(TRAY_WIDTH, swipe.current.from - translationX)));
    }

    function settle({ translationX, velocityX }) {
      if (!swipe.current) return;
      const { id, from } = swipe.current;
      const opens = from - translationX - velocityX * FLICK_SECONDS > TRAY_WIDTH / 2;
      shown.set(withTiming(opens ? TRAY_WIDTH : 0, { duration: SLIDE_MS }));
      // Releasing a mouse also presses the row, so the drag ends only after that event.
      setTimeout(() => {
        swipe.current = opens ? { id } : null;
      });
      if (!opens) setTimeout(() => swipe.current || close(), SLIDE_MS);
    }

    return Gesture.Pan()
      .runOnJS(true)
      .enabled(enabled)
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-SLOP * 2, SLOP * 2])
      .onStart(start)
      .onUpdate(follow)
      .onEnd(settle);
  }, [enabled, itemAt, shown, close]);

  /** Whether a press belongs to the swipe and not to its row. A press on an open list closes the tray. */
  const takesPress = useCallback(() => {
    const current = swipe.current;
    if (current && current.from === undefined) close();
    return current !== null;
  }, [close]);

  return { gesture, swipedId, shown, close, takesPress };
}
