import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { periodsBehind } from '../../domain/renewal.js';
import { formatDay } from '../../i18n/format.js';
import { renewItems } from '../../redux/itemActions.js';
import { selectNameOf, selectToday } from '../../redux/selectors.js';
import Banner from '../Banner.js';

/** Says that an item has left the inventory, or that one renewal would still leave it overdue. */
export default function ItemNotice({ item }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const nameOf = useSelector(selectNameOf);
  const behind = periodsBehind(item, useSelector(selectToday));

  if (item.deleted) return <Banner icon="trash-outline" tone="expired" message={t('detail.deleted')} />;
  if (item.state !== 'active') {
    const used = item.state === 'used';
    const parts = [
      t(`state.${item.state}`),
      item.closedOn && formatDay(item.closedOn),
      item.closedBy && nameOf(item.closedBy),
    ];
    return (
      <Banner
        icon={used ? 'checkmark-circle-outline' : 'close-circle-outline'}
        tone={used ? 'brand' : 'soon'}
        message={parts.filter(Boolean).join(' · ')}
      />
    );
  }
  if (behind < 2) return null;
  return (
    <Banner
      icon="play-forward-outline"
      message={t('detail.behind', { count: behind })}
      actionLabel={t('detail.catchUp')}
      onAction={() => dispatch(renewItems([item.id], { catchUp: true }))}
    />
  );
}
