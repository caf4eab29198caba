import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/index.js';
import Icon from './Icon';
import Tappable from './Tappable.js';

export default function IconButton({ icon, tone = 'brand', style, ...props }) {
  return (
    <Tappable style={[styles.button, style]} {...props}>
      <Icon name={icon} size={24} color={useTheme()[tone]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
