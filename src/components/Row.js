import { StyleSheet, View } from 'react-native';
import { SPACE, useTheme } from '../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon';
import IconWell from './IconWell.js';
import Tappable from './Tappable.js';

export default function Row({ icon, title, subtitle, value, bubble, right, onPress, danger, ...props }) {
  const colors = useTheme();
  const Body = onPress ? Tappable : View;
  return (
    <View style={styles.row}>
      <Body style={styles.body} {...(onPress && { onPress })} {...props}>
        {icon && <IconWell icon={icon} size={36} bubble={bubble} tone={danger ? 'expired' : 'brand'} />}
        <View style={styles.words}>
          <AppText variant="label" tone={danger ? 'expired' : 'text'}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="meta" tone="muted">
              {subtitle}
            </AppText>
          )}
        </View>
        {value != null && (
          <AppText tone="muted" style={styles.value}>
            {value}
          </AppText>
        )}
        {onPress && !right && <Icon name="chevron-forward" size={18} color={colors.muted} />}
      </Body>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: 10 },
  words: { flex: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
});
