import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import IconWell from '../../components/IconWell.js';
import { formatMoment } from '../../i18n/format.js';
import { SPACE } from '../../theme/index.js';

/** An invite that this person has received. */
export default function InviteCard({ invite: { id, ownerName: name, ownerEmail, expiresAt }, act, busy }) {
  const { t } = useTranslation();
  const answer = (action) => ({
    label: t(`paid.family.${action}`),
    disabled: busy,
    onPress: () => act(action, { id, name }),
    style: styles.answer,
  });

  return (
    <Card>
      <View style={styles.line}>
        <IconWell icon="mail-open-outline" />
        <View style={styles.fill}>
          <AppText variant="strong">{t('paid.family.invitedBy', { name })}</AppText>
          <AppText variant="meta" tone="muted">
            {ownerEmail}
          </AppText>
          <AppText variant="meta" tone="muted">
            {t('paid.family.pending', { date: formatMoment(expiresAt) })}
          </AppText>
        </View>
      </View>
      <View style={styles.answers}>
        <Button kind="secondary" {...answer('decline')} />
        <Button {...answer('accept')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  fill: { flex: 1 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  answer: { flexGrow: 1 },
});
