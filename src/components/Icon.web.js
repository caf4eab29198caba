import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { memo } from 'react';

/**
 * The glyph as plain text in a box of fixed size. The library's own component would render each icon
 * again when its font arrives.
 */
function Icon({ name, size = 24, color }) {
  const style = {
    display: 'inline-block',
    flex: 'none',
    width: size,
    height: size,
    font: `${size}px/1 ionicons`,
    color,
    userSelect: 'none',
  };
  return (
    <span aria-hidden style={style}>
      {String.fromCodePoint(glyphs[name] ?? glyphs['help-outline'])}
    </span>
  );
}

export default memo(Icon);
