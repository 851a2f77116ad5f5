import { blurPlane, getLuminance, stretchRaster, type Raster } from '../raster';

/** Coarse enough that fine patterns and the camera's resolution do not count. */
const SIZE = 208;
/** In log luminance, which cancels out exposure. */
const MIN_EDGE_GRADIENT = 0.2;
/** An edge more than 20° from both horizontal and vertical is oblique. */
const MIN_OBLIQUE_RATIO = Math.tan((20 * Math.PI) / 180);
const MAX_OBLIQUE_SHARE = { tidy: 0.06, livedIn: 0.1 };

export type Clutter = 'tidy' | 'lived_in' | 'crowded';

/**
 * Walls and furniture give horizontal and vertical edges, and loose belongings give oblique ones.
 * The top third of the photo is mostly wall and ceiling, so it is left out.
 */
export function measureClutter(photo: Raster): Clutter {
  const luminance = blurPlane(getLuminance(stretchRaster(photo, SIZE)), SIZE, 0.7);
  const levels = luminance.map((value) => Math.log(value + 16));
  const firstRow = Math.floor(SIZE / 3);
  let obliqueCount = 0;
  for (let y = firstRow; y < SIZE - 1; y++) {
    for (let x = 1; x < SIZE - 1; x++) {
      const index = y * SIZE + x;
      const horizontal = Math.abs((levels[index + 1] ?? 0) - (levels[index - 1] ?? 0));
      const vertical = Math.abs((levels[index + SIZE] ?? 0) - (levels[index - SIZE] ?? 0));
      const major = Math.max(horizontal, vertical);
      const isOblique = Math.min(horizontal, vertical) > major * MIN_OBLIQUE_RATIO;
      if (major > MIN_EDGE_GRADIENT && isOblique) obliqueCount++;
    }
  }
  const share = obliqueCount / ((SIZE - firstRow) * SIZE);
  if (share < MAX_OBLIQUE_SHARE.tidy) return 'tidy';
  return share < MAX_OBLIQUE_SHARE.livedIn ? 'lived_in' : 'crowded';
}
