import { getMean, getQuantile, getSum } from '../geometry';
import { getLuminance, getPixel, type Raster, type Rgb } from '../raster';

const WHITE_LEVEL = 235;
/** Limits white balance, so that a room with no white in it keeps its color. */
const MAX_CHANNEL_GAIN = 1.2;

type Element = 'wood' | 'fire' | 'earth' | 'metal' | 'water';
/** Whole percentages that sum to 100. */
export type Palette = Record<Element, number>;

/** Upper hue bounds in degrees. Timber is brown, so it counts as Earth. */
const HUE_RANGES: readonly { maxHue: number; element: Element }[] = [
  { maxHue: 14, element: 'fire' },
  { maxHue: 65, element: 'earth' },
  { maxHue: 180, element: 'wood' },
  { maxHue: 260, element: 'water' },
];

function getHue([red, green, blue]: Rgb): number {
  const radians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return ((radians * 180) / Math.PI + 360) % 360;
}

function classifyColor(color: Rgb): Element {
  const value = Math.max(...color);
  const isBlack = value < 45;
  if (isBlack) return 'water';
  const isWhiteOrGray = (value - Math.min(...color)) / value < 0.16;
  if (isWhiteOrGray) return 'metal';
  const hue = getHue(color);
  return HUE_RANGES.find(({ maxHue }) => hue < maxHue)?.element ?? 'fire';
}

/** Treats the brightest pixels as white, which removes the cast of warm lamps and underexposure. */
function balanceColors(thumbnail: Raster): Rgb[] {
  const luminance = getLuminance(thumbnail);
  const colors = Array.from(luminance, (_, index) => getPixel(thumbnail, index));
  // The very brightest pixels are clipped windows and lamps, which show no cast.
  const [min, max] = [getQuantile(luminance, 0.8), getQuantile(luminance, 0.97)];
  const highlights = colors.filter(
    (_, index) => (luminance[index] ?? 0) >= min && (luminance[index] ?? 0) <= max,
  );
  const highlightLevel = getMean(highlights.flat());
  const exposureGain = Math.min(1.5, Math.max(1, WHITE_LEVEL / max));

  function getGain(channel: 0 | 1 | 2): number {
    const gain = highlightLevel / getMean(highlights.map((color) => color[channel]));
    return exposureGain * Math.min(MAX_CHANNEL_GAIN, Math.max(1 / MAX_CHANNEL_GAIN, gain));
  }
  const [redGain, greenGain, blueGain] = [getGain(0), getGain(1), getGain(2)];
  return colors.map(([red, green, blue]) => [red * redGain, green * greenGain, blue * blueGain]);
}

/** The share of the photo that each element's colors cover. */
export function measurePalette(thumbnail: Raster): Palette {
  const colors = balanceColors(thumbnail);
  const counts: Palette = { wood: 0, fire: 0, earth: 0, metal: 0, water: 0 };
  for (const color of colors) counts[classifyColor(color)]++;

  // Rounding the running total, and not each share, keeps the sum at 100.
  const palette: Palette = { wood: 0, fire: 0, earth: 0, metal: 0, water: 0 };
  let runningCount = 0;
  for (const element of Object.keys(counts) as Element[]) {
    runningCount += counts[element];
    palette[element] =
      Math.round((100 * runningCount) / colors.length) - getSum(Object.values(palette));
  }
  return palette;
}
