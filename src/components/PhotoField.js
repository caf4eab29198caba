import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectFeatures } from '../redux/selectors.js';
import { selectWaitingPhoto } from '../redux/slices/photosSlice.js';
import { jpegUri } from '../services/photos.js';
import { RADIUS, SPACE } from '../theme/index.js';
import { askForPhoto } from './askForPhoto.js';
import Button from './Button.js';
import Field from './Field.js';
import IconButton from './IconButton.js';
import IconWell from './IconWell.js';
import Photo from './Photo.js';

const PREVIEW = 64;

/**
 * `value` is `{ handle, bytes }`: the item's photo on the server, and a newly chosen one. While it has
 * an `itemId`, that item's photo that waits for its upload is shown.
 */
export default function PhotoField({ value: { handle, bytes, itemId }, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unlocked = useSelector((state) => selectFeatures(state).photos);
  const [error, setError] = useState();
  // Not a dialog, because iOS cannot present a picker over one that is closing.
  const [choosing, setChoosing] = useState(false);
  const waiting = useSelector((state) => selectWaitingPhoto(state, itemId));
  const uri = useMemo(() => (bytes ? jpegUri(bytes) : waiting), [bytes, waiting]);
  const hasPhoto = Boolean(uri || handle);
  const label = t(hasPhoto ? 'paid.photo.change' : 'paid.photo.add');

  async function pick(from) {
    setChoosing(false);
    setError(undefined);
    try {
      const chosen = await askForPhoto(from);
      if (chosen) onChange({ handle, bytes: chosen });
    } catch {
      setError(t('paid.photo.unreadable'));
    }
  }

  return (
    <Field label={t('paid.photo.label')} error={error} hint={unlocked ? undefined : t('paid.photo.locked')}>
      <View style={styles.row}>
        {hasPhoto && (
          <Photo
            uri={uri}
            handle={handle}
            label={t('paid.photo.chosen')}
            size={PREVIEW}
            radius={RADIUS.control}
            fallback={<IconWell icon="image-outline" size={PREVIEW} />}
          />
        )}
        <View style={styles.grow}>
          <Button
            kind="secondary"
            label={label}
            icon={unlocked ? 'camera-outline' : 'lock-closed-outline'}
            onPress={unlocked ? () => setChoosing(!choosing) : () => navigation.navigate('Paywall')}
          />
        </View>
        {hasPhoto && (
          <IconButton
            icon="trash-outline"
            label={t('paid.photo.remove')}
            onPress={() => onChange({ handle: null, bytes: null })}
          />
        )}
      </View>
      {choosing && (
        <View style={styles.row}>
          <Button
            kind="plain"
            icon="camera-outline"
            label={t('paid.photo.camera')}
            onPress={() => pick('camera')}
            style={styles.grow}
          />
          <Button
            kind="plain"
            icon="image-outline"
            label={t('paid.photo.library')}
            onPress={() => pick('library')}
            style={styles.grow}
          />
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  grow: { flex: 1 },
});
