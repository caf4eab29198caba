import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { isActive } from '../../domain/status.js';
import { formatDay, formatDistance } from '../../i18n/format.js';
import { selectStatusOn, selectToday } from '../../redux/selectors.js';
import { SPACE, STATUS_TONES } from '../../theme/index.js';
import { useLargeText } from '../../utils/useLargeText.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import ItemPhoto from '../ItemPhoto.js';
import LifeBar from '../LifeBar.js';
import StatusChip from '../StatusChip.js';

export default function ItemSummary({ item }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const status = useSelector(selectStatusOn)(item.date);
  const stacked = useLargeText();
  const active = isActive(item);
  const wording = status === 'expired' ? `${item.kind}Past` : item.kind;
  return (
    <Card>
      <View style={[styles.top, !stacked && styles.sideBySide]}>
        <ItemPhoto item={item} size={72} />
        <View style={styles.words}>
          <AppText variant="title" role="heading" aria-level={2}>
            {item.name}
          </AppText>
          {active && <StatusChip status={status} />}
        </View>
      </View>
      {active && <LifeBar item={item} today={today} status={status} />}
      <View style={styles.dates}>
        <AppText>{t(`detail.date.${active ? wording : 'closed'}`, { day: formatDay(item.date) })}</AppText>
        {active && (
          <AppText variant="label" tone={STATUS_TONES[status].text}>
            {formatDistance(item.date, today)}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { gap: SPACE.lg },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  words: { flexShrink: 1, gap: SPACE.xs },
  dates: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm },
});
