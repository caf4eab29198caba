import { createHash } from 'node:crypto';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { LIMITS } from '../../../src/domain/limits.js';

const BUNDLED_FONT = '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
const MARGIN = 50;
const LINE_SPACING = 1.5;
const BYTE_SIGMA = 74;
const TABLE_TOP = '#8d7b68';

// Drawing one letter from the file registers Inter, so that a machine with no fonts draws words too.
const fontfile = createRequire(import.meta.url).resolve(BUNDLED_FONT);
await sharp({ text: { text: 'a', font: 'Inter', fontfile } }).toBuffer();

const escaped = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

function pageOf(rows, { width, paper, ink, font, size: usualSize, centred }) {
  let y = MARGIN;
  const texts = rows.map((row) => {
    const { text = '', right = '', size = usualSize, centre = centred } = row.trim ? { text: row } : row;
    y += size * LINE_SPACING;
    const at = (x, anchor, words) =>
      `<text x="${x}" y="${y}" font-size="${size}" text-anchor="${anchor}">${escaped(words)}</text>`;
    const left = centre ? at(width / 2, 'middle', text) : at(MARGIN, 'start', text);
    return left + at(width - MARGIN, 'end', right);
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" xml:space="preserve" width="${width}" height="${y + MARGIN * 1.5}">
    <rect width="100%" height="100%" fill="${paper}"/>
    <g fill="${ink}" font-family="${font}, Inter">${texts.join('')}</g></svg>`;
}

/** Sensor noise with this standard deviation. It comes from a hash, so a drawing is the same every time. */
function grainOver({ width, height }, sigma) {
  const bytes = createHash('shake128', { outputLength: width * height }).digest();
  const input = bytes.map((byte) => 128 + ((byte - 128) * sigma) / BYTE_SIGMA);
  return { input, raw: { width, height, channels: 1 }, blend: 'hard-light' };
}

/**
 * A JPEG of printed rows lying on a table, as a phone would upload it. A row is a string or
 * `{ text, right, size, centre }`. `tilt` is in degrees and `blur` is a Gaussian sigma in pixels.
 */
export async function drawPage(rows, { tilt = 0, blur = 0, grain = 0, ...style } = {}) {
  const look = { width: 900, paper: '#fbfaf5', ink: '#222222', font: 'Inter', size: 32, ...style };
  const framed = await sharp(Buffer.from(pageOf(rows, look)))
    .extend({ top: 40, bottom: 40, left: 40, right: 40, background: TABLE_TOP })
    .toBuffer();
  const { data, info } = await sharp(framed)
    .rotate(tilt, { background: TABLE_TOP })
    .resize(LIMITS.photoSide, LIMITS.photoSide, { fit: 'inside' })
    .toBuffer({ resolveWithObject: true });
  const photo = sharp(data).blur(blur || false);
  if (grain) photo.composite([grainOver(info, grain)]);
  return photo.jpeg({ quality: 80 }).toBuffer();
}

/** A pack: its name in large print, then smaller lines such as "Best before 14/03/2027". */
export const drawLabel = ({ name, lines = [], ...look }) =>
  drawPage([...(name ? [{ text: name, size: 64 }] : []), ...lines], { centred: true, ...look });

/** A till receipt for `products`, each `[name, price]`, with a purchase date, total, tax and payment. */
export function drawReceipt({ products, ...look }) {
  const total = products.reduce((sum, [, price]) => sum + Number(price), 0);
  return drawPage(
    [
      { text: 'CORNER MARKET', size: 44, centre: true },
      { text: '06/01/2027 14:32', centre: true },
      '',
      ...products.map(([text, right]) => ({ text, right })),
      '',
      { text: 'TOTAL', right: total.toFixed(2) },
      { text: 'VAT 20%', right: (total / 6).toFixed(2) },
      { text: 'VISA', right: total.toFixed(2) },
      { text: 'Thank you', centre: true },
    ],
    { width: 720, ...look },
  );
}
