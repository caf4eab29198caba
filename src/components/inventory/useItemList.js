import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { firstInOrder, itemOrder } from '../../domain/order.js';
import { filterItems } from '../../domain/search.js';
import { locale } from '../../i18n/format.js';
import { selectStatusOn } from '../../redux/selectors.js';
import { useArrangement } from './arrangement.js';
import useFacets from './useFacets.js';

// Only the rows that scrolling can soon reach are put in order, so a long list opens as fast as a short one.
const FIRST_ROWS = 40;
const GROWTH = 4;

/** The first `count` rows: each group's heading, if it has a name, and then its items. */
function firstRows(groups, count, compare) {
  let rows = [];
  for (const { key, name, items } of groups) {
    if (items.length === 0 || rows.length >= count) continue;
    const heading = name === undefined ? [] : [{ id: `group:${key}`, heading: name, count: items.length }];
    rows = rows.concat(heading, firstInOrder(items, count - rows.length, compare));
  }
  return rows;
}

/** The state of one searchable list. `showMore` lengthens `rows` until it holds every match. */
export default function useItemList(items, initialFilters = {}) {
  const statusOn = useSelector(selectStatusOn);
  const valuesOf = useFacets();
  const arrangement = useArrangement();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(initialFilters);
  const [selection, setSelection] = useState(null);
  const [reach, setReach] = useState(null);

  const view = useMemo(() => ({ query, filters, arrangement }), [query, filters, arrangement]);
  const rowCount = reach?.view === view ? reach.rowCount : FIRST_ROWS;
  const matches = useMemo(
    () => filterItems(items, { query, filters, statusOn }),
    [items, query, filters, statusOn],
  );
  const rows = useMemo(() => {
    const { group } = arrangement;
    const groups = group === 'none' ? [{ items: matches }] : valuesOf(matches, group);
    return firstRows(groups, rowCount, itemOrder({ ...arrangement, locale }));
  }, [matches, arrangement, rowCount, valuesOf]);

  function showMore() {
    if (rows.length >= rowCount) setReach({ view, rowCount: rowCount * GROWTH });
  }

  // A bulk action never reaches an item that the search or a filter hides.
  const selected = useMemo(
    () => (selection ? matches.filter((item) => selection.has(item.id)) : []),
    [matches, selection],
  );

  /** Drops the search and the selection, and every filter but those given. */
  const reset = useCallback((keptFilters = {}) => {
    setQuery('');
    setFilters(keptFilters);
    setSelection(null);
  }, []);

  return {
    arrangement,
    view,
    showMore,
    reset,
    items,
    matches,
    rows,
    query,
    setQuery,
    filters,
    setFilters,
    selection,
    setSelection,
    selected,
  };
}
