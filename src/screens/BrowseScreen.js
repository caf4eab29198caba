import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, LayoutAnimationConfig } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import Button from '../components/Button.js';
import CardList from '../components/CardList.js';
import EmptyState from '../components/EmptyState.js';
import PlaceRow from '../components/inventory/PlaceRow.js';
import useFacets from '../components/inventory/useFacets.js';
import Screen from '../components/Screen.js';
import UnderlinedTabs from '../components/UnderlinedTabs.js';
import { selectActiveItems } from '../redux/selectors.js';
import { SPACE } from '../theme/index.js';
import { categoryIcon, spaceIcon } from '../utils/icons.js';

const FADE_MS = 150;

/** The label as it stands on the items, where `name` would say "No location". */
const labelOf = (place) => (place.key === '' ? '' : place.name);

const asCard = (rows) =>
  rows.map((row, index) => ({ ...row, first: index === 0, last: index === rows.length - 1 }));

function spaceCard(space, locations) {
  const spaceId = space.key;
  const locationRow = (place) => ({
    key: `${spaceId}:${place.key}`,
    place,
    icon: 'location-outline',
    params: { spaceId, location: labelOf(place) },
    nested: true,
  });
  return asCard([
    { key: spaceId, place: space, icon: spaceIcon(space.space.icon), params: { spaceId } },
    ...(locations.some(labelOf) ? locations.map(locationRow) : []),
  ]);
}

function categoryRow(place) {
  const category = labelOf(place);
  return { key: `category:${place.key}`, place, icon: categoryIcon(category), params: { category } };
}

export default function BrowseScreen({ navigation }) {
  const { t } = useTranslation();
  const [facet, setFacet] = useState('space');
  const items = useSelector(selectActiveItems);
  const valuesOf = useFacets();
  const open = useCallback((params) => navigation.navigate('Place', params), [navigation]);
  const rows = useMemo(() => {
    const places = valuesOf(items, facet);
    if (facet === 'category') return asCard(places.map(categoryRow));
    return places.flatMap((space) => spaceCard(space, valuesOf(space.items, 'location')));
  }, [items, facet, valuesOf]);

  const manageSpaces = (
    <Button
      kind="plain"
      label={t('inventory.browse.manageSpaces')}
      onPress={() => navigation.navigate('Spaces')}
    />
  );

  return (
    <Screen title={t('inventory.browse.title')} actions={manageSpaces} scroll={false}>
      <View style={styles.gutters}>
        <UnderlinedTabs
          value={facet}
          onChange={setFacet}
          options={[
            { value: 'space', label: t('inventory.browse.spaces') },
            { value: 'category', label: t('inventory.browse.categories') },
          ]}
        />
      </View>
      <LayoutAnimationConfig skipEntering>
        <Animated.View key={facet} entering={FadeIn.duration(FADE_MS)} style={styles.fill}>
          <CardList
            data={rows}
            renderItem={({ item: row }) => <PlaceRow row={row} onOpen={open} />}
            contentContainerStyle={styles.list}
            ListEmptyComponent={
              <EmptyState
                icon="pricetag-outline"
                title={t('inventory.empty')}
                message={t('inventory.emptyHint')}
                actionLabel={t('inventory.add')}
                onAction={() => navigation.navigate('ItemForm')}
              />
            }
          />
        </Animated.View>
      </LayoutAnimationConfig>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gutters: { paddingHorizontal: SPACE.lg },
  list: { gap: 0, paddingTop: SPACE.md },
});
