import { memo } from 'react';
import { View } from 'react-native';
import { makeStyles, RADIUS, SPACE, useTheme } from '../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon';

// More digits would hide the icon.
const MOST_IN_BUBBLE = 99;

/** An icon in a circle. `bubble` is a count of expired items. */
function IconWell({ icon, size = 40, bubble = 0, tone = 'brand' }) {
  const styles = useStyles();
  return (
    <View style={[styles.well, { width: size, height: size, borderRadius: size / 2 }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={useTheme()[tone]} />
      {bubble > 0 && (
        <View style={styles.bubble}>
          <AppText variant="tag" tone="onExpired" numberOfLines={1} maxFontSizeMultiplier={1}>
            {bubble > MOST_IN_BUBBLE ? `${MOST_IN_BUBBLE}+` : bubble}
          </AppText>
        </View>
      )}
    </View>
  );
}

export default memo(IconWell);

const useStyles = makeStyles((colors) => ({
  well: { backgroundColor: colors.well, alignItems: 'center', justifyContent: 'center' },
  bubble: {
    position: 'absolute',
    top: -SPACE.xs,
    right: -SPACE.sm,
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.expired,
  },
}));
