import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import logo from '../../assets/logo.png';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import { signIn } from '../redux/sessionActions.js';
import { SPACE } from '../theme/index.js';

export default function SignInScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { top, bottom } = useSafeAreaInsets();
  const [busy, setBusy] = useState(false);

  async function start() {
    setBusy(true);
    await dispatch(signIn());
    setBusy(false);
  }

  return (
    <ScrollView style={{ marginTop: top, marginBottom: bottom }} contentContainerStyle={styles.page}>
      <View style={styles.welcome}>
        <Image source={logo} aria-hidden style={styles.logo} />
        <AppText variant="display" tone="brand" role="heading" aria-level={1} style={styles.centred}>
          {t('common.appName')}
        </AppText>
        <AppText tone="muted" style={styles.centred}>
          {t('signIn.pitch')}
        </AppText>
      </View>
      <Button kind="secondary" icon="logo-google" label={t('signIn.button')} busy={busy} onPress={start} />
      <AppText variant="meta" tone="muted" style={styles.centred}>
        {t('common.disclaimer')}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.xl },
  welcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md },
  logo: { width: 96, height: 96 },
  centred: { textAlign: 'center' },
});
