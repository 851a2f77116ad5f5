import { getQuantile } from '../geometry';
import { getLuminance, getPixel, type Raster } from '../raster';

const BACKDROP = { tolerance: 6, minShare: 0.7 };
/** A wall painted blue is duller than a clear sky. */
const SKY = { minBlue: 170, minBlueExcess: 45, minShare: 0.3, heightShare: 0.15 };

/** Product shots, scans and screenshots have one flat color all around their border. */
export function hasPlainBackdrop(square: Raster): boolean {
  const size = square.width;
  const luminance = getLuminance(square);
  const border = Array.from({ length: size }, (_, index) => [
    index,
    (size - 1) * size + index,
    index * size,
    index * size + size - 1,
  ])
    .flat()
    .map((index) => luminance[index] ?? 0);
  const median = getQuantile(border, 0.5);
  const plainCount = border.filter(
    (value) => Math.abs(value - median) <= BACKDROP.tolerance,
  ).length;
  return plainCount / border.length >= BACKDROP.minShare;
}

/** Garden furniture and potted plants would otherwise pass for a room. */
export function hasOpenSky(photo: Raster): boolean {
  const pixelCount = Math.round(photo.height * SKY.heightShare) * photo.width;
  const skyCount = Array.from({ length: pixelCount }, (_, index) => getPixel(photo, index)).filter(
    ([red, , blue]) => blue >= SKY.minBlue && blue - red >= SKY.minBlueExcess,
  ).length;
  return skyCount / pixelCount >= SKY.minShare;
}
