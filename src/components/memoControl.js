import { memo, useCallback, useLayoutEffect, useRef } from 'react';

/** As `memo`, except that a new `onPress` alone does not draw the control again. */
export function memoControl(Control) {
  const Drawn = memo(Control);
  return function MemoControl({ onPress, ...props }) {
    const latest = useRef(onPress);
    useLayoutEffect(() => {
      latest.current = onPress;
    });
    const press = useCallback((event) => latest.current(event), []);
    return <Drawn {...props} onPress={onPress && press} />;
  };
}
