import { getQuantile } from '../geometry';

/** An edge is a step of this share of the photo's tonal range, which cancels out exposure. */
const MIN_EDGE_CONTRAST = 0.1;
/** An edge more than 20° from both horizontal and vertical is oblique. */
const MIN_OBLIQUE_RATIO = Math.tan((20 * Math.PI) / 180);
const MAX_OBLIQUE_SHARE = { tidy: 0.07, livedIn: 0.12 };

export type Clutter = 'tidy' | 'lived_in' | 'crowded';

/**
 * Walls and furniture give horizontal and vertical edges, and loose belongings give oblique ones.
 * The top third of the photo is mostly wall and ceiling, so it is left out.
 */
export function measureClutter(luminance: Float32Array, size: number): Clutter {
  const minGradient =
    MIN_EDGE_CONTRAST * (getQuantile(luminance, 0.98) - getQuantile(luminance, 0.02));
  const firstRow = Math.floor(size / 3);
  let obliqueCount = 0;
  for (let y = firstRow; y < size - 1; y++) {
    for (let x = 1; x < size - 1; x++) {
      const index = y * size + x;
      const horizontal = Math.abs((luminance[index + 1] ?? 0) - (luminance[index - 1] ?? 0));
      const vertical = Math.abs((luminance[index + size] ?? 0) - (luminance[index - size] ?? 0));
      const major = Math.max(horizontal, vertical);
      if (major > minGradient && Math.min(horizontal, vertical) > major * MIN_OBLIQUE_RATIO)
        obliqueCount++;
    }
  }
  const share = obliqueCount / ((size - firstRow) * size);
  if (share < MAX_OBLIQUE_SHARE.tidy) return 'tidy';
  return share < MAX_OBLIQUE_SHARE.livedIn ? 'lived_in' : 'crowded';
}
