import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import { choose } from '../../components/dialogs.js';
import Meter from '../../components/Meter.js';
import Row from '../../components/Row.js';
import { formatMoment } from '../../i18n/format.js';
import { showToast } from '../../redux/slices/toastSlice.js';
import { SPACE } from '../../theme/index.js';

/** The seats, and the members and pending invites that fill them. */
export default function FamilyPeople({ family: { ownerId, seats, members, invites }, userId, act }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  async function manageMember({ id, displayName: name, hasFamilyPlan }) {
    const transfer = { value: 'transfer', icon: 'key-outline', label: t('paid.family.transfer') };
    const remove = {
      value: 'remove',
      icon: 'person-remove-outline',
      label: t('paid.family.remove'),
      danger: true,
    };
    const action = await choose({
      title: name,
      message: !hasFamilyPlan && t('paid.family.transferNeeds'),
      options: hasFamilyPlan ? [transfer, remove] : [remove],
    });
    if (action) await act(action, { id, name });
  }

  async function tell(email) {
    try {
      await Share.share({ message: t('paid.family.word', { email }) });
    } catch (error) {
      // A browser rejects when the person closes its share sheet.
      if (error.name !== 'AbortError') dispatch(showToast(t('paid.family.cannotShare')));
    }
  }

  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.seats}>
        <AppText variant="strong">{t('paid.family.seats', seats)}</AppText>
        <Meter fraction={seats.used / seats.limit} />
      </View>
      {members.map((member) => (
        <Row
          key={member.id}
          icon="person-outline"
          title={
            member.id === userId ? t('paid.family.you', { name: member.displayName }) : member.displayName
          }
          subtitle={member.email}
          value={member.id === ownerId ? t('paid.family.owner') : undefined}
          onPress={ownerId === userId && member.id !== userId ? () => manageMember(member) : undefined}
        />
      ))}
      {invites.map((invite) => (
        <View key={invite.id}>
          <Row
            icon="hourglass-outline"
            title={invite.email}
            subtitle={t('paid.family.pending', { date: formatMoment(invite.expiresAt) })}
          />
          <View style={styles.inviteActions}>
            <Button
              kind="plain"
              icon="share-outline"
              label={t('paid.family.tell')}
              aria-label={t('paid.family.actOn', { action: t('paid.family.tell'), email: invite.email })}
              onPress={() => tell(invite.email)}
            />
            <Button
              kind="plain"
              icon="close-circle-outline"
              label={t('paid.family.revoke')}
              aria-label={t('paid.family.actOn', { action: t('paid.family.revoke'), email: invite.email })}
              onPress={() => act('revoke', invite)}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.xs },
  seats: { gap: SPACE.md, padding: SPACE.lg, paddingBottom: SPACE.sm },
  // Under the row's words, past its icon.
  inviteActions: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: 56, marginTop: -SPACE.sm },
});
