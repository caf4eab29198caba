import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/index.js';
import AppText from './AppText.js';

export default function Field({ ref, label, error, hint, children }) {
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      {children}
      {Boolean(error) && (
        <AppText tone="expired" role="alert">
          {error}
        </AppText>
      )}
      {Boolean(hint) && !error && <AppText tone="muted">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.xs } });
