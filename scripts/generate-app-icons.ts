/** Renders the app's icons and splash image. Run `npm run generate:icons`. */
import path from 'node:path';
import sharp from 'sharp';

import { LIGHT_COLORS } from '../apps/mobile/src/ui/palette';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../apps/mobile/assets');
const { page, wood, fire } = LIGHT_COLORS;

// The ridges extend past the 100 × 100 view box, to fill the bleed of Android's adaptive icon.
const HILLS = [
  {
    ridge: 'M-30 66C-12 62 2 66 14 58S29 47 38 54 52 64 64 60 82 47 92 52 112 62 130 58',
    color: '#A9C4B0',
  },
  { ridge: 'M-30 72C-8 76 8 70 22 71S44 76 56 68 72 59 82 65 108 74 130 70', color: '#5E9477' },
  { ridge: 'M-30 84C-10 84 4 79 16 75S34 73 46 80 68 86 82 82 110 78 130 82', color: wood },
];

const LANDSCAPE = `
  <linearGradient id="disc" x2="0" y2="1">
    <stop stop-color="${fire}"/><stop offset=".55" stop-color="#D4562F"/><stop offset="1" stop-color="#EE9F66"/>
  </linearGradient>
  <radialGradient id="glow">
    <stop stop-color="#EE9F66" stop-opacity=".5"/><stop offset="1" stop-color="#EE9F66" stop-opacity="0"/>
  </radialGradient>
  <rect x="-30" y="-30" width="160" height="160" fill="${page}"/>
  <circle cx="50" cy="43" r="58" fill="url(#glow)"/>
  <circle cx="50" cy="43" r="26" fill="url(#disc)"/>
  ${HILLS.map(({ ridge, color }) => `<path d="${ridge}V130H-30Z" fill="${color}"/>`).join('')}`;

const ROUND_LANDSCAPE = `
  <clipPath id="round"><circle cx="50" cy="50" r="50"/></clipPath>
  <g clip-path="url(#round)">${LANDSCAPE}</g>`;

// Android masks an adaptive icon to the central two thirds of its layer.
const ADAPTIVE_LANDSCAPE = `<g transform="translate(50 50) scale(.667) translate(-50 -50)">${LANDSCAPE}</g>`;

const SILHOUETTE = `
  <circle cx="70" cy="31" r="18" fill="#FFF"/>
  <path d="M4 86C14 70 22 38 32 38S48 68 58 68 68 60 76 61 90 76 96 86Z" fill="#FFF"/>`;

const ICONS = [
  { fileName: 'icon.png', size: 1024, content: LANDSCAPE, isOpaque: true },
  { fileName: 'adaptive-icon.png', size: 1024, content: ADAPTIVE_LANDSCAPE },
  { fileName: 'splash-icon.png', size: 512, content: ROUND_LANDSCAPE },
  { fileName: 'favicon.png', size: 48, content: ROUND_LANDSCAPE },
  { fileName: 'notification-icon.png', size: 96, content: SILHOUETTE },
];

for (const { fileName, size, content, isOpaque } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store rejects an icon that has an alpha channel.
  if (isOpaque) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
