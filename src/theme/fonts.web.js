import latinRegular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import latinSemibold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import latinBold from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import { interBold, interRegular, interSemibold, ionicons } from './fontFiles.js';

// The whole font is fourteen times the size, so it is fetched only for a letter that the Latin part lacks.
const fontFamily = 'InterLatin, Inter, system-ui, sans-serif';

export const FONTS = {
  regular: { fontFamily, fontWeight: '400' },
  semibold: { fontFamily, fontWeight: '600' },
  bold: { fontFamily, fontWeight: '700' },
};

const weightsOf = (family, files) =>
  Object.values(FONTS).map(
    ({ fontWeight }, index) =>
      new FontFace(family, `url("${files[index]}")`, { weight: fontWeight, display: 'swap' }),
  );

const needed = [
  ...weightsOf('InterLatin', [latinRegular, latinSemibold, latinBold]),
  new FontFace('ionicons', `url("${ionicons}")`, { display: 'block' }),
];
for (const face of [...needed, ...weightsOf('Inter', [interRegular, interSemibold, interBold])]) {
  document.fonts.add(face);
}

// The browser keeps the system's font for any that fails.
Promise.allSettled(needed.map((face) => face.load()));

/** The browser swaps each font in as it arrives, so nothing waits and nothing renders again. */
export function useFontsReady() {
  return true;
}
