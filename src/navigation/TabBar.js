import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../components/AppText.js';
import Icon from '../components/Icon';
import Tappable from '../components/Tappable.js';
import { makeStyles, SPACE, useTheme } from '../theme/index.js';

export default function TabBar({ state, descriptors, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useTheme();

  function open(route, current) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!current) navigation.navigate(route.name);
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
              maxFontSizeMultiplier={1.2}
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
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
}));
