import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { STATUSES } from '../domain/status.js';
import { selectCounts } from '../redux/selectors.js';
import { makeStyles, RADIUS, SHADOW, SPACE, STATUS_TONES, useTheme } from '../theme/index.js';
import { useLargeText } from '../utils/useLargeText.js';
import AppText from './AppText.js';
import Icon from './Icon';
import Tappable from './Tappable.js';

const ICONS = { expired: 'alert-circle-outline', soon: 'time-outline', on_track: 'checkmark-circle-outline' };

export default function CountCards({ onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useTheme();
  const counts = useSelector(selectCounts);
  const large = useLargeText();
  return (
    <View style={[styles.cards, !large && styles.sideBySide]}>
      {STATUSES.map((status) => {
        const { text, tint } = STATUS_TONES[status];
        return (
          <Tappable
            key={status}
            label={t('home.card', { status: t(`status.${status}`), count: counts[status] })}
            onPress={() => onOpen(status)}
            style={[styles.card, large ? styles.line : styles.third, { backgroundColor: colors[tint] }]}
          >
            <Icon name={ICONS[status]} size={20} color={colors[text]} />
            <AppText variant="display" tone={text}>
              {counts[status]}
            </AppText>
            <AppText variant="tag" tone={text}>
              {t(`status.${status}`)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  cards: { gap: SPACE.sm },
  sideBySide: { flexDirection: 'row' },
  third: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  card: { ...SHADOW.card, padding: SPACE.md, borderRadius: RADIUS.card },
}));
