import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatQuantity } from '../domain/quantity.js';
import { formatDistance, formatShortDay, locale } from '../i18n/format.js';
import { selectSpace, selectStatusOn, selectToday } from '../redux/selectors.js';
import { makeStyles, RADIUS, SHADOW, SPACE, useTheme } from '../theme/index.js';
import { categoryIcon } from '../utils/icons.js';
import AppText from './AppText.js';
import Icon from './Icon';
import IconWell from './IconWell.js';
import LifeBar from './LifeBar.js';
import StatusChip from './StatusChip.js';
import Tappable from './Tappable.js';

/** With `selected` true or false, the row is a checkbox. It has no margin of its own. */
function ItemRow({ item, onPress, onLongPress, selected, right, style, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useTheme();
  const today = useSelector(selectToday);
  const status = useSelector(selectStatusOn)(item.date);
  const spaceName = useSelector((state) => selectSpace(state, item.spaceId)?.name);
  const amount = item.unit
    ? `${formatQuantity(item.quantity, locale)} ${item.unit}`
    : `×${formatQuantity(item.quantity, locale)}`;
  const where = [amount, spaceName, item.location].filter(Boolean).join(' · ');
  const when = `${formatShortDay(item.date, today)} · ${formatDistance(item.date, today)}`;
  const urgent = item.priority === 'high';
  const selecting = selected !== undefined;
  const tick = selected ? 'checkmark-circle' : 'ellipse-outline';

  return (
    <View style={[styles.card, selected && styles.selected, style]}>
      <Tappable
        label={[item.name, t(`status.${status}`), when, where, urgent && t('priority.flagged')]
          .filter(Boolean)
          .join(', ')}
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={selected}
        onPress={() => onPress(item)}
        onLongPress={onLongPress && (() => onLongPress(item))}
        style={styles.body}
        {...props}
      >
        <IconWell icon={selecting ? tick : categoryIcon(item.category)} />
        <View style={styles.words}>
          <View style={styles.line}>
            <AppText variant="strong" numberOfLines={1} style={styles.name}>
              {item.name}
            </AppText>
            <StatusChip status={status} />
          </View>
          <View style={styles.line}>
            <AppText variant="meta" tone="muted" numberOfLines={1} style={styles.name}>
              {where}
            </AppText>{' '}
            {urgent && <Icon name="flag" size={14} color={colors.soon} />}
          </View>
          <View style={styles.line}>
            <LifeBar item={item} style={styles.bar} />
            <AppText variant="meta" tone={status === 'expired' ? 'expired' : 'text'} style={styles.when}>
              {when}
            </AppText>
          </View>
        </View>
      </Tappable>
      {right}
    </View>
  );
}

export default memo(ItemRow);

const useStyles = makeStyles((colors) => ({
  card: {
    ...SHADOW.card,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.brandTint },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.sm },
  name: { flex: 1 },
  bar: { flex: 1, minWidth: SPACE.xl, maxWidth: '30%' },
  when: { flexShrink: 1 },
}));
