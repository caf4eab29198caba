import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/index.js';
import AppText from './AppText.js';

export default function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.top}>
        <AppText variant="strong" role="heading" aria-level={2} style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, marginTop: SPACE.xs },
  top: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
