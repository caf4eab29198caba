import { useSelector } from 'react-redux';
import { t } from '../i18n/index.js';
import { selectWaitingPhoto } from '../redux/slices/photosSlice.js';
import { categoryIcon } from '../utils/icons.js';
import IconWell from './IconWell.js';
import Photo from './Photo.js';

export default function ItemPhoto({ item, size = 40 }) {
  const waiting = useSelector((state) => selectWaitingPhoto(state, item.id));
  const icon = <IconWell icon={categoryIcon(item.category)} size={size} />;
  if (!waiting && !item.photoHandle) return icon;

  return (
    <Photo
      uri={waiting}
      handle={item.photoHandle}
      label={t('paid.photo.of', { name: item.name })}
      size={size}
      radius={size / 2}
      fallback={icon}
    />
  );
}
