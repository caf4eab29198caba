import { createContext, useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';

// Room under a field for its error, the date that was read, or its suggestions.
const ROOM_BELOW = 64;

/** A text field calls this with its view when it gains the focus, and with null when it loses it. */
export const FocusedFieldContext = createContext(() => {});

/**
 * Keeps the focused field in sight. The keyboard only makes this view shorter; iOS does not scroll it then,
 * and Android scrolls no further than the input's own edge.
 */
export default function FieldScrollView({ children, ...props }) {
  const scroller = useRef();
  const view = useRef({ field: null, offset: 0, height: 0 });

  const reveal = useCallback((field) => {
    view.current.field = field;
    field?.measureLayout(scroller.current.getInnerViewRef(), (left, top, width, fieldHeight) => {
      const { offset, height } = view.current;
      const y = Math.min(top, Math.max(offset, top + fieldHeight + ROOM_BELOW - height));
      if (height > 0 && y !== offset) scroller.current?.scrollTo({ y, animated: false });
    });
  }, []);

  function resize({ nativeEvent }) {
    view.current.height = nativeEvent.layout.height;
    reveal(view.current.field);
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
      <FocusedFieldContext value={reveal}>{children}</FocusedFieldContext>
    </ScrollView>
  );
}
