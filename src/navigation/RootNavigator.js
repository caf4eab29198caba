import { CommonActions, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Notice from '../components/Notice.js';
import { selectPhase } from '../redux/selectors.js';
import { resumeSession } from '../redux/sessionActions.js';
import SignInScreen from '../screens/SignInScreen.js';
import { useTheme } from '../theme/index.js';
import { createStack } from './createStack.js';
import { loadLaterScreens } from './later.js';
import { linking } from './linking.js';
import { navigationRef, openWaitingScreen } from './navigationRef.js';
import Tabs from './Tabs.js';

const AccountStack = createStack({
  First: { name: 'Tabs', component: Tabs },
  screens: ['ItemDetail', 'Due', 'Templates', 'Spaces', 'Family', 'Devices', 'Refused'],
  modals: ['ItemForm', 'TemplateForm', 'SpaceForm', 'Paywall', 'Scan', 'ScanReview'],
});
const DeviceLimitStack = createStack({ screens: ['Devices'], modals: ['Paywall'] });

// Leaves the first screen time to be drawn.
const PRELOAD_AFTER_MS = 100;

/** Draws Inventory out of sight, since it is the likeliest next screen and the slowest to draw. */
async function prepareScreens() {
  await loadLaterScreens();
  const route = navigationRef.isReady() && navigationRef.getCurrentRoute();
  if (route?.name === 'Home') navigationRef.dispatch(CommonActions.preload('InventoryTab'));
}

export default function RootNavigator() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const phase = useSelector(selectPhase);
  const { page } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  const shared = { theme, documentTitle: { enabled: false } };

  useEffect(() => {
    if (phase === 'starting') return undefined;
    const timer = setTimeout(prepareScreens, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  switch (phase) {
    case 'open':
      return (
        <NavigationContainer
          key={phase}
          ref={navigationRef}
          linking={linking}
          onReady={openWaitingScreen}
          {...shared}
        >
          <AccountStack />
        </NavigationContainer>
      );
    case 'limited':
      return (
        <NavigationContainer key={phase} {...shared}>
          <DeviceLimitStack />
        </NavigationContainer>
      );
    case 'signed_out':
      return <SignInScreen />;
    case 'other_tab':
      return (
        <Notice icon="browsers-outline" title={t('recovery.otherTab')} message={t('recovery.otherTabHint')} />
      );
    case 'failed':
      return <Notice onRetry={() => dispatch(resumeSession())} />;
    default:
      return null;
  }
}
