import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { FACETS, toggleFilter } from '../../domain/facets.js';
import { filterItems } from '../../domain/search.js';
import { selectStatusOn } from '../../redux/selectors.js';
import { SPACE } from '../../theme/index.js';
import Button from '../Button.js';
import Chip from '../Chip.js';
import DialogFrame from '../DialogFrame.js';
import Field from '../Field.js';
import useFacets from './useFacets.js';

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
        <Field key={facet} label={t(`inventory.facet.${facet}`)}>
          <View role="group" aria-label={t(`inventory.facet.${facet}`)} style={styles.chips}>
            {values.map(({ key, name }) => (
              <Chip
                key={key}
                label={name}
                selected={Boolean(filters[facet]?.includes(key))}
                onPress={() => change(toggleFilter(filters, facet, key))}
              />
            ))}
          </View>
        </Field>
      ))}
    </DialogFrame>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm } });
