import { StyleSheet } from 'react-native';
import { SPACE, useTheme } from '../theme/index.js';
import { BAR_TEXT_SCALE } from '../utils/useLargeText.js';
import AppText from './AppText.js';
import Icon from './Icon';
import { memoControl } from './memoControl.js';
import Tappable from './Tappable.js';

function IconAction({ icon, label, accessibilityLabel, tone = 'brand', style, ...props }) {
  return (
    <Tappable once label={accessibilityLabel ?? label} style={[styles.action, style]} {...props}>
      <Icon name={icon} size={22} color={useTheme()[tone]} />
      <AppText variant="meta" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

export default memoControl(IconAction);

const styles = StyleSheet.create({
  action: { alignItems: 'center', justifyContent: 'center', gap: 2, padding: SPACE.xs, flexShrink: 1 },
  label: { textAlign: 'center' },
});
