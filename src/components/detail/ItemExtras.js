import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { isActive } from '../../domain/status.js';
import Button from '../Button.js';
import ItemCalendar from './ItemCalendar.js';
import ItemHistory from './ItemHistory.js';
import ItemReminders from './ItemReminders.js';

/** What Detail shows below an item's facts. */
function ItemExtras({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {isActive(item) && <ItemReminders item={item} />}
      {isActive(item) && <ItemCalendar item={item} />}
      <ItemHistory item={item} />
      <Button
        kind="secondary"
        icon="copy-outline"
        label={t('detail.action.saveTemplate')}
        onPress={() => navigation.navigate('TemplateForm', { itemId: item.id })}
      />
    </>
  );
}

export default memo(ItemExtras);
