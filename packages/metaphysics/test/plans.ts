import { getItemAt } from '../src/cycle';
import {
  CLOCKWISE_SIDE,
  EDGE_AXIS,
  getFootprint,
  getRoom,
  type FloorPlan,
  type Furniture,
  type FurnitureKind,
  type Rect,
} from '../src/home';
import { analyzeHome, type HomeAnalysis, type Resident } from '../src/home/advice';
import {
  addResident,
  createLayout,
  createPlan,
  createTemplateLayout,
  type PlanTemplate,
  type RoomSpec,
} from '../src/home/editing';

const COUPLE: Resident[] = [
  { id: 'profile', kua: 1 },
  { id: 'partner', kua: 8 },
];

/** By default the bottom of the drawing faces north, so south is at the top and east on the left. */
export function buildPlan(source: PlanTemplate | RoomSpec[], facingDegrees = 0): FloorPlan {
  const layout = Array.isArray(source) ? createLayout(source) : createTemplateLayout(source);
  return createPlan(layout, {
    degrees: facingDegrees,
    side: 'bottom',
    basis: 'door',
    isEstimate: false,
  });
}

export function buildCouplePlan(source: PlanTemplate | RoomSpec[], facingDegrees = 0): FloorPlan {
  return addResident(buildPlan(source, facingDegrees), 'partner');
}

/** The seeker is Kua 1 and the partner Kua 8; the Chinese year is 2026. */
export function analyzePlan(plan: FloorPlan): HomeAnalysis {
  return analyzeHome(
    plan,
    COUPLE.filter(({ id }) => plan.residentIds.includes(id)),
    2026,
  );
}

export function getPiece(plan: FloorPlan, kind: FurnitureKind, index = 0): Furniture {
  return getItemAt(
    plan.furniture.filter((piece) => piece.kind === kind),
    index,
  );
}

function rotateRect({ x, y, width, height }: Rect): Rect {
  return { x: 0 - y - height, y: x, width: height, height: width };
}

export function rotatePiece(piece: Furniture): Furniture {
  const { x, y } = rotateRect(getFootprint(piece));
  return { ...piece, x, y, backSide: CLOCKWISE_SIDE[piece.backSide] };
}

/** Turns the drawing a quarter turn clockwise, together with its north. */
export function rotatePlan(plan: FloorPlan): FloorPlan {
  return {
    ...plan,
    facing: { ...plan.facing, side: CLOCKWISE_SIDE[plan.facing.side] },
    rooms: plan.rooms.map((room) => ({ ...room, ...rotateRect(room) })),
    furniture: plan.furniture.map(rotatePiece),
    openings: plan.openings.map((opening) => {
      const side = CLOCKWISE_SIDE[opening.side];
      if (EDGE_AXIS[opening.side] === 'x') return { ...opening, side };
      const offset = getRoom(plan, opening.roomId).height - opening.offset - opening.width;
      return { ...opening, side, offset, hinge: opening.hinge === 'start' ? 'end' : 'start' };
    }),
  };
}
