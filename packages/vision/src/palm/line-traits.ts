import { getPathLength, getPoint, type Point } from '../geometry';
import type { LineName } from './corridors';
import { findNearestPalace, type PalaceName } from './template';

/** In template pixels. Each range holds about the middle half of the palms measured. */
const MEDIUM_LENGTHS: Record<LineName, { min: number; max: number }> = {
  heart: { min: 118, max: 139 },
  head: { min: 108, max: 140 },
  life: { min: 150, max: 186 },
  fate: { min: 75, max: 110 },
};
/** Each boundary between two courses is near the median of the palms measured. */
const HEART_CURVE_DEGREES = 20;
const HEAD_SLOPE_DEGREES = 24;
const LIFE_ARC_X = 132;
const FATE_UPRIGHT_DEGREES = 80;
/** The number of points over which the direction of a line's end is measured. */
const END_POINT_COUNT = 7;

interface LineTrait<Course extends string> {
  length: 'short' | 'medium' | 'long';
  course: Course;
  endPalace: PalaceName;
}

export interface LineTraits {
  heart?: LineTrait<'straight' | 'curved'>;
  head?: LineTrait<'level' | 'sloping'>;
  life?: LineTrait<'close' | 'wide'>;
  fate?: LineTrait<'upright' | 'leaning'>;
}

/** The angle of the chord from the horizontal, 0 to 90. */
function getSteepnessDegrees(points: readonly Point[]): number {
  const start = getPoint(points, 0);
  const end = getPoint(points, -1);
  return (Math.atan2(Math.abs(end.y - start.y), Math.abs(end.x - start.x)) * 180) / Math.PI;
}

function classifyLength(name: LineName, points: readonly Point[]) {
  const length = getPathLength(points);
  if (length < MEDIUM_LENGTHS[name].min) return 'short';
  return length > MEDIUM_LENGTHS[name].max ? 'long' : 'medium';
}

function classifyHeartCourse(points: readonly Point[]) {
  const turn =
    getSteepnessDegrees(points.slice(-END_POINT_COUNT)) -
    getSteepnessDegrees(points.slice(0, END_POINT_COUNT));
  return turn > HEART_CURVE_DEGREES ? 'curved' : 'straight';
}

function createTrait<Course extends string>(
  name: LineName,
  points: readonly Point[],
  course: Course,
): LineTrait<Course> {
  return {
    length: classifyLength(name, points),
    course,
    endPalace: findNearestPalace(getPoint(points, -1)),
  };
}

/** Classifies lines that are given in template coordinates. */
export function classifyLines({
  heart,
  head,
  life,
  fate,
}: Partial<Record<LineName, Point[]>>): LineTraits {
  return {
    heart: heart && createTrait('heart', heart, classifyHeartCourse(heart)),
    head:
      head &&
      createTrait(
        'head',
        head,
        getSteepnessDegrees(head) > HEAD_SLOPE_DEGREES ? 'sloping' : 'level',
      ),
    life:
      life && createTrait('life', life, life.some(({ x }) => x > LIFE_ARC_X) ? 'wide' : 'close'),
    fate:
      fate &&
      createTrait(
        'fate',
        fate,
        getSteepnessDegrees(fate) > FATE_UPRIGHT_DEGREES ? 'upright' : 'leaning',
      ),
  };
}
