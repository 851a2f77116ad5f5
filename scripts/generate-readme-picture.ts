/** Joins five screenshots into docs/screens.webp. Run `npm run screenshots -- readme` first. */
import path from 'node:path';

import sharp from 'sharp';

import { LIGHT_COLORS } from '../apps/mobile/src/ui/palette';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const SCREENSHOT_FILES = [
  'phone/today.subscriber.png',
  'phone/cards-number.default.png',
  'phone-dark/flying-stars.default.png',
  'phone/planner-homeId.default.png',
  'phone/lucky.default.png',
];
const SCREEN = { width: 780, height: 1688, cornerRadius: 56 };
const GAP = 56;

const CORNER_MASK = Buffer.from(
  `<svg width="${SCREEN.width}" height="${SCREEN.height}">
    <rect width="100%" height="100%" rx="${SCREEN.cornerRadius}"/>
  </svg>`,
);

async function createLayer(file: string, index: number) {
  const input = await sharp(path.join(ROOT_DIRECTORY, 'screenshots', file))
    .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
    .toBuffer();
  return { input, left: GAP + index * (SCREEN.width + GAP), top: GAP };
}

await sharp({
  create: {
    width: GAP + SCREENSHOT_FILES.length * (SCREEN.width + GAP),
    height: SCREEN.height + 2 * GAP,
    channels: 3,
    background: LIGHT_COLORS.hairline,
  },
})
  .composite(await Promise.all(SCREENSHOT_FILES.map(createLayer)))
  .webp({ quality: 72, effort: 6, smartSubsample: true })
  .toFile(path.join(ROOT_DIRECTORY, 'docs/screens.webp'));
