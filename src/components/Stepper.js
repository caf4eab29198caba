import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

export default function Stepper({ label, value, onLess, onMore }) {
  const { t } = useTranslation();
  const name = label.toLowerCase();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove-circle-outline"
        label={t('common.less', { name })}
        disabled={!onLess}
        onPress={onLess}
      />
      <AppText variant="label" aria-live="polite" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="add-circle-outline"
        label={t('common.more', { name })}
        disabled={!onMore}
        onPress={onMore}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  value: { minWidth: 32, flexShrink: 1, textAlign: 'center' },
});
