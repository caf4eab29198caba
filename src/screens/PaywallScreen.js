import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../components/AppText.js';
import Banner from '../components/Banner.js';
import Button from '../components/Button.js';
import { confirm } from '../components/dialogs.js';
import PlanCard from '../components/PlanCard.js';
import Screen from '../components/Screen.js';
import UnderlinedTabs from '../components/UnderlinedTabs.js';
import { featuresLost, TIERS } from '../domain/tiers.js';
import { explainFailure } from '../redux/explainFailure.js';
import { selectProfile } from '../redux/selectors.js';
import { deviceAdmitted, syncNow } from '../redux/sessionActions.js';
import { showToast } from '../redux/slices/toastSlice.js';
import { Billing } from '../services/billing.js';

const PERIODS = ['monthly', 'yearly'];

export default function PaywallScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  // A device over the limit has no profile yet.
  const profile = useSelector(selectProfile);
  const limited = useSelector((state) => state.session.phase === 'limited');
  const { data: products = [] } = useQuery({ queryKey: ['products'], queryFn: Billing.getProducts });
  const { data: plan } = useQuery({ queryKey: ['plan'], queryFn: Billing.currentEntitlement });
  const [chosenPeriod, setPeriod] = useState();

  const period = chosenPeriod ?? plan?.period ?? PERIODS[0];
  const ownTier = plan?.tier ?? profile?.tier ?? 'free';
  const inherits = profile?.familyTier !== ownTier && TIERS[profile?.familyTier]?.family;
  const grantsOff = plan?.grantsEnabled === false;
  const named = (tier) => ({ tier: t(`paid.tier.${tier}`) });
  const onError = (error) => dispatch(showToast(explainFailure(error)));

  const purchase = useMutation({
    mutationFn: (tier) => Billing.purchase(tier, tier === 'free' ? null : period),
    onError,
    async onSuccess({ deviceLimitReached }, tier) {
      if (!limited) await dispatch(syncNow());
      queryClient.invalidateQueries();
      dispatch(showToast(t('paid.plans.bought', named(tier))));
      if (limited && !deviceLimitReached) await dispatch(deviceAdmitted());
      else if (navigation.isFocused()) navigation.goBack();
    },
  });

  const restore = useMutation({
    mutationFn: () => Billing.restore(),
    onError,
    async onSuccess(restored) {
      queryClient.setQueryData(['plan'], restored);
      if (!limited) await dispatch(syncNow());
      const key = restored.tier === 'free' ? 'nothingToRestore' : 'restored';
      dispatch(showToast(t(`paid.plans.${key}`, named(restored.tier))));
    },
  });

  async function switchTo(tier) {
    const losses = featuresLost({ ...profile, tier: ownTier }, tier).map((lost) =>
      t(`paid.plans.loses.${lost}`),
    );
    const agreed =
      (losses.length === 0 && tier !== 'free') ||
      (await confirm({
        title: t('paid.plans.downgrade', named(tier)),
        message: [t('paid.plans.keepsData'), ...losses].join('\n\n'),
        confirmLabel: t('paid.plans.switch'),
      }));
    if (agreed) purchase.mutate(tier);
  }

  return (
    <Screen title={t('paid.plans.title')}>
      <AppText variant="strong">{t('paid.plans.yours', named(ownTier))}</AppText>
      {inherits && <AppText>{t('paid.plans.inherited', named(profile.familyTier))}</AppText>}
      <Banner
        icon="information-circle-outline"
        tone={grantsOff ? 'soon' : 'brand'}
        message={t(grantsOff ? 'paid.plans.grantsOff' : 'paid.plans.notCharged')}
      />
      <UnderlinedTabs
        value={period}
        options={PERIODS.map((value) => ({ value, label: t(`paid.plans.${value}`) }))}
        onChange={setPeriod}
      />
      {products.map((product) => (
        <PlanCard
          key={product.tier}
          product={product}
          period={period}
          current={product.tier === ownTier && period === (plan?.period ?? period)}
          busy={purchase.isPending && purchase.variables === product.tier}
          disabled={grantsOff || purchase.isPending}
          onBuy={() => switchTo(product.tier)}
        />
      ))}
      <Button
        kind="secondary"
        label={t('paid.plans.restore')}
        busy={restore.isPending}
        onPress={() => restore.mutate()}
      />
      {ownTier !== 'free' && (
        <Button
          kind="plain"
          label={t('paid.plans.toFree')}
          disabled={purchase.isPending}
          onPress={() => switchTo('free')}
        />
      )}
    </Screen>
  );
}
