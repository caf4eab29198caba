import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, SPACE, useTheme } from '../theme/index.js';
import { SPACE_ICONS, spaceIcon } from '../utils/icons.js';
import Field from './Field.js';
import Icon from './Icon';
import Tappable from './Tappable.js';

export default function SpaceIconPicker({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useTheme();
  return (
    <Field label={t('places.form.icon')}>
      <View role="radiogroup" aria-label={t('places.form.icon')} style={styles.grid}>
        {SPACE_ICONS.map((icon) => (
          <Tappable
            key={icon}
            role="radio"
            label={t(`places.icons.${icon}`)}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            style={styles.cell}
          >
            <View style={[styles.well, icon === value && styles.chosen]}>
              <Icon name={spaceIcon(icon)} color={icon === value ? colors.onBrand : colors.brand} />
            </View>
          </Tappable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '25%', alignItems: 'center', paddingVertical: SPACE.xs },
  well: {
    width: 48,
    height: 48,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.well,
  },
  chosen: { backgroundColor: colors.brand },
}));
