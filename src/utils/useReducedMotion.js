import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reanimated has such a hook, but importing it would load that library at start-up. */
export function useReducedMotion() {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((enabled) => enabled && setReduced(true));
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription?.remove();
  }, []);
  return reduced;
}
