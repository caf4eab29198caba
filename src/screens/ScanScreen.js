import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { scanImage } from '../api/scans.js';
import AppText from '../components/AppText.js';
import { askForPhoto } from '../components/askForPhoto.js';
import Banner from '../components/Banner.js';
import Button from '../components/Button.js';
import EmptyState from '../components/EmptyState.js';
import Screen from '../components/Screen.js';
import { locale } from '../i18n/format.js';
import { explainFailure } from '../redux/explainFailure.js';
import { selectFeatures, selectProfile, selectToday } from '../redux/selectors.js';
import { useSyncStatus } from '../redux/syncStatus.js';
import { SPACE, useTheme } from '../theme/index.js';

const blamesTheImage = (error) => error?.name !== 'ApiError' || error.code === 'bad_image';

export default function ScanScreen({ navigation }) {
  const { t } = useTranslation();
  const colors = useTheme();
  const queryClient = useQueryClient();
  const planKnown = Boolean(useSelector(selectProfile));
  const unlocked = useSelector(selectFeatures).scans;
  const today = useSelector(selectToday);
  const [analyzing, setAnalyzing] = useState(false);
  const [failure, setFailure] = useState(null);
  const { offline } = useSyncStatus();
  const problem = offline ? t('common.needsConnection') : failure;

  async function scan(from) {
    try {
      const bytes = await askForPhoto(from);
      if (!bytes) return;
      setFailure(null);
      setAnalyzing(true);
      const { status, suggestions } = await scanImage(bytes, { locale, today });
      if (status !== 'done') setFailure(t('paid.scan.failed'));
      else if (navigation.isFocused()) {
        queryClient.setQueryData(['suggestions'], suggestions);
        navigation.replace('ScanReview');
      }
    } catch (error) {
      setFailure(blamesTheImage(error) ? t('paid.scan.failed') : explainFailure(error));
    } finally {
      setAnalyzing(false);
    }
  }

  if (analyzing || !planKnown) {
    return (
      <Screen title={t('paid.scan.title')} scroll={false}>
        <View style={styles.waiting} aria-live="polite">
          <ActivityIndicator size="large" color={colors.brand} aria-hidden />
          <AppText variant="heading">
            {t(analyzing ? 'paid.scan.analyzing' : 'paid.scan.checkingPlan')}
          </AppText>
        </View>
      </Screen>
    );
  }

  if (!unlocked) {
    return (
      <Screen title={t('paid.scan.title')}>
        <EmptyState
          icon="lock-closed-outline"
          title={t('paid.scan.lockedTitle')}
          message={t('paid.scan.locked')}
          actionLabel={t('paid.seePlans')}
          onAction={() => navigation.navigate('Paywall')}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('paid.scan.title')}>
      {problem && <Banner icon="alert-circle-outline" message={problem} />}
      <EmptyState icon="scan-outline" title={t('paid.scan.heading')} message={t('paid.scan.advice')} />
      <Button label={t('paid.scan.camera')} icon="camera-outline" onPress={() => scan('camera')} />
      <Button
        kind="secondary"
        label={t('paid.scan.library')}
        icon="image-outline"
        onPress={() => scan('library')}
      />
      {problem && (
        <Button kind="plain" label={t('paid.scan.manually')} onPress={() => navigation.replace('ItemForm')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.lg },
});
