import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import CardList from '../components/CardList.js';
import EmptyState from '../components/EmptyState.js';
import ItemRow from '../components/ItemRow.js';
import Screen from '../components/Screen.js';
import { itemOrder } from '../domain/order.js';
import { isActive } from '../domain/status.js';
import { locale } from '../i18n/format.js';
import { selectItems } from '../redux/selectors.js';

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
      <CardList
        data={items}
        renderItem={({ item }) => <ItemRow item={item} onPress={open} />}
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
