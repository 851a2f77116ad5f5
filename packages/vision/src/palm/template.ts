import { fitAffine, getDistance, getPoint, type Affine, type Point } from '../geometry';
import { LANDMARK } from '../hand/find-hand';

/** Every palm is measured on a square template: fingers up, thumb on the left. */
export const TEMPLATE_SIZE = 256;

const TEMPLATE_LANDMARKS = [
  { index: LANDMARK.wrist, x: 128, y: 236 },
  { index: LANDMARK.thumbBase, x: 72, y: 208 },
  { index: LANDMARK.index, x: 72, y: 52 },
  { index: LANDMARK.middle, x: 120, y: 44 },
  { index: LANDMARK.ring, x: 163, y: 54 },
  { index: LANDMARK.little, x: 202, y: 78 },
];

/** Maps template coordinates to photo pixels. For a right palm the map includes a reflection. */
export function fitTemplate(landmarks: readonly Point[]): Affine {
  return fitAffine(
    TEMPLATE_LANDMARKS,
    TEMPLATE_LANDMARKS.map(({ index }) => getPoint(landmarks, index)),
  );
}

/** The centers of the eight trigram palaces and of Ming Tang. */
const PALACE_POINTS = {
  xun: { x: 76, y: 52 },
  li: { x: 138, y: 48 },
  kun: { x: 198, y: 74 },
  dui: { x: 198, y: 136 },
  qian: { x: 182, y: 194 },
  kan: { x: 136, y: 218 },
  gen: { x: 84, y: 190 },
  zhen: { x: 68, y: 122 },
  mingTang: { x: 138, y: 132 },
} satisfies Record<string, Point>;

export type PalaceName = keyof typeof PALACE_POINTS;
const PALACE_NAMES = Object.keys(PALACE_POINTS) as PalaceName[];

export function findNearestPalace(point: Point): PalaceName {
  const getPalaceDistance = (name: PalaceName) => getDistance(point, PALACE_POINTS[name]);
  return PALACE_NAMES.reduce((nearest, name) =>
    getPalaceDistance(name) < getPalaceDistance(nearest) ? name : nearest,
  );
}

export function mapPalaces(mapPoint: (point: Point) => Point): Record<PalaceName, Point> {
  const palaces = { ...PALACE_POINTS };
  for (const name of PALACE_NAMES) palaces[name] = mapPoint(PALACE_POINTS[name]);
  return palaces;
}
