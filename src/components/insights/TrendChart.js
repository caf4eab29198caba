import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { formatShortDay } from '../../i18n/format.js';
import { makeStyles, SPACE, useTheme } from '../../theme/index.js';
import AppText from '../AppText.js';

export const OUTCOME_TONES = { saved: 'brand', wasted: 'expired' };

const TALLEST_BAR = 96;
const BAR_WIDTH = 14;

/** A pair of bars for each week. A screen reader hears each pair as a sentence. */
export default function TrendChart({ weeks }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useTheme();
  const most = Math.max(1, ...weeks.flatMap(({ saved, wasted }) => [saved, wasted]));

  function bar(week, outcome) {
    const height = Math.max(2, Math.round((week[outcome] / most) * TALLEST_BAR));
    const fill = colors[week[outcome] > 0 ? OUTCOME_TONES[outcome] : 'line'];
    return (
      <View key={outcome} style={styles.centred}>
        <AppText variant="meta" tone="muted" maxFontSizeMultiplier={1.2}>
          {week[outcome] > 0 ? week[outcome] : ''}
        </AppText>
        <Svg width={BAR_WIDTH} height={height}>
          <Rect width={BAR_WIDTH} height={height} rx={3} fill={fill} />
        </Svg>
      </View>
    );
  }

  return (
    <>
      <View style={styles.weeks}>
        {weeks.map((week) => {
          const [from, to] = [week.from, week.to].map((day) => formatShortDay(day, day));
          const label = t('insights.trend.week', { ...week, from, to });
          return (
            <View key={week.from} accessible role="img" aria-label={label} style={styles.week}>
              <View style={styles.pair}>
                {Object.keys(OUTCOME_TONES).map((outcome) => bar(week, outcome))}
              </View>
              <AppText variant="meta" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {from}
              </AppText>
            </View>
          );
        })}
      </View>
      <View style={styles.legend}>
        {Object.entries(OUTCOME_TONES).map(([outcome, tone]) => (
          <View key={outcome} style={styles.key}>
            <View style={[styles.swatch, { backgroundColor: colors[tone] }]} />
            <AppText variant="meta">{t(`insights.${outcome}`)}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = makeStyles(() => ({
  weeks: { flexDirection: 'row', alignItems: 'flex-end' },
  week: { flex: 1, alignItems: 'center', gap: SPACE.xs },
  pair: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  centred: { alignItems: 'center' },
  legend: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.lg },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
}));
