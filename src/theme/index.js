import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { FONTS } from './fonts';
import { LIGHT } from './palettes.js';

export { STATUS_TONES } from './palettes.js';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { control: 8, card: 12, pill: 20 };
export const TOUCH = 44;
export const TAB_BAR_HEIGHT = 60;
export const COLUMN_WIDTH = 430;
export const SHADOW = {
  card: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.1)' },
  raised: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.25)' },
};

// A name in a right-to-left script still lines up with the text under it.
const NAMING = { textAlign: 'left' };

export const TYPE = {
  display: { ...FONTS.bold, fontSize: 24, lineHeight: 30 },
  title: { ...FONTS.bold, ...NAMING, fontSize: 20, lineHeight: 26 },
  heading: { ...FONTS.bold, ...NAMING, fontSize: 18, lineHeight: 24 },
  strong: { ...FONTS.semibold, ...NAMING, fontSize: 16, lineHeight: 21 },
  input: { ...FONTS.regular, fontSize: 16 },
  body: { ...FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { ...FONTS.semibold, ...NAMING, fontSize: 14, lineHeight: 20 },
  meta: { ...FONTS.regular, fontSize: 12, lineHeight: 16 },
  tag: { ...FONTS.semibold, fontSize: 12, lineHeight: 16 },
};

export const ThemeContext = createContext(LIGHT);

export const useTheme = () => useContext(ThemeContext);

/** Returns a hook. Each sheet is built once per palette, when first drawn. */
export function makeStyles(build) {
  const sheets = new Map();
  return function useStyles() {
    const colors = useTheme();
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(build(colors)));
    return sheets.get(colors);
  };
}
