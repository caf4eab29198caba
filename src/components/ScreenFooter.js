import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useState } from 'react';
import { View } from 'react-native';
import { makeStyles, SPACE, TAB_BAR_HEIGHT } from '../theme/index.js';
import { createSignal } from '../utils/signal.js';
import { BAR_TEXT_SCALE, ButtonScaleContext } from '../utils/useLargeText.js';
import { AboveTabsContext } from './AboveTabsContext.js';

/** The height of the bars at the foot of the screen in front, which a toast must not cover. */
export const barsHeight = createSignal(TAB_BAR_HEIGHT);

export default function ScreenFooter({ children }) {
  const styles = useStyles();
  const below = useContext(AboveTabsContext) ? TAB_BAR_HEIGHT : 0;
  const [height, setHeight] = useState(TAB_BAR_HEIGHT);

  useFocusEffect(
    useCallback(() => {
      barsHeight.set(below + height);
      return () => barsHeight.set(TAB_BAR_HEIGHT);
    }, [below, height]),
  );

  return (
    <View style={styles.footer} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <ButtonScaleContext value={BAR_TEXT_SCALE}>{children}</ButtonScaleContext>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
