import { getQuantile, getSum } from '../geometry';
import type { CocoClass } from './coco-classes';
import { getArea, type Detection } from './detect-objects';

const FURNITURE_CLASSES = new Set<CocoClass>([
  'bed',
  'couch',
  'chair',
  'dining table',
  'toilet',
  'sink',
  'oven',
  'microwave',
  'refrigerator',
  'tv',
  'laptop',
]);
const HOUSEHOLD_CLASSES = new Set<CocoClass>([
  'potted plant',
  'vase',
  'bottle',
  'cup',
  'wine glass',
  'bowl',
  'book',
  'clock',
  'keyboard',
  'mouse',
  'toaster',
]);
const PORTRAIT_CLASSES = new Set<CocoClass>([
  'person',
  'cat',
  'dog',
  'bird',
  'horse',
  'pizza',
  'sandwich',
  'cake',
  'bowl',
  'cup',
]);

const PORTRAIT = { minScore: 0.35, minArea: 0.22 };
const FURNITURE = { minScore: 0.25, minArea: 0.002 };
/** An object that covers more of the photo is a close-up, and no evidence of a room around it. */
const MAX_OBJECT_AREA = 0.66;
/** One confident object, or two doubtful ones of different classes. */
const MIN_INDOOR_EVIDENCE = 0.45;
const BACKDROP = { tolerance: 6, minShare: 0.7 };

/** Product shots, scans and screenshots have a single flat color all around their border. */
export function hasPlainBackdrop(luminance: Float32Array, size: number): boolean {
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

/** Whether a person, an animal or a dish is the subject of the photo. */
export function isPortrait(detections: readonly Detection[]): boolean {
  return detections.some(
    ({ label, score, box }) =>
      PORTRAIT_CLASSES.has(label) && score >= PORTRAIT.minScore && getArea(box) >= PORTRAIT.minArea,
  );
}

/** `objects` must hold one label for each object, in order of descending score. */
export function isFurnishedRoom(objects: readonly Detection[]): boolean {
  const hasFurniture = objects.some(
    ({ label, score, box }) =>
      FURNITURE_CLASSES.has(label) &&
      score >= FURNITURE.minScore &&
      getArea(box) >= FURNITURE.minArea,
  );
  const bestScores = [...FURNITURE_CLASSES, ...HOUSEHOLD_CLASSES].map(
    (indoorClass) =>
      objects.find(({ label, box }) => label === indoorClass && getArea(box) <= MAX_OBJECT_AREA)
        ?.score ?? 0,
  );
  return hasFurniture && getSum(bestScores) >= MIN_INDOOR_EVIDENCE;
}
