import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { RADIUS, SPACE, STATUS_TONES, useTheme } from '../theme/index.js';
import AppText from './AppText.js';

export default function StatusChip({ status }) {
  const { t } = useTranslation();
  const { text, tint } = STATUS_TONES[status];
  return (
    <View style={[styles.chip, { backgroundColor: useTheme()[tint] }]}>
      <AppText variant="tag" tone={text}>
        {t(`status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
});
