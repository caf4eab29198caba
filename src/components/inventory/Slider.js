import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const SLOP = 10;
const SLIDE = { duration: 180 };
// A flick counts as the distance that it would cover in this many seconds.
const FLICK_SECONDS = 0.1;

/**
 * Slides its child aside by `width` to uncover `behind`. `onChange` hears 'dragging', then 'open' or
 * 'closed'. It is much lighter than the library's swipeable, which a list would mount once for each row.
 */
export default function Slider({ position, onChange, enabled, width, behind, children }) {
  const offset = useSharedValue(0);
  const start = useSharedValue(0);
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    const rest = position === 'open' ? -width : 0;
    if (position !== 'dragging' && offset.get() !== rest) offset.set(withTiming(rest, SLIDE));
  }, [position, width, offset]);

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .enabled(enabled)
        .activeOffsetX([-SLOP, SLOP])
        .onStart(() => {
          start.set(offset.get());
          onChange('dragging');
        })
        .onUpdate(({ translationX }) => offset.set(Math.min(0, Math.max(-width, start.get() + translationX))))
        .onEnd(({ translationX, velocityX }) => {
          const reach = start.get() + translationX + velocityX * FLICK_SECONDS;
          // Releasing a mouse also presses the row, so the drag ends only after that event.
          setTimeout(() => onChange(reach < -width / 2 ? 'open' : 'closed'));
        }),
    [enabled, width, onChange, offset, start],
  );

  return (
    <View style={styles.frame}>
      {position !== 'closed' && <View style={[styles.behind, { width }]}>{behind}</View>}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={slid}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  behind: { position: 'absolute', top: 0, right: 0, bottom: 0 },
});
