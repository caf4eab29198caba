import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { badgeGoals } from '../../domain/rewards.js';
import { selectFigures } from '../../redux/progressSelectors.js';
import { selectBadges } from '../../redux/selectors.js';
import { SPACE } from '../../theme/index.js';
import { useLargeText } from '../../utils/useLargeText.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import IconWell from '../IconWell.js';
import Meter from '../Meter.js';

const ICONS = {
  first_item: 'leaf',
  saved_10: 'ribbon',
  streak_7: 'flame',
  streak_30: 'trophy',
  shared_space: 'people',
};

export default function BadgeList({ streak }) {
  const { t } = useTranslation();
  const stacked = useLargeText();
  const figures = useSelector(selectFigures);
  const held = useSelector(selectBadges);
  const goals = badgeGoals({ ...figures, streakDays: streak?.days ?? 0 }, held);

  return goals.map(({ code, reached, target, earned }) => {
    const [title, goal] = ['title', 'goal'].map((part) => t(`insights.badge.${code}.${part}`));
    const standing = t(earned ? 'insights.badge.earned' : 'insights.badge.locked');
    const progress = t('insights.badge.progress', { reached, target });
    const tone = earned ? 'brand' : 'muted';
    return (
      <Card key={code} accessible role="group" aria-label={`${title}: ${standing}, ${progress}. ${goal}`}>
        <View style={[styles.parts, !stacked && styles.line]}>
          <IconWell icon={earned ? ICONS[code] : 'lock-closed-outline'} tone={tone} />
          <View style={!stacked && styles.fill}>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="meta" tone="muted">
              {goal}
            </AppText>
          </View>
          <AppText variant="tag" tone={tone}>
            {earned ? standing : progress}
          </AppText>
        </View>
        <Meter fraction={reached / target} />
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  parts: { gap: SPACE.md },
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
