import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import Button from '../Button.js';
import IconButton from '../IconButton.js';
import Screen from '../Screen.js';
import BulkBar from './BulkBar.js';
import ItemList from './ItemList.js';
import ListControls from './ListControls.js';

/** A screen around a `useItemList`. While items are being selected, its header and footer serve that. */
export default function ListScreen({ list, title, back, actions, empty }) {
  const { t } = useTranslation();
  const { items, matches, selection, selected, setSelection } = list;
  const selecting = selection !== null;
  const allSelected = selected.length === matches.length;
  const stopSelecting = useCallback(() => setSelection(null), [setSelection]);

  useFocusEffect(
    useCallback(() => {
      if (!selecting || Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        stopSelecting();
        return true;
      });
      return () => listener.remove();
    }, [selecting, stopSelecting]),
  );

  const browsingActions = (
    <>
      {actions}
      {items.length > 0 && (
        <IconButton
          icon="checkbox-outline"
          label={t('inventory.select')}
          onPress={() => setSelection(new Set())}
        />
      )}
    </>
  );

  const selectingActions = (
    <>
      <Button
        kind="plain"
        label={t(allSelected ? 'inventory.selectNone' : 'inventory.selectAll')}
        onPress={() => setSelection(new Set(allSelected ? [] : matches.map((item) => item.id)))}
      />
      <IconButton icon="close" label={t('inventory.stopSelecting')} onPress={stopSelecting} />
    </>
  );

  return (
    <Screen
      scroll={false}
      back={back && !selecting}
      title={selecting ? t('inventory.selected', { count: selected.length }) : title}
      actions={selecting ? selectingActions : browsingActions}
      footer={selecting && <BulkBar items={selected} onDone={stopSelecting} />}
    >
      {items.length === 0 ? (
        empty
      ) : (
        <>
          <ListControls list={list} />
          <ItemList list={list} />
        </>
      )}
    </Screen>
  );
}
