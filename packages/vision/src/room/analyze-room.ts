import type { Models } from '../models';
import { findQualityFault, type QualityFault } from '../photo-quality';
import { stretchRaster, type Raster } from '../raster';
import { measureClutter, type Clutter } from './clutter';
import type { CocoClass } from './coco-classes';
import {
  detectObjects,
  DETECTOR_SIZE,
  getArea,
  mergeDetections,
  type Box,
  type Detection,
} from './detect-objects';
import { measurePalette, type Palette } from './palette';
import { hasRoomFurniture, isPortrait } from './room-check';
import { hasOpenSky, hasPlainBackdrop } from './surroundings';

const THUMBNAIL_SIZE = 104;
/** Stricter than the room check, because an item is marked on the photo and advised on. */
const ITEM = { minScore: 0.4, minArea: 0.003 };

type Furnishing =
  'bed' | 'sofa' | 'chair' | 'table' | 'screen' | 'plant' | 'stove' | 'sink' | 'fridge' | 'toilet';

const FURNISHINGS_BY_CLASS: Partial<Record<CocoClass, Furnishing>> = {
  bed: 'bed',
  couch: 'sofa',
  chair: 'chair',
  'dining table': 'table',
  tv: 'screen',
  laptop: 'screen',
  'potted plant': 'plant',
  oven: 'stove',
  sink: 'sink',
  refrigerator: 'fridge',
  toilet: 'toilet',
};

interface RoomItem {
  furnishing: Furnishing;
  box: Box;
}

interface RoomMeasurements {
  aspectRatio: number;
  /** False both for an empty room and for a scene that is no room. */
  isFurnishedRoom: boolean;
  /** The most confident item of each kind. */
  items: RoomItem[];
  palette: Palette;
  clutter: Clutter;
}

type RoomAnalysis =
  | { status: 'measured'; contents: RoomMeasurements }
  | { status: 'no_subject'; reason?: QualityFault };

function selectItems(objects: readonly Detection[]): RoomItem[] {
  const items = new Map<Furnishing, RoomItem>();
  for (const { label, score, box } of objects) {
    const furnishing = FURNISHINGS_BY_CLASS[label];
    if (!furnishing || items.has(furnishing)) continue;
    if (score >= ITEM.minScore && getArea(box) >= ITEM.minArea)
      items.set(furnishing, { furnishing, box });
  }
  return [...items.values()];
}

/** Reports `no_subject` only on evidence of another subject, never for a lack of furniture. */
export function analyzeRoom(models: Models, photo: Raster): RoomAnalysis {
  const qualityFault = findQualityFault(photo);
  if (qualityFault) return { status: 'no_subject', reason: qualityFault };

  const square = stretchRaster(photo, DETECTOR_SIZE);
  const detections = detectObjects(models, square);
  if (isPortrait(detections)) return { status: 'no_subject' };

  const objects = mergeDetections(detections);
  const thumbnail = stretchRaster(square, THUMBNAIL_SIZE);
  return {
    status: 'measured',
    contents: {
      aspectRatio: photo.width / photo.height,
      isFurnishedRoom:
        hasRoomFurniture(objects) && !hasPlainBackdrop(thumbnail) && !hasOpenSky(thumbnail),
      items: selectItems(objects),
      palette: measurePalette(thumbnail),
      clutter: measureClutter(square),
    },
  };
}
