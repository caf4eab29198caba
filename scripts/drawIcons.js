// Draws every icon in assets/ and public/icons/ from one mark: `node scripts/drawIcons.js`.
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { inProject } from './lib/project.js';

const GREEN = '#2E7D32';

/** A leaf inside a clock's ring that has a quarter left to run, on a 100-unit square. */
const MARK = `
  <mask id="vein">
    <rect width="100" height="100" fill="#fff"/>
    <path d="M43 56.5Q48.5 49.5 56 44" fill="none" stroke="#000" stroke-width="2.6" stroke-linecap="round"/>
  </mask>
  <g fill="none" stroke="#fff" stroke-linecap="round">
    <path d="M50 17A33 33 0 1 1 17 50" stroke-width="6.5"/>
    <path d="M34.5 66.5L40 60" stroke-width="3.2"/>
  </g>
  <g fill="#fff">
    <circle cx="21.4" cy="33.5" r="3.25"/>
    <circle cx="33.5" cy="21.4" r="3.25"/>
    <path d="M38 62C30 46 42 34 65.5 34.5C66 58 54 70 38 62Z" mask="url(#vein)"/>
  </g>`;

const square = `<rect width="100" height="100" fill="${GREEN}"/>`;
const rounded = `<rect width="100" height="100" rx="23" fill="${GREEN}"/>`;

// Android crops adaptive and maskable icons to a shape of its own, so their mark is smaller.
const ICONS = [
  { file: 'assets/icon.png', size: 1024, ground: square, opaque: true },
  { file: 'assets/adaptive-icon.png', size: 1024, scale: 0.64 },
  { file: 'assets/notification-icon.png', size: 96, scale: 1.3 },
  { file: 'assets/logo.png', size: 512, ground: rounded },
  { file: 'public/icons/192.png', size: 192, ground: rounded },
  { file: 'public/icons/512.png', size: 512, ground: rounded },
  { file: 'public/icons/maskable.png', size: 512, ground: square, scale: 0.86 },
  { file: 'public/icons/apple-touch.png', size: 180, ground: square, opaque: true },
];

for (const { file, size, ground = '', scale = 1, opaque = false } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    ${ground}<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${MARK}</g></svg>`;
  await mkdir(dirname(inProject(file)), { recursive: true });
  await sharp(Buffer.from(svg))
    .flatten(opaque && { background: GREEN })
    .png({ compressionLevel: 9 })
    .toFile(inProject(file));
}
