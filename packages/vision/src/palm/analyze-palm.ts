import { applyAffine, type Point } from '../geometry';
import { findHand } from '../hand/find-hand';
import {
  findPoseFault,
  getPalmSide,
  suggestHandShape,
  type HandShape,
  type PoseFault,
} from '../hand/hand-pose';
import type { Models } from '../models';
import { findQualityFault, type QualityFault } from '../photo-quality';
import { warpRaster, type Raster } from '../raster';
import { LINE_NAMES, type LineName } from './corridors';
import { createCreaseMap } from './crease-map';
import { classifyLines, type LineTraits } from './line-traits';
import { fitTemplate, mapPalaces, TEMPLATE_SIZE, type PalaceName } from './template';
import { traceLines, type TracedLine } from './trace-lines';

/** The best path through skin without creases, such as the back of a hand, reaches about 1. */
const VISIBLE_DEPTH = 1.6;
/** Needed where a line may be absent, so that a minor wrinkle is not reported in its place. */
const DISTINCT_DEPTH = 3;
/** The heart line is weaker proof of bare skin, because a glove also folds along it. */
const HEART_LINE_WEIGHT = 0.6;

interface PalmMeasurements {
  side: 'left' | 'right';
  shape: HandShape;
  lineTraits: LineTraits;
  /** Points are fractions of the photo's width and height. Only clear lines are included. */
  overlay: {
    aspectRatio: number;
    lines: Partial<Record<LineName, Point[]>>;
    palaces: Record<PalaceName, Point>;
  };
}

type PalmAnalysis =
  | ({ status: 'measured' } & PalmMeasurements)
  | { status: 'no_subject'; reason?: QualityFault | PoseFault | 'lines_unclear' };

/** A palm needs two of its three main lines, one of them distinct. */
function hasMainLines({ heart, head, life }: Record<LineName, TracedLine>): boolean {
  const visibleCount = [heart, head, life].filter(({ depth }) => depth >= VISIBLE_DEPTH).length;
  const bestDepth = Math.max(heart.depth * HEART_LINE_WEIGHT, head.depth, life.depth);
  return visibleCount >= 2 && bestDepth >= DISTINCT_DEPTH;
}

export function analyzePalm(models: Models, photo: Raster): PalmAnalysis {
  const qualityFault = findQualityFault(photo);
  if (qualityFault) return { status: 'no_subject', reason: qualityFault };
  const hand = findHand(models, photo);
  if (!hand) return { status: 'no_subject' };
  const poseFault = findPoseFault(hand);
  if (poseFault) return { status: 'no_subject', reason: poseFault };

  const transform = fitTemplate(hand.landmarks);
  const lines = traceLines(createCreaseMap(warpRaster(photo, transform, TEMPLATE_SIZE)));
  if (!hasMainLines(lines)) return { status: 'no_subject', reason: 'lines_unclear' };

  function mapToPhoto(point: Point): Point {
    const { x, y } = applyAffine(transform, point);
    return { x: Number((x / photo.width).toFixed(4)), y: Number((y / photo.height).toFixed(4)) };
  }
  const clearNames = LINE_NAMES.filter(
    (name) => lines[name].depth >= (name === 'fate' ? DISTINCT_DEPTH : VISIBLE_DEPTH),
  );
  return {
    status: 'measured',
    side: getPalmSide(hand),
    shape: suggestHandShape(hand),
    lineTraits: classifyLines(
      Object.fromEntries(clearNames.map((name) => [name, lines[name].points])),
    ),
    overlay: {
      aspectRatio: photo.width / photo.height,
      lines: Object.fromEntries(
        clearNames.map((name) => [name, lines[name].points.map(mapToPhoto)]),
      ),
      palaces: mapPalaces(mapToPhoto),
    },
  };
}
