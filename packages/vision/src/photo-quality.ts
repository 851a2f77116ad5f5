import { getQuantile } from './geometry';
import { blurPlane, getLuminance, stretchRaster, type Raster } from './raster';

const SIZE = 192;
/** Judged on highlights, so dark skin or a dark background is not taken for poor light. */
const MIN_HIGHLIGHT_LUMINANCE = 55;
/** Blurring halves the steepness of a sharp edge, but hardly changes one that is already soft. */
const MIN_EDGE_SHARPNESS = 1.4;

export type QualityFault = 'too_dark' | 'blurred';

function getSteepestGradient(plane: Float32Array): number {
  const gradients = new Float32Array(plane.length);
  for (let y = 1; y < SIZE; y++) {
    for (let x = 1; x < SIZE; x++) {
      const index = y * SIZE + x;
      const value = plane[index] ?? 0;
      gradients[index] =
        Math.abs(value - (plane[index - 1] ?? 0)) + Math.abs(value - (plane[index - SIZE] ?? 0));
    }
  }
  return getQuantile(gradients, 0.998);
}

export function findQualityFault(photo: Raster): QualityFault | undefined {
  const luminance = getLuminance(stretchRaster(photo, SIZE));
  if (getQuantile(luminance, 0.98) < MIN_HIGHLIGHT_LUMINANCE) return 'too_dark';
  const blurredGradient = getSteepestGradient(blurPlane(luminance, SIZE, 1.2));
  const hasEdges = blurredGradient > 1;
  return hasEdges && getSteepestGradient(luminance) < blurredGradient * MIN_EDGE_SHARPNESS
    ? 'blurred'
    : undefined;
}
