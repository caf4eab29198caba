import { View } from 'react-native';
import { makeStyles, RADIUS, SHADOW, SPACE } from '../theme/index.js';

/** Pass `padded={false}` around rows, which bring their own padding. */
export default function Card({ padded = true, style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, padded && styles.padded, style]} {...props} />;
}

const useStyles = makeStyles((colors) => ({
  card: { ...SHADOW.card, backgroundColor: colors.card, borderRadius: RADIUS.card },
  padded: { padding: SPACE.lg, gap: SPACE.md },
}));
