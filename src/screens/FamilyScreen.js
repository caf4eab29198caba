import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Banner from '../components/Banner.js';
import Card from '../components/Card.js';
import EmptyState from '../components/EmptyState.js';
import Row from '../components/Row.js';
import Screen from '../components/Screen.js';
import { explainFailure } from '../redux/explainFailure.js';
import { useFamily } from '../redux/useFamily.js';
import { useTheme } from '../theme/index.js';
import FamilyPeople from './family/FamilyPeople.js';
import InviteCard from './family/InviteCard.js';
import InviteForm from './family/InviteForm.js';
import { useFamilyAction } from './family/useFamilyAction.js';

export default function FamilyScreen({ navigation }) {
  const { t } = useTranslation();
  const colors = useTheme();
  const { data, error, isPending, refetch } = useFamily();
  const { act, busy } = useFamilyAction();
  const { profile, family, invitesForMe = [] } = data ?? {};
  const owns = family && family.ownerId === profile.id;
  const exit = owns ? 'dissolve' : 'leave';
  // A family plan always has a family, so dissolving an empty one would change nothing.
  const hasExit = family && (family.seats.used > 1 || !family.active);
  const plans = { actionLabel: t('paid.seePlans'), onAction: () => navigation.navigate('Paywall') };

  return (
    <Screen title={t('paid.family.title')}>
      {isPending && <ActivityIndicator color={colors.brand} aria-label={t('common.loading')} />}
      {error && (
        <Banner
          icon="cloud-offline-outline"
          message={explainFailure(error)}
          actionLabel={t('common.retry')}
          onAction={() => refetch()}
        />
      )}
      {invitesForMe.map((invite) => (
        <InviteCard key={invite.id} invite={invite} act={act} busy={busy} />
      ))}
      {data && !family && invitesForMe.length === 0 && (
        <EmptyState
          icon="lock-closed-outline"
          title={t('paid.family.lockedTitle')}
          message={t('paid.family.locked')}
          {...plans}
        />
      )}
      {family && (
        <>
          {!family.active && (
            <Banner icon="alert-circle-outline" message={t('paid.family.planEnded')} {...(owns && plans)} />
          )}
          <FamilyPeople family={family} userId={profile.id} act={act} />
          {owns && family.active && <InviteForm />}
          <Card padded={false}>
            {owns && (
              <Row
                icon="albums-outline"
                title={t('paid.family.spaces')}
                subtitle={t('paid.family.spacesHint')}
                onPress={() => navigation.popTo('Spaces')}
              />
            )}
            {hasExit && (
              <Row
                danger
                icon="exit-outline"
                title={t(`paid.family.${exit}`)}
                onPress={() => act(exit, profile)}
              />
            )}
          </Card>
        </>
      )}
    </Screen>
  );
}
