import type { Models } from '../models';
import type { Raster } from '../raster';
import { COCO_CLASSES, type CocoClass } from './coco-classes';

export const DETECTOR_SIZE = 416;
const STRIDES = [8, 16, 32];
const BINS_PER_SIDE = 11;
const MIN_SCORE = 0.2;
const MAX_OVERLAP = { sameLabel: 0.4, otherLabel: 0.7 };
/** NanoDet takes planar BGR, normalized with ImageNet's statistics. */
const INPUT_PLANES = [
  { channel: 2, mean: 103.53, deviation: 57.375 },
  { channel: 1, mean: 116.28, deviation: 57.12 },
  { channel: 0, mean: 123.675, deviation: 58.395 },
];

/** In fractions of the photo's width and height. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Detection {
  label: CocoClass;
  score: number;
  box: Box;
}

export function getArea({ width, height }: Box): number {
  return width * height;
}

function getIntersectionOverUnion(first: Box, second: Box): number {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  const intersection = Math.max(0, width) * Math.max(0, height);
  return intersection / (getArea(first) + getArea(second) - intersection);
}

function createInput({ data }: Raster): Float32Array {
  const pixelCount = DETECTOR_SIZE ** 2;
  const input = new Float32Array(pixelCount * 3);
  INPUT_PLANES.forEach(({ channel, mean, deviation }, plane) => {
    for (let pixel = 0; pixel < pixelCount; pixel++) {
      input[plane * pixelCount + pixel] = ((data[pixel * 3 + channel] ?? 0) - mean) / deviation;
    }
  });
  return input;
}

/** Each side's distance from the cell's center is the expectation of a softmax over bins. */
function decodeBox(distributions: Float32Array, cell: number, cellsPerSide: number): Box {
  function getSideDistance(side: number): number {
    const offset = (cell * 4 + side) * BINS_PER_SIDE;
    const weights = distributions.subarray(offset, offset + BINS_PER_SIDE).map(Math.exp);
    const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
    return weights.reduce((sum, weight, bin) => sum + weight * bin, 0) / weightSum;
  }
  const column = (cell % cellsPerSide) + 0.5;
  const row = Math.floor(cell / cellsPerSide) + 0.5;
  const left = Math.max(0, (column - getSideDistance(0)) / cellsPerSide);
  const top = Math.max(0, (row - getSideDistance(1)) / cellsPerSide);
  const right = Math.min(1, (column + getSideDistance(2)) / cellsPerSide);
  const bottom = Math.min(1, (row + getSideDistance(3)) / cellsPerSide);
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Every detection in a `DETECTOR_SIZE` square, by descending score. One object has many. */
export function detectObjects(models: Models, square: Raster): Detection[] {
  const outputs = models.detectObjects(createInput(square));
  const candidates: Detection[] = [];

  STRIDES.forEach((stride, level) => {
    const [scores, distributions] = outputs.slice(level * 2);
    if (!scores || !distributions) throw new Error(`NanoDet has no output for stride ${stride}`);
    scores.forEach((score, index) => {
      const label = COCO_CLASSES[index % COCO_CLASSES.length];
      if (score < MIN_SCORE || !label) return;
      const cell = Math.floor(index / COCO_CLASSES.length);
      candidates.push({
        label,
        score,
        box: decodeBox(distributions, cell, DETECTOR_SIZE / stride),
      });
    });
  });

  return candidates.toSorted((left, right) => right.score - left.score);
}

/** Non-maximum suppression: keeps the best box and label of each object. */
export function mergeDetections(detections: readonly Detection[]): Detection[] {
  const objects: Detection[] = [];
  for (const detection of detections) {
    const isDuplicate = objects.some(
      ({ label, box }) =>
        getIntersectionOverUnion(box, detection.box) >
        (label === detection.label ? MAX_OVERLAP.sameLabel : MAX_OVERLAP.otherLabel),
    );
    if (!isDuplicate) objects.push(detection);
  }
  return objects;
}
