import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectFeatures, selectProfile } from '../redux/selectors.js';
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
const SOURCES = ['camera', 'library'];

/**
 * `value` is `{ handle, bytes }`: the item's photo on the server, and a newly chosen one. While it has
 * an `itemId`, that item's photo that waits for its upload is shown.
 */
export default function PhotoField({ value: { handle, bytes, itemId }, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const planKnown = Boolean(useSelector(selectProfile));
  const locked = !useSelector(selectFeatures).photos && planKnown;
  const [error, setError] = useState();
  // Not a dialog, because iOS cannot present a picker over one that is closing.
  const [choosing, setChoosing] = useState(false);
  const waiting = useSelector((state) => selectWaitingPhoto(state, itemId));
  const uri = useMemo(() => (bytes ? jpegUri(bytes) : waiting), [bytes, waiting]);
  const hasPhoto = Boolean(uri || handle);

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

  const sources = (
    <>
      {SOURCES.map((from) => (
        <Button
          key={from}
          kind="secondary"
          label={t(`paid.photo.${from}`)}
          onPress={() => pick(from)}
          style={styles.grow}
        />
      ))}
      <IconButton icon="close" label={t('common.cancel')} onPress={() => setChoosing(false)} />
    </>
  );

  const choose = () => (locked ? navigation.navigate('Paywall') : setChoosing(true));
  const current = hasPhoto ? (
    <>
      <Photo
        uri={uri}
        handle={handle}
        label={t('paid.photo.chosen')}
        style={styles.preview}
        fallback={<IconWell icon="image-outline" size={PREVIEW} />}
      />
      <Button kind="plain" label={t('paid.photo.change')} onPress={choose} style={styles.change} />
      <IconButton
        icon="trash-outline"
        label={t('paid.photo.remove')}
        onPress={() => onChange({ handle: null, bytes: null })}
      />
    </>
  ) : (
    <Button
      kind="secondary"
      label={t('paid.photo.add')}
      icon={locked ? 'lock-closed-outline' : 'camera-outline'}
      disabled={!planKnown}
      onPress={choose}
      style={styles.grow}
    />
  );

  return (
    <Field label={t('paid.photo.label')} error={error} hint={locked && t('paid.photo.locked')}>
      <View style={styles.row}>{choosing ? sources : current}</View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  grow: { flexGrow: 1 },
  change: { flex: 1, justifyContent: 'flex-start' },
  preview: { width: PREVIEW, height: PREVIEW, borderRadius: RADIUS.control },
});
