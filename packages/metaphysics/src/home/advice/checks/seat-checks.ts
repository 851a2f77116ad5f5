import {
  CLOCKWISE_SIDE,
  OPPOSITE_SIDE,
  getCenter,
  translateToward,
  type Point,
  type Rect,
} from '../../geometry';
import type { Furniture } from '../../plan';
import { getDeskChair, getFootprint, hasDoorLeaf } from '../../shapes';
import type { RoomContext } from '../room-context';
import { findDoorwayOnto, findUnbackedEdge, type PieceCheck } from './piece-check';
import { findPointingCorner, findUnseenEntrance } from './sight';

function findDoorOntoSeat(seat: Rect, context: RoomContext): Rect | undefined {
  return findDoorwayOnto(seat, 300, context, ({ opening }) => hasDoorLeaf(opening));
}

function getSofaSeats(sofa: Furniture): Point[] {
  const center = getCenter(getFootprint(sofa));
  return [-1, 0, 1].map((index) =>
    translateToward(center, CLOCKWISE_SIDE[sofa.backSide], (index * sofa.width) / 4),
  );
}

export const DESK_CHECKS: PieceCheck[] = [
  {
    check: 'back_to_door',
    findCause: (desk, context) =>
      findUnseenEntrance([getCenter(getDeskChair(desk))], desk.backSide, context),
  },
  {
    check: 'unsupported_chair',
    findCause: (desk, context) =>
      findUnbackedEdge(getDeskChair(desk), OPPOSITE_SIDE[desk.backSide], 120, context),
  },
  {
    check: 'door_onto_seat',
    findCause: (desk, context) => findDoorOntoSeat(getDeskChair(desk), context),
  },
  {
    check: 'pointing_corner',
    findCause: (desk, context) => findPointingCorner([getCenter(getDeskChair(desk))], context),
  },
];

export const SOFA_CHECKS: PieceCheck[] = [
  {
    check: 'floating_sofa',
    findCause: (sofa, context) => findUnbackedEdge(getFootprint(sofa), sofa.backSide, 40, context),
  },
  {
    check: 'door_onto_seat',
    findCause: (sofa, context) => findDoorOntoSeat(getFootprint(sofa), context),
  },
  {
    check: 'pointing_corner',
    findCause: (sofa, context) => findPointingCorner(getSofaSeats(sofa), context),
  },
];
