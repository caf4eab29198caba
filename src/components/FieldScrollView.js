import { createContext, useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';

// Room under a field for its error, the date that was read, or its suggestions.
const ROOM_BELOW = 64;

/** A text field calls this with the ref of its view, and whether it has the focus. */
export const FocusedFieldContext = createContext(() => {});

/**
 * Keeps the focused field in sight. The keyboard only makes this view shorter; iOS does not scroll it then,
 * and Android scrolls no further than the input's own edge.
 */
export default function FieldScrollView({ children, ...props }) {
  const scroller = useRef();
  const view = useRef({ field: null, offset: 0, height: 0 });

  const reveal = useCallback(() => {
    view.current.field?.current?.measureLayout(
      scroller.current.getInnerViewRef(),
      (left, top, width, fieldHeight) => {
        const { offset, height } = view.current;
        const y = Math.min(top, Math.max(offset, top + fieldHeight + ROOM_BELOW - height));
        if (height > 0 && y !== offset) scroller.current?.scrollTo({ y, animated: false });
      },
    );
  }, []);

  const follow = useCallback(
    (field, focused) => {
      // The next field's focus can arrive before this one's blur.
      if (focused || view.current.field === field) view.current.field = focused ? field : null;
      if (focused) reveal();
    },
    [reveal],
  );

  function resize({ nativeEvent }) {
    view.current.height = nativeEvent.layout.height;
    reveal();
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => (view.current.offset = nativeEvent.contentOffset.y)}
      onLayout={resize}
      {...props}
    >
      <FocusedFieldContext value={follow}>{children}</FocusedFieldContext>
    </ScrollView>
  );
}
