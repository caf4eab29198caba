import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/index.js';
import Icon from './Icon';
import { memoControl } from './memoControl.js';
import Tappable from './Tappable.js';

function IconButton({ icon, tone = 'brand', style, ...props }) {
  return (
    <Tappable style={[styles.button, style]} {...props}>
      <Icon name={icon} size={24} color={useTheme()[tone]} />
    </Tappable>
  );
}

export default memoControl(IconButton);

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
