import { clamp } from '@fsf/metaphysics';
import {
  containsRect,
  getBounds,
  getCenter,
  inflateRect,
  type Point,
  type Rect,
  type Room,
} from '@fsf/metaphysics/home';
import { useMemo, useState } from 'react';

import {
  anchorViewport,
  fitViewport,
  type Size,
  type Viewport,
} from '../../../ui/floor-plan/viewport';

const PADDING = 24;
/** The least that the view shows, in centimetres, so that a first room has space around it. */
const MIN_FRAME_SIZE = 600;
const POINT_SIZE_RANGE = { min: 0.5, max: 40 };

function getFrame(rooms: readonly Room[]): Rect {
  const bounds = getBounds(rooms);
  return getBounds([
    bounds,
    inflateRect({ ...getCenter(bounds), width: 0, height: 0 }, MIN_FRAME_SIZE / 2),
  ]);
}

export function getVisibleArea({ x, y, pointSize }: Viewport, size: Size): Rect {
  return { x, y, width: size.width * pointSize, height: size.height * pointSize };
}

/** Magnifies `viewport` by `scale`, and shows `planPoint` at `viewPoint`. */
export function zoomViewport(
  viewport: Viewport,
  scale: number,
  planPoint: Point,
  viewPoint: Point,
): Viewport {
  return anchorViewport(
    planPoint,
    viewPoint,
    clamp(viewport.pointSize / scale, POINT_SIZE_RANGE.min, POINT_SIZE_RANGE.max),
  );
}

/** Fits the plan, and refits only when a room leaves the view. A pinch or pan takes over until `fitPlan`. */
export function useViewport(rooms: readonly Room[], size: Size) {
  const [frame, setFrame] = useState(() => getFrame(rooms));
  const [customViewport, setViewport] = useState<Viewport>();
  const fittedViewport = useMemo(() => fitViewport(frame, size, PADDING), [frame, size]);
  const visibleArea = getVisibleArea(fittedViewport, size);
  if (
    !containsRect(frame, getFrame(rooms)) &&
    !rooms.every((room) => containsRect(visibleArea, room))
  ) {
    setFrame(getFrame(rooms));
  }

  const viewport = customViewport ?? fittedViewport;

  function zoomBy(scale: number, center = getCenter(getVisibleArea(viewport, size))) {
    setViewport(zoomViewport(viewport, scale, center, { x: size.width / 2, y: size.height / 2 }));
  }

  function fitPlan() {
    setFrame(getFrame(rooms));
    setViewport(undefined);
  }

  function revealArea(area: Rect) {
    if (!containsRect(getVisibleArea(viewport, size), area)) fitPlan();
  }

  return { viewport, setViewport, zoomBy, fitPlan, revealArea };
}
