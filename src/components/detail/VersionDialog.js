import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { endingOf } from '../../domain/history.js';
import { formatQuantity } from '../../domain/quantity.js';
import { restorableFields } from '../../domain/versions.js';
import { formatDay, locale } from '../../i18n/format.js';
import { changeItems } from '../../redux/itemActions.js';
import { selectItem, selectSpaces } from '../../redux/selectors.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import DialogFrame from '../DialogFrame.js';

/** Shows what restoring an overwritten version would change, before it does. */
export default function VersionDialog({ id, version, close }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const item = useSelector((state) => selectItem(state, id)) ?? version;
  const spaces = useSelector(selectSpaces);
  const fields = restorableFields(
    item,
    version,
    spaces.map((space) => space.id),
  );
  const changed = Object.keys(fields);
  const wordings = {
    date: formatDay,
    kind: (kind) => t(`kind.${kind}`),
    renewalPeriod: (period) => t(`period.${period}`),
    priority: (priority) => t(`priority.${priority}`),
    quantity: (quantity) => formatQuantity(quantity, locale),
    spaceId: (spaceId) => spaces.find((space) => space.id === spaceId)?.name,
    reminderOffsets: (offsets) => offsets.join(', '),
    photoHandle: (handle) =>
      handle && t(`detail.version.${handle === item.photoHandle ? 'photo' : 'otherPhoto'}`),
  };
  const show = (field, record) => (wordings[field] ?? String)(record[field]) || t('detail.notSet');

  function restore() {
    close();
    dispatch(changeItems([id], fields, t('detail.version.restored')));
  }

  const footer = (
    <>
      {changed.length > 0 && <Button label={t('detail.version.restore')} onPress={restore} />}
      <Button kind="plain" label={t('common.cancel')} onPress={() => close()} />
    </>
  );
  return (
    <DialogFrame
      title={t('detail.history.overwritten')}
      message={t(changed.length > 0 ? 'detail.version.differs' : 'detail.version.same')}
      footer={footer}
    >
      {changed.map((field) => (
        <View key={field}>
          <AppText variant="label">{t(`detail.field.${field}`)}</AppText>
          <AppText>
            {t('detail.version.change', { from: show(field, item), to: show(field, version) })}
          </AppText>
        </View>
      ))}
      {endingOf(version) !== endingOf(item) && (
        <AppText tone="muted">{t(`detail.version.was.${endingOf(version)}`)}</AppText>
      )}
    </DialogFrame>
  );
}
