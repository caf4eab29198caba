import { interBold, interRegular, interSemibold, ionicons } from './fontFiles.js';

const fontFamily = 'Inter, system-ui, sans-serif';

export const FONTS = {
  regular: { fontFamily, fontWeight: '400' },
  semibold: { fontFamily, fontWeight: '600' },
  bold: { fontFamily, fontWeight: '700' },
};

const faces = [
  new FontFace('Inter', `url("${interRegular}")`, { weight: '400', display: 'swap' }),
  new FontFace('Inter', `url("${interSemibold}")`, { weight: '600', display: 'swap' }),
  new FontFace('Inter', `url("${interBold}")`, { weight: '700', display: 'swap' }),
  new FontFace('ionicons', `url("${ionicons}")`, { display: 'block' }),
];
for (const face of faces) document.fonts.add(face);

// Fetched while the database opens. The browser keeps the system's font for any that fails.
Promise.allSettled(faces.map((face) => face.load()));

/** The browser swaps each font in as it arrives, so nothing waits and nothing renders again. */
export function useFontsReady() {
  return true;
}
