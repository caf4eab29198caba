import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { HAPPY_STREAK, moodOf, xpOf } from '../domain/rewards.js';
import { selectFigures } from '../redux/progressSelectors.js';
import { selectProgress } from '../redux/selectors.js';
import { useStreak } from '../redux/useStreak.js';
import { SPACE } from '../theme/index.js';
import AppText from './AppText.js';
import BuddyArt from './BuddyArt.js';
import Card from './Card.js';

function wishOf(mood, expired) {
  if (expired > 0) return ['clearExpired', expired];
  return mood === 'happy' ? ['keepGoing'] : ['buildStreak', HAPPY_STREAK];
}

export default function BuddyCard() {
  const { t } = useTranslation();
  const { expired, saved } = useSelector(selectFigures);
  // The last recorded streak stands in for the moment that the query takes.
  const recordedDays = useSelector((state) => selectProgress(state)?.streakDays ?? 0);
  const streakDays = useStreak()?.days ?? recordedDays;
  const mood = moodOf({ expired, streakDays });
  const [wish, count] = wishOf(mood, expired);
  const streak = t(streakDays > 0 ? 'insights.streak.days' : 'insights.streak.none', { count: streakDays });
  return (
    <Card style={styles.card}>
      <BuddyArt mood={mood} size={64} />
      <View style={styles.words}>
        <AppText variant="strong">{t(`insights.buddy.${mood}`)}</AppText>
        <AppText variant="label" tone="brand">
          {streak} · {t('insights.buddy.xp', { count: xpOf(saved) })}
        </AppText>
        <AppText variant="meta" tone="muted">
          {t(`insights.buddy.${wish}`, { count })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.md },
  words: { flex: 1, gap: 2 },
});
