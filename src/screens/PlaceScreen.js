import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { choose } from '../components/dialogs.js';
import EmptyState from '../components/EmptyState.js';
import IconButton from '../components/IconButton.js';
import ListScreen from '../components/inventory/ListScreen.js';
import useItemList from '../components/inventory/useItemList.js';
import useRelabel from '../components/inventory/useRelabel.js';
import { labelKey, matchesFilters } from '../domain/facets.js';
import { isActive } from '../domain/status.js';
import { selectItems, selectSpace } from '../redux/selectors.js';

/** One space, one location in a space, or one category. An empty label stands for the items that have none. */
export default function PlaceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { spaceId, category, location } = route.params ?? {};
  const allItems = useSelector(selectItems);
  const space = useSelector((state) => selectSpace(state, spaceId));
  const { askForLabel, setLabel } = useRelabel();
  const facet = category === undefined ? 'location' : 'category';
  const label = category ?? location;

  // Used and wasted items are here too, so that restoring one does not bring an old label back.
  const labelled = useMemo(() => {
    const isHere = matchesFilters({
      space: spaceId ? [spaceId] : [],
      [facet]: label === undefined ? [] : [labelKey(label)],
    });
    return [...allItems.values()].filter((item) => !item.deleted && isHere(item));
  }, [allItems, spaceId, facet, label]);
  const items = useMemo(() => labelled.filter(isActive), [labelled]);
  const list = useItemList(items);

  const title =
    label === '' ? t(`inventory.none.${facet}`) : (label ?? space?.name ?? t('inventory.none.space'));
  const add = () => navigation.navigate('ItemForm', { spaceId, category, location });

  async function editLabel() {
    const renaming = { title: t('inventory.browse.rename'), message: t('inventory.browse.renameHint') };
    const choice = await choose({
      title: label,
      options: [
        { value: 'rename', icon: 'create-outline', label: renaming.title },
        {
          value: 'clear',
          icon: 'backspace-outline',
          label: t(`inventory.browse.clear.${facet}`),
          subtitle: t('inventory.browse.clearHint'),
        },
      ],
    });
    if (!choice) return;
    const next =
      choice === 'clear' ? '' : await askForLabel(labelled, facet, { ...renaming, initial: label });
    if (next !== undefined && (await setLabel(labelled, facet, next))) navigation.goBack();
  }

  const actions = (
    <>
      <IconButton icon="add" label={t('inventory.browse.addHere')} onPress={add} />
      {Boolean(label) && items.length > 0 && (
        <IconButton icon="create-outline" label={t(`inventory.browse.edit.${facet}`)} onPress={editLabel} />
      )}
    </>
  );

  const empty = (
    <EmptyState
      icon="file-tray-outline"
      title={t('inventory.browse.emptyPlace')}
      message={t('inventory.emptyHint')}
      actionLabel={t('inventory.add')}
      onAction={add}
    />
  );

  return <ListScreen list={list} title={title} back actions={actions} empty={empty} />;
}
