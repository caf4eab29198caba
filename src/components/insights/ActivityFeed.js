import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { readFeed } from '../../db/activityQueries.js';
import { formatMoment } from '../../i18n/format.js';
import { selectItems, selectNameOf, selectToday } from '../../redux/selectors.js';
import { useLocalQuery } from '../../redux/useLocalQuery.js';
import { ACTION_ICONS } from '../../utils/icons.js';
import Button from '../Button.js';
import Card from '../Card.js';
import EmptyState from '../EmptyState.js';
import Row from '../Row.js';

const PAGE = 30;

export default function ActivityFeed() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useSelector(selectItems);
  const nameOf = useSelector(selectNameOf);
  const today = useSelector(selectToday);
  const [shown, setShown] = useState(PAGE);
  const entries = useLocalQuery(
    (localStore) => localStore.read((sqlite) => readFeed(sqlite, shown + 1)),
    shown,
  );

  if (!entries) return null;
  if (entries.length === 0) {
    return (
      <EmptyState
        icon="time-outline"
        title={t('insights.feed.emptyTitle')}
        message={t('insights.feed.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Card padded={false}>
        {entries.slice(0, shown).map(({ id, itemId, userId, action, at, undoes }) => (
          <Row
            key={id}
            icon={ACTION_ICONS[undoes ? 'undone' : action]}
            title={items.get(itemId)?.name ?? t('insights.feed.goneItem')}
            subtitle={t('insights.feed.entry', {
              action: t(undoes ? 'insights.feed.undone' : `action.${action}`),
              person: nameOf(userId),
              moment: formatMoment(at, today),
            })}
            onPress={items.has(itemId) ? () => navigation.navigate('ItemDetail', { id: itemId }) : undefined}
          />
        ))}
      </Card>
      {entries.length > shown && (
        <Button kind="plain" label={t('common.showMore')} onPress={() => setShown(shown + PAGE)} />
      )}
    </>
  );
}
