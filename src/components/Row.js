import { StyleSheet, View } from 'react-native';
import { SPACE, useTheme } from '../theme/index.js';
import { useLargeText } from '../utils/useLargeText.js';
import AppText from './AppText.js';
import Icon from './Icon';
import IconWell from './IconWell.js';
import Tappable from './Tappable.js';

/** A row with `onPress` leads somewhere and has a chevron, unless it `acts` in place or is a `danger`. */
export default function Row({
  icon,
  title,
  subtitle,
  value,
  bubble,
  right,
  onPress,
  acts,
  danger,
  ...props
}) {
  const colors = useTheme();
  const stacked = useLargeText();
  // Large text needs the icon's room, or else the chevron's.
  const showsIcon = Boolean(icon) && (!stacked || bubble !== undefined);
  const showsChevron = onPress && !right && !acts && !danger && !(stacked && showsIcon);
  const Body = onPress ? Tappable : View;
  const shownValue = value != null && (
    <AppText tone="muted" style={!stacked && styles.value}>
      {value}
    </AppText>
  );
  return (
    <View style={[styles.row, stacked && styles.wrapping]}>
      <Body style={[styles.body, stacked && styles.wholeLine]} {...(onPress && { onPress })} {...props}>
        {showsIcon && <IconWell icon={icon} size={36} bubble={bubble} tone={danger ? 'expired' : 'brand'} />}
        <View style={styles.words}>
          <AppText variant="label" tone={danger ? 'expired' : acts ? 'brand' : 'text'}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="meta" tone="muted">
              {subtitle}
            </AppText>
          )}
          {stacked && shownValue}
        </View>
        {!stacked && shownValue}
        {showsChevron && <Icon name="chevron-forward" size={18} color={colors.muted} />}
      </Body>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.sm, paddingHorizontal: SPACE.lg },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: 10 },
  wholeLine: { minWidth: '100%' },
  words: { flex: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
});
