import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/index.js';
import AppText from './AppText.js';
import Button from './Button.js';
import IconWell from './IconWell.js';

export default function EmptyState({ icon, title, message, actionLabel, onAction }) {
  return (
    <View style={styles.empty}>
      {icon && <IconWell icon={icon} size={72} />}
      <AppText variant="heading" style={styles.centred}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText tone="muted" style={styles.centred}>
          {message}
        </AppText>
      )}
      {onAction && <Button label={actionLabel} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACE.md, padding: SPACE.xl },
  centred: { textAlign: 'center' },
});
