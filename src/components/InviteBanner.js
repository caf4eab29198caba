import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useInvitesForMe } from '../redux/useFamily.js';
import Banner from './Banner.js';

export default function InviteBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [invite] = useInvitesForMe();
  if (!invite) return null;
  return (
    <Banner
      icon="mail-open-outline"
      tone="brand"
      message={t('paid.family.invitedBy', { name: invite.ownerName })}
      actionLabel={t('paid.family.answer')}
      onAction={() => navigation.navigate('Family')}
    />
  );
}
