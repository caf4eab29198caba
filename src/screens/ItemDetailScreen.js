import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/Button.js';
import ItemActionBar from '../components/detail/ItemActionBar.js';
import ItemExtras from '../components/detail/ItemExtras.js';
import ItemFacts from '../components/detail/ItemFacts.js';
import ItemNotice from '../components/detail/ItemNotice.js';
import ItemSummary from '../components/detail/ItemSummary.js';
import EmptyState from '../components/EmptyState.js';
import IconButton from '../components/IconButton.js';
import Screen from '../components/Screen.js';
import { isActive } from '../domain/status.js';
import { deleteItems } from '../redux/itemActions.js';
import { selectItem } from '../redux/selectors.js';

export default function ItemDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { id, justAdded } = route.params;
  const item = useSelector((state) => selectItem(state, id));
  // The lower half follows a moment later, so that the top shows at once.
  const settledItem = useDeferredValue(item, null);

  if (!item) {
    return (
      <Screen title={t('detail.title')}>
        <EmptyState icon="help-outline" title={t('detail.gone')} message={t('detail.goneHint')} />
      </Screen>
    );
  }

  const { spaceId, category, location } = item;

  async function remove() {
    if (await dispatch(deleteItems([id]))) navigation.goBack();
  }

  return (
    <Screen
      title={t('detail.title')}
      actions={
        !item.deleted && (
          <IconButton once icon="trash-outline" tone="expired" label={t('common.delete')} onPress={remove} />
        )
      }
      footer={<ItemActionBar item={item} />}
    >
      <ItemNotice item={item} />
      <ItemSummary item={item} />
      {justAdded && isActive(item) && (
        <Button
          kind="secondary"
          icon="add"
          label={t('detail.addAnother')}
          onPress={() => navigation.replace('ItemForm', { spaceId, category, location })}
        />
      )}
      <ItemFacts item={item} />
      {settledItem && <ItemExtras item={settledItem} />}
    </Screen>
  );
}
