import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { makeStyles, RADIUS, SPACE, useTheme } from '../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon';
import { memoControl } from './memoControl.js';
import Tappable from './Tappable.js';

/** A button; a checkbox when `selected` is given; or a way to take something out when `removable`. */
function Chip({ label, selected, icon, removable, role, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = selected ? 'onBrand' : 'brandText';
  const color = useTheme()[tone];
  const checkable = selected !== undefined && !removable && role !== 'button';
  return (
    <Tappable
      label={removable ? t('common.remove', { name: label }) : label}
      role={role ?? (checkable ? 'checkbox' : 'button')}
      aria-checked={checkable ? selected : undefined}
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {removable && <Icon name="close" size={16} color={color} />}
      </View>
    </Tappable>
  );
}

export default memoControl(Chip);

const useStyles = makeStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 2 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.brandEdge,
    backgroundColor: colors.brandTint,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: { flexShrink: 1 },
}));
