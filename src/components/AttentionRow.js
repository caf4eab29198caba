import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { canRenew } from '../domain/renewal.js';
import { formatDistance } from '../i18n/format.js';
import { markUsed, markWasted, renewItems } from '../redux/itemActions.js';
import { selectToday } from '../redux/selectors.js';
import { SPACE } from '../theme/index.js';
import { categoryIcon } from '../utils/icons.js';
import { useLargeText } from '../utils/useLargeText.js';
import AppText from './AppText.js';
import IconAction from './IconAction.js';
import IconWell from './IconWell.js';
import Tappable from './Tappable.js';

const WORDING = { expiry: ['home.expires', 'home.expired'], renewal: ['home.renews', 'home.overdue'] };

/** An item with its likeliest action one tap away. */
export default function AttentionRow({ item, onPress }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const large = useLargeText();
  const { id, name } = item;
  const past = item.date < today;

  function actionsOf() {
    if (canRenew(item)) return [['home.renew', 'refresh-outline', 'brand', () => dispatch(renewItems([id]))]];
    if (!past || item.kind === 'renewal') {
      return [['home.newDate', 'calendar-outline', 'brand', () => navigation.navigate('ItemForm', { id })]];
    }
    return [
      ['state.used', 'checkmark-circle-outline', 'brand', () => dispatch(markUsed([id]))],
      ['state.wasted', 'close-circle-outline', 'soon', () => dispatch(markWasted([id]))],
    ];
  }

  return (
    <View style={[styles.row, large && styles.wrapping]}>
      <Tappable onPress={() => onPress(item)} style={[styles.body, large && styles.wholeLine]}>
        {!large && <IconWell icon={categoryIcon(item.category)} />}
        <View style={styles.words}>
          <AppText variant="strong" numberOfLines={large ? undefined : 1}>
            {name}
          </AppText>
          <AppText variant="meta" tone={past ? 'expired' : 'muted'}>
            {t(WORDING[item.kind][Number(past)], { when: formatDistance(item.date, today) })}
          </AppText>
        </View>
      </Tappable>
      {actionsOf().map(([key, icon, tone, act]) => (
        <IconAction
          key={key}
          icon={icon}
          tone={tone}
          label={t(key)}
          accessibilityLabel={t('home.actOn', { action: t(key), name })}
          onPress={act}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.md },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: 10 },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wholeLine: { minWidth: '100%' },
  words: { flex: 1 },
});
