import { View } from 'react-native';
import { makeStyles } from '../theme/index.js';
import { BAR_TEXT_SCALE } from '../utils/useLargeText.js';
import AppText from './AppText.js';
import Tappable from './Tappable.js';

export default function UnderlinedTabs({ value, options, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => (
        <Tappable
          key={option.value}
          role="tab"
          label={option.label}
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.tab, option.value === value && styles.current]}
        >
          <AppText
            variant="label"
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            tone={option.value === value ? 'brand' : 'muted'}
          >
            {option.label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: colors.line,
  },
  current: { borderColor: colors.brand },
}));
