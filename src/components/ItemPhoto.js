import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectWaitingPhoto } from '../redux/slices/photosSlice.js';
import { RADIUS } from '../theme/index.js';
import { categoryIcon } from '../utils/icons.js';
import AppText from './AppText.js';
import Button from './Button.js';
import DialogFrame from './DialogFrame.js';
import { present } from './dialogs.js';
import IconWell from './IconWell.js';
import Photo from './Photo.js';
import Tappable from './Tappable.js';

function WholePhoto({ title, photo, close }) {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <DialogFrame
      title={title}
      footer={<Button kind="plain" label={t('common.close')} onPress={() => close()} />}
    >
      <Photo
        {...photo}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={[styles.whole, { aspectRatio }]}
        fallback={<AppText tone="muted">{t('common.needsConnection')}</AppText>}
      />
    </DialogFrame>
  );
}

/** The item's photo in a circle, which opens it whole. Without one, its category's icon. */
export default function ItemPhoto({ item, size }) {
  const { t } = useTranslation();
  const waiting = useSelector((state) => selectWaitingPhoto(state, item.id));
  const icon = <IconWell icon={categoryIcon(item.category)} size={size} />;
  if (!waiting && !item.photoHandle) return icon;

  const photo = { uri: waiting, handle: item.photoHandle, label: t('paid.photo.of', { name: item.name }) };
  return (
    <Tappable label={t('paid.photo.open')} onPress={() => present(WholePhoto, { title: item.name, photo })}>
      <Photo {...photo} style={{ width: size, height: size, borderRadius: size / 2 }} fallback={icon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  whole: { width: '100%', borderRadius: RADIUS.control },
});
