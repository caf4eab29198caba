import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { countOutcomes, weeklyOutcomes } from '../../domain/outcomes.js';
import { selectItems, selectToday } from '../../redux/selectors.js';
import { makeStyles, RADIUS, SPACE } from '../../theme/index.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Choice from '../Choice.js';
import Row from '../Row.js';
import Section from '../Section.js';
import TrendChart, { OUTCOME_TONES } from './TrendChart.js';

const PERIODS = [30, 90, null];
const TREND_WEEKS = 5;

function adviceOn({ days, lastDay, wastedToday }, today) {
  if (days === 0) return wastedToday ? 'wasted' : 'start';
  return lastDay >= today ? 'done' : 'keep';
}

export default function Overview({ streak }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const items = useSelector(selectItems);
  const today = useSelector(selectToday);
  const [period, setPeriod] = useState(PERIODS[0]);
  const counts = useMemo(() => countOutcomes(items.values(), today, period), [items, today, period]);
  const weeks = useMemo(() => weeklyOutcomes(items.values(), today, TREND_WEEKS), [items, today]);
  const periods = PERIODS.map((value) => ({
    value,
    label: value ? t('insights.lastDays', { count: value }) : t('insights.allTime'),
  }));

  return (
    <>
      <Card>
        <Choice label={t('insights.period')} value={period} options={periods} onChange={setPeriod} />
        <View style={styles.figures}>
          {Object.entries(OUTCOME_TONES).map(([outcome, tone]) => {
            const figure = { label: t(`insights.${outcome}`), count: counts[outcome] };
            return (
              <View
                key={outcome}
                accessible
                role="group"
                aria-label={t('insights.figure', figure)}
                style={[styles.figure, styles[outcome]]}
              >
                <AppText variant="display" tone={`${tone}Text`}>
                  {figure.count}
                </AppText>
                <AppText variant="label" tone={`${tone}Text`}>
                  {figure.label}
                </AppText>
              </View>
            );
          })}
        </View>
        <AppText variant="meta" tone="muted">
          {t('insights.savedMeaning')}
        </AppText>
      </Card>
      <Card padded={false} style={styles.streak}>
        {streak && (
          <Row
            icon={streak.days > 0 ? 'flame' : 'flame-outline'}
            title={t(streak.days > 0 ? 'insights.streak.days' : 'insights.streak.none', {
              count: streak.days,
            })}
            subtitle={t(`insights.streak.${adviceOn(streak, today)}`)}
          />
        )}
      </Card>
      <Section title={t('insights.trend.title')}>
        <Card>
          {weeks.some(({ saved, wasted }) => saved + wasted > 0) ? (
            <TrendChart weeks={weeks} />
          ) : (
            <AppText tone="muted">{t('insights.trend.empty', { count: TREND_WEEKS })}</AppText>
          )}
        </Card>
      </Section>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  figures: { flexDirection: 'row', gap: SPACE.md },
  figure: { flex: 1, alignItems: 'center', padding: SPACE.md, borderRadius: RADIUS.control },
  saved: { backgroundColor: colors.brandTint },
  wasted: { backgroundColor: colors.expiredTint },
  streak: { minHeight: 64, justifyContent: 'center' },
}));
