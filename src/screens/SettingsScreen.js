import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../components/AppText.js';
import Card from '../components/Card.js';
import IconWell from '../components/IconWell.js';
import Row from '../components/Row.js';
import Screen from '../components/Screen.js';
import Section from '../components/Section.js';
import AccountSettings from '../components/settings/AccountSettings.js';
import DateSettings from '../components/settings/DateSettings.js';
import ReminderStatus from '../components/settings/ReminderStatus.js';
import SyncSettings from '../components/settings/SyncSettings.js';
import { selectProfile } from '../redux/selectors.js';
import { SPACE } from '../theme/index.js';
import { useLargeText } from '../utils/useLargeText.js';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const profile = useSelector(selectProfile);
  const largeText = useLargeText();
  const open = (screen) => () => navigation.navigate(screen);
  return (
    <Screen title={t('tabs.settings')} back={false}>
      <Card padded={false}>
        {profile && (
          <View style={styles.profile}>
            {!largeText && <IconWell icon="person-outline" size={56} />}
            <View style={styles.names}>
              <AppText variant="heading">{profile.displayName}</AppText>
              <AppText tone="muted">{profile.email}</AppText>
            </View>
          </View>
        )}
        <Row
          icon="star-outline"
          title={t('settings.plan')}
          value={profile && t(`paid.tier.${profile.tier}`)}
          onPress={open('Paywall')}
        />
        <Row icon="people-outline" title={t('settings.spaces')} onPress={open('Spaces')} />
        <Row icon="copy-outline" title={t('settings.templates')} onPress={open('Templates')} />
      </Card>
      <Section title={t('settings.dates')}>
        <DateSettings />
      </Section>
      <Section title={t('reminders.title')}>
        <ReminderStatus />
      </Section>
      <Section title={t('settings.sync.title')}>
        <SyncSettings />
      </Section>
      <Section title={t('settings.account')}>
        <AccountSettings />
      </Section>
      <AppText variant="meta" tone="muted" style={styles.note}>
        {t('common.disclaimer')}
      </AppText>
      <AppText variant="meta" tone="muted" style={styles.note}>
        {t('settings.version', { version: Constants.expoConfig.version })}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  names: { flex: 1 },
  note: { textAlign: 'center' },
});
