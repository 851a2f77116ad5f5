import type { PhotoPoint } from '@fsf/contract/images';
import type { PalmFacts } from '@fsf/contract/palm';
import { clamp } from '@fsf/metaphysics';

/** The side of the view, in lengths from the palace Kan at the wrist to Li under the fingers. */
const VIEW_SIDE_IN_PALMS = 1.55;
const QUARTER_TURN = Math.PI / 2;

/** Keeps the view inside the photo, or centers the photo if it is the shorter of the two. */
function clampOffset(offset: number, photoLength: number, viewSide: number): number {
  const limit = Math.max(0, (photoLength - viewSide) / 2);
  return clamp(offset, -limit, limit);
}

/** Frames the palm in a square of `side` points, turned by right angles to put the fingers on top. */
export function getPalmViewport(
  { aspectRatio, palaces: { kan, li } }: PalmFacts['overlay'],
  side: number,
) {
  const axis = { x: (li.x - kan.x) * aspectRatio, y: li.y - kan.y };
  const height = side / (Math.hypot(axis.x, axis.y) * VIEW_SIDE_IN_PALMS);
  const width = height * aspectRatio;
  const angle = -Math.round(Math.atan2(axis.x, -axis.y) / QUARTER_TURN) * QUARTER_TURN;
  const focus = {
    x: clampOffset(((kan.x + li.x) / 2 - 0.5) * width, width, side),
    y: clampOffset(((kan.y + li.y) / 2 - 0.5) * height, height, side),
  };

  function projectPoint(point: PhotoPoint): PhotoPoint {
    const x = (point.x - 0.5) * width - focus.x;
    const y = (point.y - 0.5) * height - focus.y;
    return {
      x: side / 2 + x * Math.cos(angle) - y * Math.sin(angle),
      y: side / 2 + x * Math.sin(angle) + y * Math.cos(angle),
    };
  }

  const photoCenter = projectPoint({ x: 0.5, y: 0.5 });
  const photoStyle = {
    position: 'absolute' as const,
    left: photoCenter.x - width / 2,
    top: photoCenter.y - height / 2,
    width,
    height,
    transform: [{ rotate: `${angle}rad` }],
  };
  return { photoStyle, projectPoint };
}
