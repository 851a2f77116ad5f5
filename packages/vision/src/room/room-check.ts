import { getSum } from '../geometry';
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
/** These can fill much of a photo of a whole room. */
const LARGE_FURNITURE_CLASSES = new Set<CocoClass>([
  'bed',
  'couch',
  'dining table',
  'sink',
  'toilet',
  'oven',
  'refrigerator',
]);
const PORTRAIT_CLASSES = new Set<CocoClass>(['person', 'cat', 'dog', 'pizza', 'sandwich']);

const SUBJECT = { minScore: 0.35, minArea: 0.2 };
const FURNITURE = { minScore: 0.25, minArea: 0.002 };
/** One confident piece of furniture, or two doubtful objects of different classes. */
const MIN_INDOOR_EVIDENCE = 0.45;
/** An object that covers more of the photo is no evidence of a room around it. */
const MAX_EVIDENCE_AREA = 0.75;

function isProminent({ score, box }: Detection): boolean {
  return score >= SUBJECT.minScore && getArea(box) >= SUBJECT.minArea;
}

/** Whether a person, a hand, a pet or a dish is the subject of the photo. */
export function isPortrait(detections: readonly Detection[]): boolean {
  return detections.some(
    (detection) => PORTRAIT_CLASSES.has(detection.label) && isProminent(detection),
  );
}

/** `objects` must hold one label for each object, in order of descending score. */
export function hasRoomFurniture(objects: readonly Detection[]): boolean {
  const [subject] = objects;
  const isCloseUp = subject && isProminent(subject) && !LARGE_FURNITURE_CLASSES.has(subject.label);
  const hasFurniture = objects.some(
    ({ label, score, box }) =>
      FURNITURE_CLASSES.has(label) &&
      score >= FURNITURE.minScore &&
      getArea(box) >= FURNITURE.minArea,
  );
  if (isCloseUp || !hasFurniture) return false;

  const evidence = [...FURNITURE_CLASSES, ...HOUSEHOLD_CLASSES].flatMap(
    (indoorClass) =>
      objects.find(
        ({ label, box }) => label === indoorClass && getArea(box) <= MAX_EVIDENCE_AREA,
      ) ?? [],
  );
  const isLoneChair = evidence.every(({ label }) => label === 'chair');
  return !isLoneChair && getSum(evidence.map(({ score }) => score)) >= MIN_INDOOR_EVIDENCE;
}
