import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { syncNow } from '../../redux/sessionActions.js';
import { SPACE } from '../../theme/index.js';
import AppText from '../AppText.js';
import EmptyState from '../EmptyState.js';
import SwipeRow from './SwipeRow.js';

// Otherwise the list follows its top row when a search or a sort moves that row.
const STAY_AT_OFFSET = { disabled: true };

// About a row and a half: each row drawn ahead is paid for at every search and sort.
const DRAW_AHEAD = 120;

const idOf = (row) => row.id;
const typeOf = (row) => (row.heading ? 'heading' : 'item');

function toggled(selection, id) {
  const next = new Set(selection);
  if (!next.delete(id)) next.add(id);
  return next;
}

/** Draws a `useItemList`. A tap opens an item; a long press starts a selection. */
export default function ItemList({ list }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const scroller = useRef(null);
  const [refreshing, setRefreshing] = useState(false);
  const { rows, query, filters, arrangement, selection, setSelection } = list;

  useEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters, arrangement]);

  const open = useCallback(({ id }) => navigation.navigate('ItemDetail', { id }), [navigation]);
  const toggle = useCallback(({ id }) => setSelection((ids) => toggled(ids, id)), [setSelection]);

  const renderRow = useCallback(
    ({ item: row }) =>
      row.heading ? (
        <AppText variant="label" tone="muted" role="heading" aria-level={2} style={styles.heading}>
          {t('inventory.group', { name: row.heading.name, count: row.heading.items.length })}
        </AppText>
      ) : (
        <SwipeRow
          item={row}
          selected={selection?.has(row.id)}
          onPress={selection ? toggle : open}
          onLongPress={toggle}
        />
      ),
    [selection, open, toggle, t],
  );

  async function refresh() {
    setRefreshing(true);
    await dispatch(syncNow());
    setRefreshing(false);
  }

  return (
    <FlashList
      ref={scroller}
      data={rows}
      renderItem={renderRow}
      keyExtractor={idOf}
      getItemType={typeOf}
      drawDistance={DRAW_AHEAD}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshing={refreshing}
      onRefresh={refresh}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title={t('inventory.noMatches')}
          message={t('inventory.noMatchesHint')}
          actionLabel={t('inventory.clearFilters')}
          onAction={() => list.reset()}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.lg },
  heading: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
