import { useRef } from 'react';
import { View } from 'react-native';
import IconButton from './IconButton.js';

const UNSEEN = { position: 'absolute', inset: 0, width: '100%', opacity: 0, pointerEvents: 'none' };

/** Opens the browser's calendar at `day`. The unseen input only gives that calendar its place. */
export default function DayPickerButton({ label, day, onPick }) {
  const input = useRef();

  function open() {
    // Picking the day that the input already holds fires no event, so an empty field starts it empty.
    input.current.value = day ?? '';
    input.current.showPicker();
  }

  return (
    <View>
      <input
        ref={input}
        type="date"
        aria-hidden
        tabIndex={-1}
        style={UNSEEN}
        onInput={({ target }) => onPick(target.value)}
      />
      <IconButton icon="calendar-outline" label={label} onPress={open} />
    </View>
  );
}
