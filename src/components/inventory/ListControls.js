import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FACETS, toggleFilter } from '../../domain/facets.js';
import { STATUSES } from '../../domain/status.js';
import { SPACE } from '../../theme/index.js';
import AppText from '../AppText.js';
import Chip from '../Chip.js';
import { present } from '../dialogs.js';
import IconButton from '../IconButton.js';
import ArrangeDialog from './ArrangeDialog.js';
import FilterDialog from './FilterDialog.js';
import SearchBox from './SearchBox.js';
import useFacets from './useFacets.js';

// Statuses have chips of their own.
const REMOVABLE_FACETS = FACETS.filter((facet) => facet !== 'status');

function ChipStrip({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.strip}
    >
      {children}
    </ScrollView>
  );
}

export default function ListControls({ list }) {
  const { t } = useTranslation();
  const valuesOf = useFacets();
  const { items, matches, query, filters, setFilters, arrangement } = list;
  const toggle = (facet, key) => setFilters(toggleFilter(filters, facet, key));

  const applied = useMemo(
    () =>
      REMOVABLE_FACETS.filter((facet) => filters[facet]?.length > 0).flatMap((facet) => {
        const names = new Map(valuesOf(items, facet).map(({ key, name }) => [key, name]));
        // A value can outlive its last item, and its chip must stay so that it can be removed.
        return filters[facet].map((key) => ({
          facet,
          key,
          name: names.get(key) ?? t(`inventory.facet.${facet}`),
        }));
      }),
    [filters, items, valuesOf, t],
  );

  return (
    <View>
      <View style={styles.searchLine}>
        <SearchBox value={query} onChange={list.setQuery} items={items} />
        <IconButton
          icon={applied.length > 0 ? 'funnel' : 'funnel-outline'}
          label={t('inventory.filter')}
          onPress={() => present(FilterDialog, { items, query, initial: filters, onChange: setFilters })}
        />
        <IconButton
          icon="swap-vertical-outline"
          label={t('inventory.arrange')}
          onPress={() => present(ArrangeDialog)}
        />
      </View>
      <ChipStrip>
        {STATUSES.map((status) => (
          <Chip
            key={status}
            label={t(`status.${status}`)}
            selected={Boolean(filters.status?.includes(status))}
            onPress={() => toggle('status', status)}
          />
        ))}
      </ChipStrip>
      {applied.length > 0 && (
        <ChipStrip>
          {applied.map(({ facet, key, name }) => (
            <Chip
              key={`${facet}:${key}`}
              removable
              selected
              label={name}
              onPress={() => toggle(facet, key)}
            />
          ))}
        </ChipStrip>
      )}
      <View style={styles.summary}>
        <AppText variant="meta" tone="muted" aria-live="polite">
          {t('inventory.count', { count: matches.length })}
        </AppText>
        <AppText variant="meta" tone="muted">
          {t(`inventory.${arrangement.reversed ? 'reversed' : 'forward'}.${arrangement.sort}`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  searchLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingStart: SPACE.lg,
    paddingEnd: SPACE.xs,
  },
  strip: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  summary: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.xs,
  },
});
