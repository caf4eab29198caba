import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmptyState from '../components/EmptyState.js';
import IconButton from '../components/IconButton.js';
import ListScreen from '../components/inventory/ListScreen.js';
import useItemList from '../components/inventory/useItemList.js';
import { STATUSES } from '../domain/status.js';
import { selectActiveItems } from '../redux/selectors.js';

export default function InventoryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const status = STATUSES.find((known) => known === route.params?.status);
  const list = useItemList(useSelector(selectActiveItems), status && { status: [status] });
  const { reset } = list;

  // A card on Home opens exactly the items that it counts. The parameter is spent, so the card works again.
  useLayoutEffect(() => {
    if (!status) return;
    reset({ status: [status] });
    navigation.setParams({ status: undefined });
  }, [status, reset, navigation]);

  const actions = (
    <>
      <IconButton
        icon="grid-outline"
        label={t('inventory.browse.title')}
        onPress={() => navigation.navigate('Browse')}
      />
      <IconButton
        icon="time-outline"
        label={t('inventory.history')}
        onPress={() => navigation.navigate('History')}
      />
    </>
  );

  const empty = (
    <EmptyState
      icon="file-tray-outline"
      title={t('inventory.empty')}
      message={t('inventory.emptyHint')}
      actionLabel={t('inventory.add')}
      onAction={() => navigation.navigate('ItemForm')}
    />
  );

  return <ListScreen list={list} title={t('inventory.title')} back={false} actions={actions} empty={empty} />;
}
