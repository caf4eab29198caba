import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { KINDS, PRIORITIES } from '../../domain/choices.js';
import { isLabelFacet, tallyBy } from '../../domain/facets.js';
import { nameOrder } from '../../domain/order.js';
import { STATUSES } from '../../domain/status.js';
import { locale } from '../../i18n/format.js';
import { selectSpaces, selectStatusOn } from '../../redux/selectors.js';

const FIXED_KEYS = { status: STATUSES, priority: [...PRIORITIES].reverse(), kind: KINDS };

const byName = nameOrder(locale);
const unlabelledLast = (a, b) => Number(a.key === '') - Number(b.key === '');

/**
 * `valuesOf(items, facet)` lists a facet's values in the order that people see them, each as
 * { key, name, items, expired }. Spaces and fixed choices are listed even when they hold nothing.
 */
export default function useFacets() {
  const { t } = useTranslation();
  const spaces = useSelector(selectSpaces);
  const statusOn = useSelector(selectStatusOn);

  return useCallback(
    (items, facet) => {
      const tallies = tallyBy(items, facet, statusOn);
      const named = (key, name) => ({ key, name, items: [], expired: 0, ...tallies.get(key) });
      if (facet === 'space') return spaces.map((space) => ({ ...named(space.id, space.name), space }));
      if (!isLabelFacet(facet)) return FIXED_KEYS[facet].map((key) => named(key, t(`${facet}.${key}`)));
      return [...tallies.values()]
        .map(({ key, items: [first] }) => named(key, key ? first[facet] : t(`inventory.none.${facet}`)))
        .sort((a, b) => unlabelledLast(a, b) || byName(a, b));
    },
    [spaces, statusOn, t],
  );
}
