import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, STATUS_TONES, TOUCH, useTheme } from '../theme/index.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon';

const TONES = { ...STATUS_TONES, brand: STATUS_TONES.on_track };

/** `tone` is 'soon', 'expired' or 'brand'. */
export default function Banner({ icon, message, tone = 'soon', actionLabel, onAction, style }) {
  const colors = useTheme();
  const { text, tint } = TONES[tone];
  return (
    <View role="status" style={[styles.banner, { backgroundColor: colors[tint] }, style]}>
      {icon && <Icon name={icon} size={20} color={colors[text]} />}
      <AppText tone={text} style={styles.message}>
        {message}
      </AppText>
      {onAction && <Button kind="plain" label={actionLabel} onPress={onAction} style={styles.action} />}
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
  message: { flex: 1, paddingVertical: SPACE.sm },
  action: { maxWidth: '40%' },
});
