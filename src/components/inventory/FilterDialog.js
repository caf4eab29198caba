import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { FACETS, toggleFilter } from '../../domain/facets.js';
import { filterItems } from '../../domain/search.js';
import { selectStatusOn } from '../../redux/selectors.js';
import { SPACE } from '../../theme/index.js';
import { useFirstFew } from '../../utils/useFirstFew.js';
import Button from '../Button.js';
import Chip from '../Chip.js';
import DialogFrame from '../DialogFrame.js';
import Field from '../Field.js';
import useFacets from './useFacets.js';

const FIRST_CHIPS = 16;

function FacetChips({ label, values, chosen = [], onToggle }) {
  const { t } = useTranslation();
  const { shown, showMore } = useFirstFew(values, FIRST_CHIPS);
  const chosenFurtherOn = values.slice(shown.length).filter(({ key }) => chosen.includes(key));
  return (
    <Field label={label}>
      <View role="group" aria-label={label} style={styles.chips}>
        {[...shown, ...chosenFurtherOn].map(({ key, name }) => (
          <Chip key={key} label={name} selected={chosen.includes(key)} onPress={() => onToggle(key)} />
        ))}
        {showMore && <Button kind="plain" label={t('common.showMore')} onPress={showMore} />}
      </View>
    </Field>
  );
}

/** Each change reaches the list at once, so closing the dialog in any way keeps it. */
export default function FilterDialog({ items, query, initial, onChange, close }) {
  const { t } = useTranslation();
  const valuesOf = useFacets();
  const statusOn = useSelector(selectStatusOn);
  const [filters, setFilters] = useState(initial);
  const facets = useMemo(() => FACETS.map((facet) => [facet, valuesOf(items, facet)]), [items, valuesOf]);
  const count = filterItems(items, { query, filters, statusOn }).length;

  function change(next) {
    setFilters(next);
    onChange(next);
  }

  const footer = (
    <>
      <Button label={t('inventory.show', { count })} onPress={() => close()} />
      <Button kind="plain" label={t('inventory.clearFilters')} onPress={() => change({})} />
    </>
  );

  return (
    <DialogFrame title={t('inventory.filter')} footer={footer}>
      {facets.map(([facet, values]) => (
        <FacetChips
          key={facet}
          label={t(`inventory.facet.${facet}`)}
          values={values}
          chosen={filters[facet]}
          onToggle={(key) => change(toggleFilter(filters, facet, key))}
        />
      ))}
    </DialogFrame>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm } });
