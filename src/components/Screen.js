import { useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, SPACE } from '../theme/index.js';
import FieldScrollView from './FieldScrollView.js';
import { AboveTabsContext } from './AboveTabsContext.js';
import Header from './Header.js';
import ScreenFooter from './ScreenFooter.js';
import SyncBanner from './SyncBanner.js';

/** With `scroll={false}` the children fill the screen with no gutters. `footer` stays above the keyboard. */
export default function Screen({
  title,
  titleTone,
  back = true,
  actions,
  footer,
  scroll = true,
  children,
  ...scrolling
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(AboveTabsContext);
  const safeArea = { paddingTop: insets.top, paddingBottom: aboveTabs ? 0 : insets.bottom };
  return (
    <View style={[styles.page, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Header title={title} tone={titleTone} back={back} actions={actions} />
        <SyncBanner quiet={!aboveTabs} />
        {scroll ? (
          <FieldScrollView contentContainerStyle={styles.content} {...scrolling}>
            {children}
          </FieldScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.xl },
}));
