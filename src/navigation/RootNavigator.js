import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Notice from '../components/Notice.js';
import { selectPhase } from '../redux/selectors.js';
import { resumeSession } from '../redux/sessionActions.js';
import SignInScreen from '../screens/SignInScreen.js';
import { useTheme } from '../theme/index.js';
import { createStack } from './createStack.js';
import { linking } from './linking.js';
import { navigationRef, openWaitingScreen } from './navigationRef.js';
import Tabs from './Tabs.js';
import { usePreparedScreens } from './usePreparedScreens.js';

const AccountStack = createStack({
  First: { name: 'Tabs', component: Tabs },
  screens: ['ItemDetail', 'Due', 'Templates', 'Spaces', 'Family', 'Devices', 'Refused'],
  modals: ['ItemForm', 'TemplateForm', 'SpaceForm', 'Paywall', 'Scan', 'ScanReview'],
});
const DeviceLimitStack = createStack({ screens: ['Devices'], modals: ['Paywall'] });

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

  usePreparedScreens(phase);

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
