import { Pressable, StyleSheet } from 'react-native';
import { TOUCH } from '../theme/index.js';
import { createSignal, useSignal } from '../utils/signal.js';

const DOUBLE_TAP_MS = 400;

// Shared by all `once` controls: after the first tap, another control may have moved under the finger.
const resting = createSignal(false);
const neverResting = createSignal(false);

/** Everything that can be tapped. With `once`, a double tap counts as one. */
export default function Tappable({ label, role = 'button', once, disabled, onPress, style, ...props }) {
  const isResting = useSignal(once ? resting : neverResting);

  function pressOnce(event) {
    if (resting.get()) return;
    resting.set(true);
    setTimeout(() => resting.set(false), DOUBLE_TAP_MS);
    onPress(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled || isResting}
      onPress={once ? pressOnce : onPress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
