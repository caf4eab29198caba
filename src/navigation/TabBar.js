import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/AppText.js';
import Icon from '../components/Icon';
import Tappable from '../components/Tappable.js';
import { makeStyles, TAB_BAR_HEIGHT, useTheme } from '../theme/index.js';

export default function TabBar({ state, descriptors, navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useTheme();
  const insets = useSafeAreaInsets();

  // A tap on the current tab goes back to its first screen.
  function open({ name, state: stack }, current) {
    if (!current) navigation.navigate(name);
    else if (stack?.index > 0) navigation.dispatch({ ...StackActions.popToTop(), target: stack.key });
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { icon, titleKey } = descriptors[route.key].options;
        const current = index === state.index;
        const tone = current ? 'brand' : 'muted';
        return (
          <Tappable
            key={route.key}
            role="tab"
            label={t(titleKey)}
            aria-selected={current}
            onPress={() => open(route, current)}
            style={styles.tab}
          >
            <Icon name={current ? icon : `${icon}-outline`} size={24} color={colors[tone]} />
            <AppText
              variant={current ? 'tag' : 'meta'}
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(titleKey)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, height: TAB_BAR_HEIGHT },
}));
