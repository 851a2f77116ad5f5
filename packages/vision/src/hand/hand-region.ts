import { getUnitVector, type Affine, type Point } from '../geometry';
import type { Models } from '../models';
import { normalizeValues, warpRaster, type Raster } from '../raster';

const DETECTOR_SIZE = 256;
const VALUES_PER_ANCHOR = 19;
const ANCHOR_GRIDS = [
  { cellsPerSide: 32, anchorsPerCell: 2 },
  { cellsPerSide: 16, anchorsPerCell: 2 },
  { cellsPerSide: 8, anchorsPerCell: 6 },
];
/** MediaPipe's factors from the detected palm box to a crop of the whole hand. */
const PALM_TO_HAND_SCALE = 2.6;
const PALM_TO_HAND_SHIFT = 0.5;

const ANCHORS = ANCHOR_GRIDS.flatMap(({ cellsPerSide, anchorsPerCell }) =>
  Array.from({ length: cellsPerSide ** 2 * anchorsPerCell }, (_, index): Point => {
    const cell = Math.floor(index / anchorsPerCell);
    const stride = DETECTOR_SIZE / cellsPerSide;
    return {
      x: ((cell % cellsPerSide) + 0.5) * stride,
      y: (Math.floor(cell / cellsPerSide) + 0.5) * stride,
    };
  }),
);

/** A rotated square of the photo. `up` is the unit vector from the wrist to the fingers. */
export interface Region {
  center: Point;
  up: Point;
  side: number;
}

/** Maps a crop of `cropSize` pixels onto `region`. */
export function getCropTransform(
  { center, up, side }: Region,
  cropSize: number,
  isMirrored = false,
): Affine {
  const scale = side / cropSize;
  const xScale = isMirrored ? -scale : scale;
  const xAxis = { x: -up.y * xScale, y: up.x * xScale };
  const yAxis = { x: -up.x * scale, y: -up.y * scale };
  const origin = {
    x: center.x - ((xAxis.x + yAxis.x) * cropSize) / 2,
    y: center.y - ((xAxis.y + yAxis.y) * cropSize) / 2,
  };
  return { origin, xAxis, yAxis };
}

/**
 * The most hand-like region of the photo, after padding it to `padding` times its long side. The
 * detector also fires on rooms, so a result only says where to look for landmarks.
 */
export function detectHandRegion(
  models: Models,
  photo: Raster,
  padding: number,
): Region | undefined {
  const frame = {
    center: { x: photo.width / 2, y: photo.height / 2 },
    up: { x: 0, y: -1 },
    side: Math.max(photo.width, photo.height) * padding,
  };
  const transform = getCropTransform(frame, DETECTOR_SIZE);
  const input = normalizeValues(warpRaster(photo, transform, DETECTOR_SIZE).data, -1, 1);
  const [rows = []] = models.detectHand(input);

  const logits = ANCHORS.map((_, index) => rows[index * VALUES_PER_ANCHOR] ?? -Infinity);
  const bestLogit = Math.max(...logits);
  const bestIndex = logits.indexOf(bestLogit);
  const anchor = ANCHORS[bestIndex];
  if (!anchor || bestLogit < 0) return undefined;

  function readPair(column: number): Point {
    const offset = bestIndex * VALUES_PER_ANCHOR + column;
    return { x: rows[offset] ?? 0, y: rows[offset + 1] ?? 0 };
  }
  const boxCenter = readPair(1);
  const boxSize = readPair(3);
  const wrist = readPair(5);
  const middleKnuckle = readPair(9);

  const scale = frame.side / DETECTOR_SIZE;
  const up = getUnitVector(wrist, middleKnuckle);
  const palmSide = Math.max(boxSize.x, boxSize.y) * scale;
  const shift = palmSide * PALM_TO_HAND_SHIFT;
  const center = {
    x: transform.origin.x + (anchor.x + boxCenter.x) * scale + up.x * shift,
    y: transform.origin.y + (anchor.y + boxCenter.y) * scale + up.y * shift,
  };
  return { center, up, side: palmSide * PALM_TO_HAND_SCALE };
}
