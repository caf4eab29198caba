import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { formatMoment } from '../../i18n/format.js';
import { selectNameOf } from '../../redux/selectors.js';
import { useLocalQuery } from '../../redux/useLocalQuery.js';
import { ACTION_ICONS } from '../../utils/icons.js';
import { useFirstFew } from '../../utils/useFirstFew.js';
import Button from '../Button.js';
import Card from '../Card.js';
import { present } from '../dialogs.js';
import Row from '../Row.js';
import Section from '../Section.js';
import VersionDialog from './VersionDialog.js';

const FIRST_SHOWN = 5;

export default function ItemHistory({ item }) {
  const { t } = useTranslation();
  const nameOf = useSelector(selectNameOf);
  const entries = useLocalQuery((localStore) => localStore.activityOf(item.id), item.id);
  const { shown, showMore } = useFirstFew(entries ?? [], FIRST_SHOWN);
  if (shown.length === 0) return null;

  function renderEntry({ id, action, userId, at, undoes, overwritten }) {
    const special = (overwritten && 'overwritten') || (undoes && 'undone');
    return (
      <Row
        key={id}
        icon={ACTION_ICONS[special || action]}
        title={t(special ? `detail.history.${special}` : `action.${action}`)}
        subtitle={`${nameOf(userId)} · ${formatMoment(at)}`}
        right={
          overwritten && (
            <Button
              kind="plain"
              label={t('detail.action.restore')}
              onPress={() => present(VersionDialog, { id: item.id, version: overwritten })}
            />
          )
        }
      />
    );
  }

  return (
    <Section title={t('detail.history.title')}>
      <Card padded={false}>
        {shown.map(renderEntry)}
        {showMore && <Button kind="plain" label={t('detail.history.earlier')} onPress={showMore} />}
      </Card>
    </Section>
  );
}
