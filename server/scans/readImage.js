import sharp from 'sharp';
import { suggestionsFrom } from './parser/suggestions.js';

const SIDE = 1280;
// The package reads print that runs rightwards or downwards, so a half turn covers the rest.
const TURNS = [0, 180];
const LEVEL_DEGREES = 1;
const SQUARE_DEGREES = 3;
const STEEP_DEGREES = 15;
const MAX_LETTERS_PER_HEIGHT = 5;
const LEGIBLE = 0.85;
const SECOND_TURN_WITHIN_MS = 4500;
// The package feeds its model 0..1 where the model expects -1..1. At half brightness it keeps far more spaces.
const BRIGHTNESS = 0.5;

const degrees = ([x1, y1], [x2, y2]) => (Math.atan2(y2 - y1, x2 - x1) * 180) / Math.PI;
const distance = ([x1, y1], [x2, y2]) => Math.hypot(x2 - x1, y2 - y1);

/** The package joins whatever lies level into one line. Only the sides of such a box still show the tilt. */
function lineOf({ text, mean, box: [topLeft, topRight, , bottomLeft] }) {
  const [top, side] = [degrees(topLeft, topRight), degrees(topLeft, bottomLeft)];
  const [width, height] = [distance(topLeft, topRight), distance(topLeft, bottomLeft)];
  const isCrowded = text.length > (MAX_LETTERS_PER_HEIGHT * width) / height;
  const runsDown = isCrowded && Math.abs(side - 90) < STEEP_DEGREES;
  const isSquare = Math.abs(side - top - 90) < SQUARE_DEGREES;
  const tilt = isSquare ? top : side - 90;
  return { text: text.normalize('NFKC').trim(), confidence: mean, height, direction: runsDown ? side : tilt };
}

/** One entry per letter that was read with confidence: the direction of its line, in rising order. */
const letterDirections = (lines) =>
  lines
    .filter((line) => line.confidence >= LEGIBLE)
    .flatMap((line) => Array(line.text.length).fill(line.direction))
    .sort((a, b) => a - b);

async function linesAt(ocr, page, angle) {
  const turned = await sharp(page).rotate(angle, { background: 'white' }).toBuffer();
  const input = sharp(turned).resize(SIDE, SIDE, { fit: 'inside' }).linear(BRIGHTNESS, 0);
  return (await ocr.detect(await input.png({ compressionLevel: 0 }).toBuffer())).map(lineOf);
}

/** Reads again once the print is level: on a tilted receipt each price would join the wrong product. */
async function levelLinesAt(ocr, page, turn) {
  let angle = turn;
  let lines = await linesAt(ocr, page, angle);
  // A steep tilt is first brought to the nearest quarter turn, which may still be sideways.
  for (const tolerance of [LEVEL_DEGREES, STEEP_DEGREES]) {
    const directions = letterDirections(lines);
    const tilt = directions[directions.length >> 1] ?? 0;
    if (Math.abs(tilt) <= tolerance) break;
    angle -= tilt;
    lines = await linesAt(ocr, page, angle);
  }
  return lines;
}

/** Turns the image over unless it shows a receipt or a date, and keeps the more legible side. */
export async function readImage(ocr, image, reader) {
  const startedAt = Date.now();
  const page = await sharp(image).normalise({ lower: 0, upper: 99 }).png({ compressionLevel: 0 }).toBuffer();
  let best = { letters: 0, suggestions: [] };

  for (const turn of TURNS) {
    const lines = await levelLinesAt(ocr, page, turn);
    const letters = letterDirections(lines).length;
    const { kind, suggestions } = suggestionsFrom(lines, reader);
    if (letters > best.letters) {
      best = { letters, suggestions };
      if (kind === 'receipt' || suggestions[0]?.date) break;
    } else if (letters > 0 && suggestions[0]?.date) {
      // A date is often stamped across the pack's own print.
      return [{ ...suggestions[0], ...best.suggestions[0], date: suggestions[0].date }];
    }
    // An image that was slow to read was legible, and a second turn would keep the person waiting for nothing.
    if (best.suggestions.length > 0 && Date.now() - startedAt > SECOND_TURN_WITHIN_MS) break;
  }
  return best.suggestions;
}
