import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { filterItems, sortItems } from '../../domain/search.js';
import { locale } from '../../i18n/format.js';
import { selectStatusOn } from '../../redux/selectors.js';
import useArrangement from './useArrangement.js';
import useFacets from './useFacets.js';

/** The state of one searchable list. `rows` holds the matching items and, when grouped, headings. */
export default function useItemList(items, initialFilters = {}) {
  const statusOn = useSelector(selectStatusOn);
  const valuesOf = useFacets();
  const [arrangement, arrange] = useArrangement();
  const { sort, reversed, group } = arrangement;
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(initialFilters);
  const [selection, setSelection] = useState(null);

  const sorted = useMemo(() => sortItems(items, { sort, reversed, locale }), [items, sort, reversed]);
  const matches = useMemo(
    () => filterItems(sorted, { query, filters, statusOn }),
    [sorted, query, filters, statusOn],
  );
  const rows = useMemo(() => {
    if (group === 'none') return matches;
    return valuesOf(matches, group)
      .filter((value) => value.items.length > 0)
      .flatMap((value) => [{ id: `${group}:${value.key}`, heading: value }, ...value.items]);
  }, [matches, group, valuesOf]);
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
    arrange,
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
