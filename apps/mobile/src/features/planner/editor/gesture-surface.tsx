import { getRoom, type FloorPlan, type Point } from '@fsf/metaphysics/home';
import { findItem, moveItem, moveWall } from '@fsf/metaphysics/home/editing';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '../../../services';
import { anchorViewport, convertToPlanPoint, type Viewport } from '../../../ui/floor-plan/viewport';
import { findHit, type Hit } from './hit-test';
import { zoomViewport } from './use-viewport';

// Distances in screen points.
const MIN_DRAG_DISTANCE = 6;
const WALL_SNAP_DISTANCE = 8;

interface GestureStart {
  viewport: Viewport;
  /** The plan point under the finger, or between the two fingers. */
  point: Point;
}

interface Drag extends GestureStart {
  hit: Hit | undefined;
  draft: FloorPlan;
}

type Props = {
  plan: FloorPlan;
  viewport: Viewport;
  selectedId: string | undefined;
  onSelect: (itemId: string | undefined) => void;
  /** Receives the plan as it would be if the finger lifted now, and undefined when the drag ends. */
  onPreview: (draft: FloorPlan | undefined) => void;
  onEdit: (plan: FloorPlan) => void;
  onViewportChange: (viewport: Viewport) => void;
};

function applyDrag(
  plan: FloorPlan,
  { itemId, handle }: Hit,
  delta: Point,
  snapDistance: number,
): FloorPlan {
  const item = findItem(plan, itemId);
  if (!item) return plan;
  return handle
    ? moveWall(plan, getRoom(plan, itemId), handle, delta, snapDistance)
    : moveItem(plan, item, delta, snapDistance);
}

function hasItemChanged(before: FloorPlan, after: FloorPlan, { itemId }: Hit): boolean {
  return JSON.stringify(findItem(before, itemId)) !== JSON.stringify(findItem(after, itemId));
}

/**
 * A transparent layer over the drawing. A tap selects, one finger drags an item or the empty page,
 * and two fingers zoom and pan. Callbacks run on the JS thread, where the layout rules are.
 */
export const GestureSurface = memo(function GestureSurface({
  plan,
  viewport,
  selectedId,
  onSelect,
  onPreview,
  onEdit,
  onViewportChange,
}: Props) {
  const { haptics } = useServices().device;
  const dragRef = useRef<Drag>(undefined);
  const pinchRef = useRef<GestureStart & { scale: number }>(undefined);

  function findHitAt(touch: Point) {
    return findHit(plan, selectedId, convertToPlanPoint(viewport, touch), viewport.pointSize);
  }

  // The hit is taken at touch-down: by the time a pan activates, the finger has left a thin wall.
  function beginDrag(touch: Point) {
    dragRef.current = {
      viewport,
      point: convertToPlanPoint(viewport, touch),
      hit: findHitAt(touch),
      draft: plan,
    };
  }

  function selectDraggedItem() {
    const hit = dragRef.current?.hit;
    if (!hit) return;
    onSelect(hit.itemId);
    haptics.playEffect('selection');
  }

  function updateDrag(touch: Point) {
    const drag = dragRef.current;
    if (!drag) return;
    const { pointSize } = drag.viewport;
    if (!drag.hit) return onViewportChange(anchorViewport(drag.point, touch, pointSize));

    const point = convertToPlanPoint(drag.viewport, touch);
    const delta = { x: point.x - drag.point.x, y: point.y - drag.point.y };
    const draft = applyDrag(plan, drag.hit, delta, WALL_SNAP_DISTANCE * pointSize);
    if (!hasItemChanged(drag.draft, draft, drag.hit)) return;
    drag.draft = draft;
    onPreview(draft);
  }

  function endDrag(isCompleted: boolean) {
    const drag = dragRef.current;
    dragRef.current = undefined;
    if (isCompleted && drag?.hit) onEdit(drag.draft);
    onPreview(undefined);
  }

  /** Serves the pinch and the two-finger pan, either of which may activate first. */
  function updatePinch(focalPoint: Point, pointerCount: number, scale?: number) {
    // When one finger lifts, the focal point jumps to the other.
    if (pointerCount < 2) return;
    if (!pinchRef.current) {
      // The first finger may already have picked something up.
      endDrag(false);
      pinchRef.current = { viewport, point: convertToPlanPoint(viewport, focalPoint), scale: 1 };
    }
    const pinch = pinchRef.current;
    pinch.scale = scale ?? pinch.scale;
    onViewportChange(zoomViewport(pinch.viewport, pinch.scale, pinch.point, focalPoint));
  }

  function endPinch() {
    pinchRef.current = undefined;
  }

  const tap = Gesture.Tap()
    .withTestId('plan-tap')
    .runOnJS(true)
    .maxDistance(MIN_DRAG_DISTANCE)
    .onStart((touch) => onSelect(findHitAt(touch)?.itemId));
  const pan = Gesture.Pan()
    .withTestId('plan-pan')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(beginDrag)
    .onStart(selectDraggedItem)
    .onUpdate(updateDrag)
    .onFinalize((_event, isCompleted) => endDrag(isCompleted));
  const pinch = Gesture.Pinch()
    .withTestId('plan-pinch')
    .runOnJS(true)
    .onUpdate(({ focalX, focalY, numberOfPointers, scale }) =>
      updatePinch({ x: focalX, y: focalY }, numberOfPointers, scale),
    )
    .onEnd(endPinch);
  const twoFingerPan = Gesture.Pan()
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .onUpdate((touch) => updatePinch(touch, touch.numberOfPointers))
    .onEnd(endPinch);

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch, twoFingerPan), tap)}>
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label="Plan being edited"
        accessibilityHint="Use Select and the buttons below to edit without dragging"
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
});
