import {
  applyAffine,
  getCentroid,
  getMean,
  getPoint,
  getUnitVector,
  type Point,
} from '../geometry';
import type { Models } from '../models';
import { normalizeValues, warpRaster, type Raster } from '../raster';
import { detectHandRegion, getCropTransform, type Region } from './hand-region';

const CROP_SIZE = 224;
const LANDMARK_COUNT = 21;
/** The detector misses close-ups unless the photo is padded, and distant hands unless it is not. */
const DETECTOR_PADDINGS = [2.6, 1];
/** Each pass sees a better crop than the last, so it must be more certain. */
const MIN_PRESENCE = { detected: 0.5, recropped: 0.8, averaged: 0.9 };
const CROP_MARGIN = 1.6;
const JITTERS = [
  { angle: 0.1, scale: 1, isMirrored: false },
  { angle: -0.1, scale: 1.1, isMirrored: false },
  { angle: 0.1, scale: 1.1, isMirrored: true },
  { angle: -0.1, scale: 1, isMirrored: true },
];

/** Indices into MediaPipe's 21 hand landmarks. A finger's joints follow its knuckle. */
export const LANDMARK = { wrist: 0, thumbBase: 1, index: 5, middle: 9, ring: 13, little: 17 };

export interface Hand {
  /** In photo pixels. */
  landmarks: Point[];
  presence: number;
  /** Near 1 for a right hand and near 0 for a left hand, whichever side faces the camera. */
  handedness: number;
}

function runLandmarkPass(models: Models, photo: Raster, region: Region, isMirrored = false): Hand {
  const transform = getCropTransform(region, CROP_SIZE, isMirrored);
  const input = normalizeValues(warpRaster(photo, transform, CROP_SIZE).data, 0, 1);
  const [coordinates = [], [presence = 0] = [], [handedness = 0] = []] =
    models.findLandmarks(input);
  const landmarks = Array.from({ length: LANDMARK_COUNT }, (_, index) =>
    applyAffine(transform, { x: coordinates[index * 3] ?? 0, y: coordinates[index * 3 + 1] ?? 0 }),
  );
  return { landmarks, presence, handedness: isMirrored ? 1 - handedness : handedness };
}

function getBoundingRegion({ landmarks }: Hand): Region {
  const up = getUnitVector(
    getPoint(landmarks, LANDMARK.wrist),
    getPoint(landmarks, LANDMARK.middle),
  );

  function getExtent(axis: Point) {
    const positions = landmarks.map(({ x, y }) => x * axis.x + y * axis.y);
    const min = Math.min(...positions);
    const max = Math.max(...positions);
    return { middle: (min + max) / 2, length: max - min };
  }
  const along = getExtent(up);
  const across = getExtent({ x: -up.y, y: up.x });
  const center = {
    x: up.x * along.middle - up.y * across.middle,
    y: up.y * along.middle + up.x * across.middle,
  };
  return { center, up, side: Math.max(along.length, across.length) * CROP_MARGIN };
}

function runJitteredPasses(models: Models, photo: Raster, { center, up, side }: Region): Hand {
  const passes = JITTERS.map(({ angle, scale, isMirrored }) => {
    const heading = Math.atan2(up.y, up.x) + angle;
    const region = {
      center,
      up: { x: Math.cos(heading), y: Math.sin(heading) },
      side: side * scale,
    };
    return runLandmarkPass(models, photo, region, isMirrored);
  });
  return {
    landmarks: Array.from({ length: LANDMARK_COUNT }, (_, index) =>
      getCentroid(passes.map(({ landmarks }) => getPoint(landmarks, index))),
    ),
    presence: getMean(passes.map(({ presence }) => presence)),
    handedness: getMean(passes.map(({ handedness }) => handedness)),
  };
}

export function findHand(models: Models, photo: Raster): Hand | undefined {
  for (const padding of DETECTOR_PADDINGS) {
    const region = detectHandRegion(models, photo, padding);
    if (!region) continue;
    const detected = runLandmarkPass(models, photo, region);
    if (detected.presence < MIN_PRESENCE.detected) continue;
    const recropped = runLandmarkPass(models, photo, getBoundingRegion(detected));
    if (recropped.presence < MIN_PRESENCE.recropped) continue;
    const averaged = runJitteredPasses(models, photo, getBoundingRegion(recropped));
    if (averaged.presence >= MIN_PRESENCE.averaged) return averaged;
  }
  return undefined;
}
