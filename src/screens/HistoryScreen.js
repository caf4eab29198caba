import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../components/Card.js';
import Chip from '../components/Chip.js';
import EmptyState from '../components/EmptyState.js';
import IconAction from '../components/IconAction.js';
import ListCell from '../components/inventory/ListCell';
import SearchBox from '../components/inventory/SearchBox.js';
import Row from '../components/Row.js';
import Screen from '../components/Screen.js';
import { dayIn } from '../domain/days.js';
import { endingOf, ENDINGS, pastItems } from '../domain/history.js';
import { LIMITS } from '../domain/limits.js';
import { matchesQuery } from '../domain/search.js';
import { formatShortDay } from '../i18n/format.js';
import { restoreItems } from '../redux/itemActions.js';
import { selectItems, selectTimeZone, selectToday } from '../redux/selectors.js';
import { SPACE } from '../theme/index.js';

function PastItem({ item, navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const timeZone = useSelector(selectTimeZone);
  const { id, name } = item;
  const day = (!item.deleted && item.closedOn) || dayIn(item.updatedAt, timeZone);

  const actions = (
    <>
      <IconAction
        icon="add"
        label={t('inventory.addAgain')}
        accessibilityLabel={t('inventory.actOn', { action: t('inventory.addAgain'), name })}
        onPress={() => navigation.navigate('ItemForm', { againId: id })}
      />
      <IconAction
        icon="arrow-undo-outline"
        label={t('inventory.restore')}
        accessibilityLabel={t('inventory.actOn', { action: t('inventory.restore'), name })}
        onPress={() => dispatch(restoreItems([id]))}
      />
    </>
  );

  return (
    <View style={styles.row}>
      <Card padded={false}>
        <Row
          title={name}
          subtitle={t('inventory.ended', {
            ending: t(`state.${endingOf(item)}`),
            day: formatShortDay(day, today),
          })}
          right={actions}
          onPress={item.deleted ? undefined : () => navigation.navigate('ItemDetail', { id })}
        />
      </Card>
    </View>
  );
}

export default function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const items = useSelector(selectItems);
  const [query, setQuery] = useState('');
  const [ending, setEnding] = useState();
  const past = useMemo(() => pastItems([...items.values()]), [items]);
  const shown = useMemo(
    () => past.filter((item) => !ending || endingOf(item) === ending).filter(matchesQuery(query)),
    [past, ending, query],
  );

  return (
    <Screen title={t('inventory.history')} scroll={false}>
      <View style={styles.line}>
        <SearchBox value={query} onChange={setQuery} items={past} />
      </View>
      <View style={styles.line}>
        {ENDINGS.map((value) => (
          <Chip
            key={value}
            label={t(`state.${value}`)}
            selected={value === ending}
            onPress={() => setEnding(value === ending ? undefined : value)}
          />
        ))}
      </View>
      <FlashList
        key={ending}
        data={shown}
        CellRendererComponent={ListCell}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <PastItem item={item} navigation={navigation} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon="time-outline"
            title={t(past.length === 0 ? 'inventory.historyEmpty' : 'inventory.noMatches')}
            message={t('inventory.historyHint', { days: LIMITS.purgeDays })}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, paddingHorizontal: SPACE.lg },
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
