import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDispatch } from 'react-redux';
import { acceptInvite, declineInvite, dissolveFamily, endMembership } from '../api/family.js';
import AppText from '../components/AppText.js';
import Banner from '../components/Banner.js';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import { confirm } from '../components/dialogs.js';
import EmptyState from '../components/EmptyState.js';
import FamilyPeople from './family/FamilyPeople.js';
import InviteForm from './family/InviteForm.js';
import Meter from '../components/Meter.js';
import Row from '../components/Row.js';
import Screen from '../components/Screen.js';
import Section from '../components/Section.js';
import { formatMoment } from '../i18n/format.js';
import { explainFailure } from '../redux/explainFailure.js';
import { showToast } from '../redux/slices/toastSlice.js';
import { useFamily, useFamilyChange } from '../redux/useFamily.js';
import { useTheme } from '../theme/index.js';

export default function FamilyScreen({ navigation }) {
  const { t } = useTranslation();
  const colors = useTheme();
  const dispatch = useDispatch();
  const { data, error, isPending, refetch } = useFamily();
  const change = useFamilyChange((failure) => dispatch(showToast(explainFailure(failure))));
  const { profile, family, invitesForMe = [] } = data ?? {};
  const owns = family && family.ownerId === profile.id;
  const exit = owns ? 'dissolve' : 'leave';
  const openPlans = () => navigation.navigate('Paywall');

  async function part() {
    const agreed = await confirm({
      title: t(`paid.family.${exit}Title`),
      message: t(`paid.family.${exit}Message`),
      confirmLabel: t(`paid.family.${exit}`),
      danger: true,
    });
    if (agreed) change.mutate(owns ? dissolveFamily : () => endMembership(profile.id));
  }

  return (
    <Screen title={t('paid.family.title')}>
      {isPending && <ActivityIndicator color={colors.brand} aria-label={t('paid.family.loading')} />}
      {error && (
        <Banner
          icon="cloud-offline-outline"
          tone="soon"
          message={explainFailure(error)}
          actionLabel={t('common.retry')}
          onAction={() => refetch()}
        />
      )}
      {invitesForMe.map(({ id, ownerName, ownerEmail, expiresAt }) => (
        <Card key={id}>
          <AppText variant="strong">{t('paid.family.invitedBy', { name: ownerName })}</AppText>
          <AppText variant="meta" tone="muted">
            {t('paid.family.inviteDetails', { email: ownerEmail, date: formatMoment(expiresAt) })}
          </AppText>
          <Button
            label={t('paid.family.accept')}
            disabled={change.isPending}
            onPress={() => change.mutate(() => acceptInvite(id))}
          />
          <Button
            kind="plain"
            label={t('paid.family.decline')}
            disabled={change.isPending}
            onPress={() => change.mutate(() => declineInvite(id))}
          />
        </Card>
      ))}
      {data && !family && invitesForMe.length === 0 && (
        <EmptyState
          icon="lock-closed-outline"
          title={t('paid.family.lockedTitle')}
          message={t('paid.family.locked')}
          actionLabel={t('paid.seePlans')}
          onAction={openPlans}
        />
      )}
      {family && (
        <>
          {!family.active && (
            <Banner
              icon="alert-circle-outline"
              tone="soon"
              message={t('paid.family.planEnded')}
              actionLabel={owns ? t('paid.seePlans') : undefined}
              onAction={owns ? openPlans : undefined}
            />
          )}
          <Card>
            <AppText variant="strong">{t('paid.family.seats', family.seats)}</AppText>
            <Meter fraction={family.seats.used / family.seats.limit} />
          </Card>
          {owns && family.active && <InviteForm />}
          <Section title={t('paid.family.people')}>
            <FamilyPeople family={family} userId={profile.id} onChange={change.mutate} />
          </Section>
          {owns && (
            <Card padded={false}>
              <Row
                icon="albums-outline"
                title={t('paid.family.spaces')}
                subtitle={t('paid.family.spacesHint')}
                onPress={() => navigation.navigate('Spaces')}
              />
            </Card>
          )}
          <Button kind="plain" label={t(`paid.family.${exit}`)} disabled={change.isPending} onPress={part} />
        </>
      )}
    </Screen>
  );
}
