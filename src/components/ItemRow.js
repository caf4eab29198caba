import { memo } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatQuantity } from '../domain/quantity.js';
import { formatDistance, formatShortDay, locale, statusName } from '../i18n/format.js';
import { t } from '../i18n/index.js';
import { selectSpace, selectStatusOn, selectToday } from '../redux/selectors.js';
import { makeStyles, RADIUS, SHADOW, SPACE, useTheme } from '../theme/index.js';
import { categoryIcon } from '../utils/icons.js';
import { useLargeText } from '../utils/useLargeText.js';
import AppText from './AppText.js';
import Icon from './Icon';
import IconWell from './IconWell.js';
import LifeBar from './LifeBar.js';
import StatusChip from './StatusChip.js';
import Tappable from './Tappable.js';

// On a narrower phone the name needs the icon's room.
const ICON_FROM_WIDTH = 350;

// In a browser a new role is a new element, which would lose the long press that is still on it.
const selectable = (selected) =>
  Platform.OS === 'web' ? { 'aria-pressed': selected } : { role: 'checkbox', 'aria-checked': selected };

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

/** With `selected` true or false, the row can be ticked. It has no margin of its own. */
function ItemRow({ item, onPress, onLongPress, selected, style, ...props }) {
  const styles = useStyles();
  const colors = useTheme();
  const large = useLargeText();
  const roomy = useWindowDimensions().width >= ICON_FROM_WIDTH && !large;
  const today = useSelector(selectToday);
  const status = useSelector(selectStatusOn)(item.date);
  const spaceName = useSelector((state) => selectSpace(state, item.spaceId)?.name);
  const quantity = formatQuantity(item.quantity, locale);
  const where = joined(
    [item.unit ? `${quantity} ${item.unit}` : `×${quantity}`, spaceName, item.location],
    ' · ',
  );
  const when = `${formatShortDay(item.date, today)} · ${formatDistance(item.date, today)}`;
  const urgent = item.priority === 'high';
  const selecting = selected !== undefined;
  const tick = selected ? 'checkmark-circle' : 'ellipse-outline';
  const lines = large ? undefined : 1;
  const line = large ? styles.stacked : styles.line;
  const place = (
    <AppText variant="meta" tone="muted" numberOfLines={lines} style={styles.shrinking}>
      {where}
    </AppText>
  );

  return (
    <Tappable
      label={joined([item.name, statusName(status), when, where, urgent && t('priority.flagged')], ', ')}
      {...(selecting && selectable(selected))}
      onPress={() => onPress(item)}
      onLongPress={onLongPress && (() => onLongPress(item))}
      style={[styles.card, selected && styles.selected, style]}
      {...props}
    >
      {(selecting || roomy) && <IconWell icon={selecting ? tick : categoryIcon(item.category)} />}
      <View style={styles.words}>
        <View style={line}>
          <AppText variant="strong" numberOfLines={lines} style={!large && styles.name}>
            {item.name}
          </AppText>
          <StatusChip status={status} />
        </View>
        {urgent ? (
          <View style={styles.line}>
            {place}
            <Icon name="flag" size={14} color={colors.soon} />
          </View>
        ) : (
          place
        )}
        <View style={line}>
          <LifeBar item={item} today={today} status={status} style={!large && styles.bar} />
          <AppText variant="meta" tone={status === 'expired' ? 'expired' : 'text'} style={styles.shrinking}>
            {when}
          </AppText>
        </View>
      </View>
    </Tappable>
  );
}

export default memo(ItemRow);

const useStyles = makeStyles((colors) => ({
  card: {
    ...SHADOW.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.brandTint },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.sm },
  stacked: { gap: SPACE.xs },
  name: { flex: 1 },
  bar: { flex: 1, minWidth: SPACE.xl, maxWidth: '30%' },
  shrinking: { flexShrink: 1 },
}));
