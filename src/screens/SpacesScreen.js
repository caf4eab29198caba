import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import useFacets from '../components/inventory/useFacets.js';
import Row from '../components/Row.js';
import Screen from '../components/Screen.js';
import Section from '../components/Section.js';
import { LIMITS } from '../domain/limits.js';
import { hasRoomForSpace } from '../domain/spaces.js';
import { selectActiveItems, selectProfile, selectSpaces } from '../redux/selectors.js';
import { spaceIcon } from '../utils/icons.js';

export default function SpacesScreen({ navigation }) {
  const { t } = useTranslation();
  const spaces = useSelector(selectSpaces);
  const items = useSelector(selectActiveItems);
  const valuesOf = useFacets();
  const hasRoom = hasRoomForSpace(spaces, useSelector(selectProfile)?.id);
  const rows = useMemo(() => valuesOf(items, 'space'), [items, valuesOf]);

  return (
    <Screen title={t('places.title')}>
      <Section title={t('places.spaces')}>
        <Card padded={false}>
          {rows.map(({ space, items: { length: count }, expired }) => {
            const sharing = t(space.familyId ? 'places.shared' : 'places.private');
            const summary = t('places.summary', { sharing, count });
            return (
              <Row
                key={space.id}
                icon={spaceIcon(space.icon)}
                title={space.name}
                subtitle={summary}
                bubble={expired}
                label={t('places.row', { name: space.name, summary, expired })}
                onPress={() => navigation.navigate('SpaceForm', { id: space.id })}
              />
            );
          })}
        </Card>
        {hasRoom ? (
          <Button
            kind="secondary"
            icon="add"
            label={t('places.add')}
            onPress={() => navigation.navigate('SpaceForm')}
          />
        ) : (
          <AppText tone="muted">{t('places.full', { max: LIMITS.spaces })}</AppText>
        )}
      </Section>
      <Section title={t('places.sharing')}>
        <Card padded={false}>
          <Row
            icon="people-outline"
            title={t('places.family')}
            subtitle={t('places.familyHint')}
            onPress={() => navigation.navigate('Family')}
          />
        </Card>
      </Section>
    </Screen>
  );
}
