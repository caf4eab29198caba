import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/index.js';
import { BAR_TEXT_SCALE, ButtonScaleContext } from '../utils/useLargeText.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

export default function Header({ title, tone, back, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {back && <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />}
      <AppText
        variant={back ? 'heading' : 'display'}
        tone={tone}
        role="heading"
        aria-level={1}
        numberOfLines={2}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        style={[styles.title, !back && styles.leading]}
      >
        {title}
      </AppText>
      <ButtonScaleContext value={BAR_TEXT_SCALE}>{actions}</ButtonScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: SPACE.xs },
  title: { flex: 1, minWidth: 0 },
  leading: { marginLeft: SPACE.md },
});
