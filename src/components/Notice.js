import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from './EmptyState.js';

/** Stands in for the whole app. By default it says that something went wrong and that nothing is lost. */
export default function Notice({ onRetry, ...wording }) {
  const { t } = useTranslation();
  return (
    <View style={styles.page}>
      <EmptyState
        icon="bandage-outline"
        title={t('recovery.title')}
        message={t('recovery.message')}
        actionLabel={t('common.retry')}
        onAction={onRetry}
        {...wording}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center' } });
