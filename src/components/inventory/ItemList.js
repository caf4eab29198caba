import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDispatch } from 'react-redux';
import { SPACE } from '../../theme/index.js';
import AppText from '../AppText.js';
import EmptyState from '../EmptyState.js';
import { usePullToSync } from '../usePullToSync.js';
import { ENDING_ACTIONS } from './endingActions.js';
import ListCell from './ListCell';
import SwipeRow from './SwipeRow.js';
import useSwipe from './useSwipe.js';

// Otherwise the list follows its top row when a search or a sort moves that row.
const STAY_AT_OFFSET = { disabled: true };

// About a row and a half: each row drawn ahead is paid for at every search and sort.
const DRAW_AHEAD = 120;

const idOf = (row) => row.id;
const typeOf = (row) => (row.heading ? 'heading' : 'item');

function itemUnder(y, scroller) {
  const offset = y + scroller.getAbsoluteLastScrollOffset();
  const { startIndex, endIndex } = scroller.computeVisibleIndices();
  const row = scroller.props.data.slice(startIndex, endIndex + 1).find((_, index) => {
    const layout = scroller.getLayout(startIndex + index);
    return offset < layout.y + layout.height;
  });
  return row?.heading ? undefined : row;
}

function toggled(selection, id) {
  const next = new Set(selection);
  if (!next.delete(id)) next.add(id);
  return next;
}

/** Draws a `useItemList`. A tap opens an item, a long press starts a selection, and a swipe offers actions. */
export default function ItemList({ list }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const scroller = useRef(null);
  const pullToSync = usePullToSync();
  const { rows, view, selection, setSelection } = list;

  const itemAt = useCallback((y) => itemUnder(y, scroller.current), []);
  const { gesture, swipedId, shown, close, takesPress } = useSwipe({ enabled: !selection, itemAt });

  // An open tray that is no longer drawn would still take the next tap.
  useEffect(close, [close, rows, selection]);
  useEffect(() => {
    if (scroller.current.getAbsoluteLastScrollOffset() > 0) scroller.current.scrollToTop({ animated: false });
  }, [view]);

  const open = useCallback(
    ({ id }) => takesPress() || navigation.navigate('ItemDetail', { id }),
    [navigation, takesPress],
  );
  const toggle = useCallback(
    ({ id }) => takesPress() || setSelection((ids) => toggled(ids, id)),
    [setSelection, takesPress],
  );
  const act = useCallback(
    ({ id }, name) => {
      close();
      dispatch(ENDING_ACTIONS.find((action) => action.name === name).thunk([id]));
    },
    [close, dispatch],
  );

  const renderRow = useCallback(
    ({ item: row }) =>
      row.heading ? (
        <AppText variant="label" tone="muted" role="heading" aria-level={2} style={styles.heading}>
          {t('inventory.group', { name: row.heading, count: row.count })}
        </AppText>
      ) : (
        <SwipeRow
          item={row}
          selected={selection?.has(row.id)}
          trayShown={!selection && row.id === swipedId ? shown : undefined}
          onPress={selection ? toggle : open}
          onLongPress={toggle}
          onAction={act}
        />
      ),
    [selection, swipedId, shown, open, toggle, act, t],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.frame} collapsable={false}>
        <FlashList
          ref={scroller}
          data={rows}
          renderItem={renderRow}
          keyExtractor={idOf}
          getItemType={typeOf}
          CellRendererComponent={ListCell}
          drawDistance={DRAW_AHEAD}
          maintainVisibleContentPosition={STAY_AT_OFFSET}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          onScrollBeginDrag={close}
          onEndReached={list.showMore}
          onEndReachedThreshold={2}
          {...pullToSync}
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
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingBottom: SPACE.lg },
  heading: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
