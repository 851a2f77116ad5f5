import { getQuantile, type Point } from '../geometry';
import { blurPlane, getPixel, type Raster } from '../raster';
import { TEMPLATE_SIZE } from './template';

const SIZE = TEMPLATE_SIZE;
/** Gaussian scales in template pixels, for fine and for broad creases. */
const SIGMAS = [1.1, 2];
/** A shadow's edge has a steep gradient, whereas the bottom of a crease has none. */
const GRADIENT_PENALTY = 0.3;
/** A floor on texture in log levels, so that noise on a smooth surface is not amplified. */
const MIN_TEXTURE = 0.0015;
const MIN_REDNESS_LOSS = 0.12;
const REDNESS_LOSS_RATIO = 0.65;
const MAX_LEVEL_DIFFERENCE = Math.log(5);
const MIN_SKIN_COVERAGE = 0.75;
const LOG_OFFSET = 8;

/** A sparse grid over the part of the template that is palm in any pose. */
const INNER_PALM_INDICES = Array.from({ length: 40 * 40 }, (_, sample) => {
  const x = 80 + 3 * (sample % 40);
  const y = 60 + 3 * Math.floor(sample / 40);
  return y * SIZE + x;
});

/**
 * How deep a dark line is at `point`, measured along the unit vector `normal`, as a multiple of
 * this palm's own texture. That ratio depends on neither skin tone nor exposure.
 */
export type CreaseMap = (point: Point, normal: Point) => number;

function getInnerPalmMedian(getValue: (index: number) => number): number {
  return getQuantile(INNER_PALM_INDICES.map(getValue), 0.5);
}

/** Near 1 inside the skin, falling off a few pixels before its outline. */
function createSkinMask(levels: Float32Array, redness: Float32Array): Float32Array {
  const skinLevel = getInnerPalmMedian((index) => levels[index] ?? 0);
  const skinRedness = getInnerPalmMedian((index) => redness[index] ?? 0);
  // Creases and shaded skin are redder than the rest, so only a loss of redness is background.
  const minRedness = skinRedness - Math.max(MIN_REDNESS_LOSS, skinRedness * REDNESS_LOSS_RATIO);
  const isSkin = levels.map((level, index) =>
    Number(
      (redness[index] ?? 0) > minRedness && Math.abs(level - skinLevel) < MAX_LEVEL_DIFFERENCE,
    ),
  );
  return blurPlane(isSkin, SIZE, 3);
}

function createScaleResponse(levels: Float32Array, sigma: number) {
  const plane = blurPlane(levels, SIZE, sigma);

  function getResponse(index: number, { x, y }: Point): number {
    const center = plane[index] ?? 0;
    const left = plane[index - 1] ?? 0;
    const right = plane[index + 1] ?? 0;
    const above = plane[index - SIZE] ?? 0;
    const below = plane[index + SIZE] ?? 0;
    const falling = (plane[index - SIZE - 1] ?? 0) + (plane[index + SIZE + 1] ?? 0);
    const rising = (plane[index - SIZE + 1] ?? 0) + (plane[index + SIZE - 1] ?? 0);

    const curvature =
      (left + right - 2 * center) * x * x +
      ((falling - rising) / 2) * x * y +
      (above + below - 2 * center) * y * y;
    const gradient = Math.abs((right - left) * x + (below - above) * y) / 2;
    return sigma ** 2 * curvature - GRADIENT_PENALTY * sigma * gradient;
  }

  function getLaplacian(index: number): number {
    const neighborSum =
      (plane[index - 1] ?? 0) +
      (plane[index + 1] ?? 0) +
      (plane[index - SIZE] ?? 0) +
      (plane[index + SIZE] ?? 0);
    return sigma ** 2 * Math.abs(neighborSum - 4 * (plane[index] ?? 0));
  }

  const texture = Math.max(MIN_TEXTURE, getInnerPalmMedian(getLaplacian));
  return (index: number, normal: Point) => getResponse(index, normal) / texture;
}

/** `palm` is the photo warped onto the template. */
export function createCreaseMap(palm: Raster): CreaseMap {
  const levels = new Float32Array(SIZE ** 2);
  const redness = new Float32Array(SIZE ** 2);
  for (let index = 0; index < levels.length; index++) {
    const [red, green, blue] = getPixel(palm, index);
    // Creases are red or brown, so their contrast is in green and blue.
    const level = Math.log((green + blue) / 2 + LOG_OFFSET);
    levels[index] = level;
    redness[index] = Math.log(red + LOG_OFFSET) - level;
  }
  const skinMask = createSkinMask(levels, redness);
  const responses = SIGMAS.map((sigma) => createScaleResponse(levels, sigma));

  return (point, normal) => {
    const x = Math.floor(point.x);
    const y = Math.floor(point.y);
    const index = y * SIZE + x;
    const isInside = x > 0 && y > 0 && x < SIZE - 1 && y < SIZE - 1;
    if (!isInside || (skinMask[index] ?? 0) < MIN_SKIN_COVERAGE) return 0;
    let depth = 0;
    for (const getResponse of responses) depth = Math.max(depth, getResponse(index, normal));
    return depth;
  };
}
