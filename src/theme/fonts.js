import { useFonts } from 'expo-font';
import { interBold, interRegular, interSemibold, ionicons } from './fontFiles.js';

/** Each weight is a family of its own: Android ignores `fontWeight` on a font loaded at run time. */
export const FONTS = {
  regular: { fontFamily: 'Inter-Regular' },
  semibold: { fontFamily: 'Inter-SemiBold' },
  bold: { fontFamily: 'Inter-Bold' },
};

/** True once text can be drawn. If loading fails, the system's font stands in. */
export function useFontsReady() {
  const [loaded, error] = useFonts({
    [FONTS.regular.fontFamily]: interRegular,
    [FONTS.semibold.fontFamily]: interSemibold,
    [FONTS.bold.fontFamily]: interBold,
    ionicons,
  });
  return loaded || error !== null;
}
