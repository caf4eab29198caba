import { memo } from 'react';
import { Text } from 'react-native';
import { makeStyles, TYPE } from '../theme/index.js';

function AppText({ variant = 'body', tone = 'text', style, ...props }) {
  const styles = useStyles();
  const tones = useTones();
  return <Text style={[styles[variant], tones[tone], style]} {...props} />;
}

export default memo(AppText);

const useStyles = makeStyles(() => TYPE);
const useTones = makeStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([token, color]) => [token, { color }])),
);
