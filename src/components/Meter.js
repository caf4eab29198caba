import { View } from 'react-native';
import { makeStyles, useTheme } from '../theme/index.js';

/** Decoration: the text beside it carries the figure. */
export default function Meter({ fraction, tone = 'brand', style }) {
  const styles = useStyles();
  const width = `${Math.round(Math.min(1, Math.max(0, fraction)) * 100)}%`;
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.track, { width, backgroundColor: useTheme()[tone] }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.line },
}));
