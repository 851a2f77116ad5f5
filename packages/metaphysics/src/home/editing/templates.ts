import { EDGE_AXIS, getLength } from '../geometry';
import { SEEKER_RESIDENT_ID, type Facing, type FloorPlan, type Layout } from '../plan';
import { DEFAULT_FURNITURE_SIZES } from './edit-furniture';
import { addResident } from './household';
import { getNextItemId } from './items';
import { TEMPLATE_ROOMS, type PlanTemplate, type RoomSpec } from './template-layouts';

export function createLayout(specs: readonly RoomSpec[]): Layout {
  const layout: Layout = { rooms: [], openings: [], furniture: [] };
  for (const { type, rect, openings = [], furniture = [] } of specs) {
    const room = {
      id: getNextItemId(layout),
      type,
      x: rect[0],
      y: rect[1],
      width: rect[2],
      height: rect[3],
    };
    layout.rooms.push(room);
    for (const [kind, side, offset, width] of openings) {
      // A door hinges at the nearer corner, so that it opens against a wall.
      const hinge = 2 * offset + width <= getLength(room, EDGE_AXIS[side]) ? 'start' : 'end';
      layout.openings.push({
        id: getNextItemId(layout),
        kind,
        roomId: room.id,
        side,
        offset,
        width,
        hinge,
      });
    }
    for (const [kind, x, y, backSide, width = DEFAULT_FURNITURE_SIZES[kind].width] of furniture) {
      layout.furniture.push({
        id: getNextItemId(layout),
        kind,
        roomId: room.id,
        x: room.x + x,
        y: room.y + y,
        width,
        depth: DEFAULT_FURNITURE_SIZES[kind].depth,
        backSide,
        userIds: [],
      });
    }
  }
  return layout;
}

export function createTemplateLayout(template: PlanTemplate): Layout {
  return createLayout(TEMPLATE_ROOMS[template]);
}

/** A new plan whose only resident is the seeker. */
export function createPlan(layout: Layout, facing: Facing): FloorPlan {
  return addResident(
    { ...layout, facing, periodBasis: 'completion', residentIds: [], unit: 'meters' },
    SEEKER_RESIDENT_ID,
  );
}
