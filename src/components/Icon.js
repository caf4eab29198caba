import Ionicons from '@expo/vector-icons/Ionicons';

/** An Ionicons glyph. It is decoration: the control or text beside it carries the name. */
export default function Icon({ name, size = 24, color }) {
  return (
    <Ionicons
      name={name}
      size={size}
      color={color}
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
    />
  );
}
