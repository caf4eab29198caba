import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { useDispatch } from 'react-redux';
import { endMembership, revokeInvite, transferFamily } from '../../api/family.js';
import { formatMoment } from '../../i18n/format.js';
import { showToast } from '../../redux/slices/toastSlice.js';
import Card from '../../components/Card.js';
import { choose, confirm } from '../../components/dialogs.js';
import IconButton from '../../components/IconButton.js';
import Row from '../../components/Row.js';

const MEMBER_CALLS = { remove: endMembership, transfer: transferFamily };

/** Members and pending invites. `onChange(call)` runs what the owner chose to do with one. */
export default function FamilyPeople({ family, userId, onChange }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const option = (value, icon) => ({ value, icon, label: t(`paid.family.${value}`) });

  async function manageMember({ id, displayName: name, hasFamilyPlan }) {
    const action = await choose({
      title: name,
      message: hasFamilyPlan ? undefined : t('paid.family.transferNeeds'),
      options: [
        ...(hasFamilyPlan ? [option('transfer', 'key-outline')] : []),
        option('remove', 'person-remove-outline'),
      ],
    });
    if (!action) return;
    const agreed = await confirm({
      title: t(`paid.family.${action}Title`, { name }),
      message: t(`paid.family.${action}Message`),
      confirmLabel: t(`paid.family.${action}`),
      danger: action === 'remove',
    });
    if (agreed) onChange(() => MEMBER_CALLS[action](id));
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
    <Card padded={false}>
      {family.members.map((member) => (
        <Row
          key={member.id}
          icon="person-outline"
          title={
            member.id === userId ? t('paid.family.you', { name: member.displayName }) : member.displayName
          }
          subtitle={member.email}
          value={member.role === 'owner' ? t('paid.family.owner') : undefined}
          onPress={family.ownerId === userId && member.id !== userId ? () => manageMember(member) : undefined}
        />
      ))}
      {family.invites.map((invite) => (
        <Row
          key={invite.id}
          icon="hourglass-outline"
          title={invite.email}
          subtitle={t('paid.family.pending', { date: formatMoment(invite.expiresAt) })}
          right={
            <>
              <IconButton
                icon="share-outline"
                label={t('paid.family.tell', invite)}
                onPress={() => tell(invite.email)}
              />
              <IconButton
                icon="close-circle-outline"
                tone="expired"
                label={t('paid.family.revoke', invite)}
                onPress={() => onChange(() => revokeInvite(invite.id))}
              />
            </>
          }
        />
      ))}
    </Card>
  );
}
