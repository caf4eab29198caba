import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';

/** A browser keeps the tabs left behind on the page, where the keyboard would still reach them. */
export default function TabScene({ children }) {
  const focused = useIsFocused();
  return <View style={[styles.scene, !focused && styles.behind]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  behind: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
