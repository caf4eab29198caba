import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn, LayoutAnimationConfig } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import EmptyState from '../components/EmptyState.js';
import useFacets from '../components/inventory/useFacets.js';
import Row from '../components/Row.js';
import Screen from '../components/Screen.js';
import UnderlinedTabs from '../components/UnderlinedTabs.js';
import { selectActiveItems } from '../redux/selectors.js';
import { makeStyles, SPACE } from '../theme/index.js';
import { categoryIcon, spaceIcon } from '../utils/icons.js';

const FADE_MS = 150;

function PlaceRow({ place: { name, items, expired }, ...props }) {
  const { t } = useTranslation();
  const total = t('inventory.count', { count: items.length });
  const counts = expired > 0 ? t('inventory.browse.withExpired', { items: total, count: expired }) : total;
  return <Row title={name} subtitle={counts} bubble={expired} label={`${name}, ${counts}`} {...props} />;
}

/** The label as it stands on the items, where `name` would say "No location". */
const labelOf = (place) => (place.key === '' ? '' : place.name);

function SpaceCard({ place, onOpen }) {
  const valuesOf = useFacets();
  const styles = useStyles();
  const locations = valuesOf(place.items, 'location');
  const spaceId = place.key;
  return (
    <Card padded={false}>
      <PlaceRow place={place} icon={spaceIcon(place.space.icon)} onPress={() => onOpen({ spaceId })} />
      {locations.some(({ key }) => key !== '') && (
        <View style={styles.locations}>
          {locations.map((location) => (
            <PlaceRow
              key={location.key}
              place={location}
              icon="location-outline"
              onPress={() => onOpen({ spaceId, location: labelOf(location) })}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

export default function BrowseScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [facet, setFacet] = useState('space');
  const items = useSelector(selectActiveItems);
  const valuesOf = useFacets();
  const places = useMemo(() => valuesOf(items, facet), [items, facet, valuesOf]);
  const open = (params) => navigation.navigate('Place', params);

  return (
    <Screen title={t('inventory.browse.title')}>
      <UnderlinedTabs
        value={facet}
        onChange={setFacet}
        options={[
          { value: 'space', label: t('inventory.browse.spaces') },
          { value: 'category', label: t('inventory.browse.categories') },
        ]}
      />
      <LayoutAnimationConfig skipEntering>
        <Animated.View key={facet} entering={FadeIn.duration(FADE_MS)} style={styles.cards}>
          {facet === 'space' && (
            <>
              {places.map((place) => (
                <SpaceCard key={place.key} place={place} onOpen={open} />
              ))}
              <Button
                kind="secondary"
                label={t('inventory.browse.manageSpaces')}
                onPress={() => navigation.navigate('Spaces')}
              />
            </>
          )}
          {facet === 'category' && places.length > 0 && (
            <Card padded={false}>
              {places.map((place) => (
                <PlaceRow
                  key={place.key}
                  place={place}
                  icon={categoryIcon(labelOf(place))}
                  onPress={() => open({ category: labelOf(place) })}
                />
              ))}
            </Card>
          )}
        </Animated.View>
      </LayoutAnimationConfig>
      {places.length === 0 && (
        <EmptyState
          icon="pricetag-outline"
          title={t('inventory.empty')}
          message={t('inventory.emptyHint')}
          actionLabel={t('inventory.add')}
          onAction={() => navigation.navigate('ItemForm')}
        />
      )}
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  cards: { gap: SPACE.md },
  locations: { paddingStart: SPACE.lg, borderTopWidth: 1, borderColor: colors.line },
}));
