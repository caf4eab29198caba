import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

/** The `maxFontSizeMultiplier` of text in bars, which cannot scroll. Past it, rows stack their parts. */
export const BAR_TEXT_SCALE = 1.3;

/** How far the text of buttons may grow: bars set it to `BAR_TEXT_SCALE`. */
export const ButtonScaleContext = createContext(undefined);

/** Whether the phone's text is too large for words to sit side by side. */
export const useLargeText = () => useWindowDimensions().fontScale > BAR_TEXT_SCALE;
