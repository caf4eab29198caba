import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { isActive } from '../../domain/status.js';
import { markUsed } from '../../redux/itemActions.js';
import { selectSpace } from '../../redux/selectors.js';
import { SPACE, useTheme } from '../../theme/index.js';
import AppText from '../AppText.js';
import Banner from '../Banner.js';
import Card from '../Card.js';
import Icon from '../Icon';
import ItemQuantity, { amountOf } from './ItemQuantity.js';

const ICON = 18;

/** What does not fit beside the label moves under it. */
const Fact = memo(function Fact({ icon, field, value, children }) {
  const { t } = useTranslation();
  const colors = useTheme();
  return (
    <View style={styles.fact}>
      <View style={styles.label}>
        <Icon name={icon} size={ICON} color={colors.brand} />
        <AppText tone="muted" style={styles.shrinks}>
          {t(`detail.field.${field}`)}
        </AppText>
      </View>
      {children ?? (
        <AppText variant={value ? 'label' : 'body'} tone={value ? 'text' : 'muted'} style={styles.value}>
          {value || t('detail.notSet')}
        </AppText>
      )}
    </View>
  );
});

export default function ItemFacts({ item }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const spaceName = useSelector((state) => selectSpace(state, item.spaceId)?.name);
  const active = isActive(item);
  const notice = [...item.reminderOffsets]
    .sort((a, b) => b - a)
    .map((count) => t('form.offsets.days', { count }));

  return (
    <Card style={styles.card}>
      <Fact icon="layers-outline" field="quantity" value={amountOf(item)}>
        {active ? <ItemQuantity item={item} /> : null}
      </Fact>
      {active && item.quantity === 0 && (
        <Banner
          tone="brand"
          message={t('detail.noneLeft')}
          actionLabel={t('detail.action.markUsed')}
          onAction={() => dispatch(markUsed([item.id]))}
        />
      )}
      <Fact icon="home-outline" field="spaceId" value={spaceName} />
      <Fact icon="location-outline" field="location" value={item.location} />
      <Fact icon="pricetag-outline" field="category" value={item.category} />
      <Fact icon="hourglass-outline" field="kind" value={t(`kind.${item.kind}`)} />
      {item.kind === 'renewal' && (
        <Fact icon="repeat-outline" field="renewalPeriod" value={t(`period.${item.renewalPeriod}`)} />
      )}
      <Fact icon="flag-outline" field="priority" value={t(`priority.${item.priority}`)} />
      <Fact icon="notifications-outline" field="notice" value={notice.join(' · ')} />
      {item.notes !== '' && (
        <Fact icon="document-text-outline" field="notes">
          <AppText selectable style={styles.notes}>
            {item.notes}
          </AppText>
        </Fact>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.sm },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  label: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACE.md, minHeight: 36 },
  shrinks: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, minWidth: 0, paddingVertical: SPACE.xs, textAlign: 'right' },
  notes: { width: '100%', paddingLeft: ICON + SPACE.md, paddingBottom: SPACE.sm },
});
