import { Linking } from 'react-native';
import { t } from '../i18n/index.js';
import { obtainPhoto } from '../services/photos.js';
import { confirm } from './dialogs.js';

/** A JPEG's bytes from 'camera' or 'library', or undefined. Rejects if the image cannot be opened. */
export async function askForPhoto(from) {
  const { bytes, denied } = await obtainPhoto(from);
  if (denied) {
    const wantsSettings = await confirm({
      title: t('paid.photo.deniedTitle'),
      message: t('paid.photo.denied'),
      confirmLabel: t('paid.photo.openSettings'),
    });
    if (wantsSettings) await Linking.openSettings();
  }
  return bytes;
}
