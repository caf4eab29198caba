import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, STATUS_TONES, TOUCH, useTheme } from '../theme/index.js';
import { useLargeText } from '../utils/useLargeText.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon';

const TONES = { ...STATUS_TONES, brand: STATUS_TONES.on_track };

/** `tone` is 'soon', 'expired' or 'brand'. */
export default function Banner({ icon, message, tone = 'soon', actionLabel, onAction, style }) {
  const colors = useTheme();
  const stacked = useLargeText();
  const { text, tint } = TONES[tone];
  return (
    <View
      role="status"
      style={[styles.banner, stacked && styles.stacked, { backgroundColor: colors[tint] }, style]}
    >
      {icon && !stacked && <Icon name={icon} size={20} color={colors[text]} />}
      <AppText tone={text} style={[styles.message, !stacked && styles.fill]}>
        {message}
      </AppText>
      {onAction && (
        <Button
          kind="plain"
          tone={text}
          label={actionLabel}
          onPress={onAction}
          style={stacked ? styles.below : styles.beside}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  message: { paddingVertical: SPACE.sm },
  fill: { flex: 1, minWidth: 0 },
  beside: { maxWidth: '45%' },
  below: { alignSelf: 'flex-end' },
});
