import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { listDevices, signOutDevice } from '../api/devices.js';
import AppText from '../components/AppText.js';
import Banner from '../components/Banner.js';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import { confirm } from '../components/dialogs.js';
import EmptyState from '../components/EmptyState.js';
import Meter from '../components/Meter.js';
import Row from '../components/Row.js';
import Screen from '../components/Screen.js';
import { formatMoment } from '../i18n/format.js';
import { explainFailure } from '../redux/explainFailure.js';
import { deviceAdmitted, leaveDeviceLimit } from '../redux/sessionActions.js';
import { showToast } from '../redux/slices/toastSlice.js';
import { SPACE, useTheme } from '../theme/index.js';

const queryKey = ['devices'];

export default function DevicesScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const colors = useTheme();
  const queryClient = useQueryClient();
  const limited = useSelector((state) => state.session.phase === 'limited');
  // Asked again on each return, since a new plan makes room. No answer outlives the screen.
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: listDevices,
    enabled: useIsFocused(),
    staleTime: 0,
    gcTime: 0,
    refetchOnReconnect: true,
  });
  const removal = useMutation({
    mutationFn: ({ id }) => signOutDevice(id),
    onSuccess(answer, { name }) {
      queryClient.setQueryData(queryKey, answer);
      dispatch(showToast(t('settings.devices.signedOut', { name })));
    },
    onError(failure) {
      dispatch(showToast(explainFailure(failure)));
      refetch();
    },
  });
  const leaving = useMutation({ mutationFn: () => dispatch(leaveDeviceLimit()) });

  const admitted = limited && data?.deviceLimitReached === false;
  useEffect(() => {
    if (admitted) dispatch(deviceAdmitted());
  }, [admitted, dispatch]);

  async function askToSignOut(device) {
    const { name, lastSyncedAt } = device;
    const sentences = [
      lastSyncedAt
        ? t('settings.devices.lastSynced', { moment: formatMoment(lastSyncedAt) })
        : t('settings.devices.neverSynced'),
      t('settings.devices.consequences'),
      Platform.OS === 'web' && t('settings.devices.fromBrowser'),
    ];
    const agreed = await confirm({
      title: t('settings.devices.confirmTitle', { name }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('settings.devices.signOut'),
      danger: true,
    });
    if (agreed) removal.mutate(device);
  }

  // With one device in the way, signing it out is the screen's main action.
  const inTheWay = limited && data?.devices.length === 1 && !admitted && data.devices[0];

  const renderDevice = (device) => (
    <Row
      key={device.id}
      icon="phone-portrait-outline"
      title={device.name}
      subtitle={t('settings.devices.lastSeen', { moment: formatMoment(device.lastSeen) })}
      value={device.current ? t('settings.devices.current') : undefined}
      right={
        !device.current &&
        !inTheWay && (
          <Button
            kind="plain"
            label={t('settings.devices.signOut')}
            aria-label={t('settings.devices.signOutNamed', { name: device.name })}
            disabled={removal.isPending}
            onPress={() => askToSignOut(device)}
          />
        )
      }
    />
  );

  return (
    <Screen
      title={t('settings.devices.title')}
      back={!limited}
      footer={
        limited && (
          <>
            {inTheWay && (
              <Button
                label={t('settings.devices.signOutNamed', { name: inTheWay.name })}
                busy={removal.isPending}
                disabled={leaving.isPending}
                onPress={() => askToSignOut(inTheWay)}
              />
            )}
            <Button
              kind="plain"
              label={t('common.cancel')}
              busy={leaving.isPending}
              disabled={removal.isPending}
              onPress={() => leaving.mutate()}
            />
          </>
        )
      }
    >
      {!data && !error && <ActivityIndicator color={colors.brand} aria-label={t('common.loading')} />}
      {!data && error && (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('settings.devices.failed')}
          message={explainFailure(error)}
          actionLabel={t('common.retry')}
          onAction={error.status === 401 ? undefined : () => refetch()}
        />
      )}
      {data && (
        <>
          {limited && (
            <Banner
              icon="swap-horizontal-outline"
              message={t('settings.devices.limited', { count: data.limit })}
            />
          )}
          <Card padded={false}>
            <View style={styles.usage}>
              <AppText variant="strong">
                {t('settings.devices.count', { used: data.devices.length, count: data.limit })}
              </AppText>
              <Meter fraction={data.devices.length / data.limit} />
            </View>
            {[...data.devices].sort((a, b) => b.current - a.current).map(renderDevice)}
          </Card>
          {data.limit === 1 && (
            <Button
              kind="secondary"
              label={t('settings.devices.morePlans')}
              onPress={() => navigation.navigate('Paywall')}
            />
          )}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ usage: { gap: SPACE.sm, padding: SPACE.lg, paddingBottom: SPACE.sm } });
