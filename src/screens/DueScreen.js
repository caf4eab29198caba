import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import EmptyState from '../components/EmptyState.js';
import ItemRow from '../components/ItemRow.js';
import Screen from '../components/Screen.js';
import { itemOrder } from '../domain/order.js';
import { isActive } from '../domain/status.js';
import { locale } from '../i18n/format.js';
import { selectItems } from '../redux/selectors.js';
import { SPACE } from '../theme/index.js';

/** The items of a tapped notification that are still active, high priority first as it names them. */
export default function DueScreen({ navigation, route }) {
  const { t } = useTranslation();
  const all = useSelector(selectItems);
  const ids = route.params?.ids;
  const items = useMemo(
    () =>
      (ids ?? [])
        .map((id) => all.get(id))
        .filter((item) => item && isActive(item))
        .sort(itemOrder({ sort: 'priority', locale })),
    [all, ids],
  );
  const open = ({ id }) => navigation.navigate('ItemDetail', { id });
  return (
    <Screen title={t('reminders.due.title')} scroll={false}>
      <FlatList
        data={items}
        renderItem={({ item }) => <ItemRow item={item} onPress={open} />}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('reminders.due.gone')}
            message={t('reminders.due.goneHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: SPACE.lg, gap: SPACE.sm } });
