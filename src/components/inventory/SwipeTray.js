import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { makeStyles, RADIUS, SPACE, useTheme } from '../../theme/index.js';
import IconAction from '../IconAction.js';
import { ENDING_ACTIONS } from './endingActions.js';

const ACTION_WIDTH = 62;
export const TRAY_WIDTH = ACTION_WIDTH * ENDING_ACTIONS.length;

/** Slides in over the end of a row, which leaves the item's name in sight. */
export default function SwipeTray({ shown, onAction }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useTheme();
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: TRAY_WIDTH - shown.get() }] }));
  return (
    <View style={styles.frame}>
      <Animated.View style={[styles.tray, slid]}>
        {ENDING_ACTIONS.map((action) => (
          <IconAction
            key={action.name}
            icon={action.icon}
            tone={action.tone}
            label={t(action.labelKey)}
            onPress={() => onAction(action.name)}
            style={[styles.action, { backgroundColor: colors[action.tint] }]}
          />
        ))}
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  frame: {
    position: 'absolute',
    top: SPACE.xs,
    right: SPACE.lg,
    bottom: SPACE.xs,
    width: TRAY_WIDTH,
    overflow: 'hidden',
    borderTopRightRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  tray: { flex: 1, flexDirection: 'row' },
  action: { flex: 1 },
}));
