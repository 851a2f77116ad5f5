import type { Sector } from '../../../directions';
import { getCenter, getGap, type Rect } from '../../geometry';
import type { Furniture } from '../../plan';
import { getSectorAt } from '../../sector-grid';
import { getFootprint } from '../../shapes';
import { isAligned } from '../lines';
import type { RoomContext } from '../room-context';
import { findDoorwayOnto, findUnbackedEdge, getFrontFace, type PieceCheck } from './piece-check';

function findSink(
  { furniture }: RoomContext,
  filter: (sink: Furniture) => boolean,
): Rect | undefined {
  const sink = furniture.find((piece) => piece.kind === 'sink' && filter(piece));
  return sink && getFootprint(sink);
}

function createSectorCheck(sector: Sector): PieceCheck['findCause'] {
  return (stove, _context, grid) => {
    const footprint = getFootprint(stove);
    return getSectorAt(grid, getCenter(footprint)) === sector ? footprint : undefined;
  };
}

export const STOVE_CHECKS: PieceCheck[] = [
  {
    check: 'fire_faces_water',
    findCause: (stove, context) =>
      findSink(context, (sink) =>
        isAligned(getFrontFace(stove), getFrontFace(sink), 150, context.blockers),
      ),
  },
  {
    check: 'fire_beside_water',
    findCause: (stove, context) =>
      findSink(context, (sink) => getGap(getFootprint(stove), getFootprint(sink)) < 60),
  },
  {
    check: 'unsupported_stove',
    findCause: (stove, context) =>
      findUnbackedEdge(getFootprint(stove), stove.backSide, 30, context),
  },
  {
    check: 'door_onto_stove',
    findCause: (stove, context) =>
      findDoorwayOnto(
        getFootprint(stove),
        300,
        context,
        ({ opening, adjacentRoom }) => opening.kind === 'door' && adjacentRoom !== undefined,
      ),
  },
  { check: 'central_stove', findCause: createSectorCheck('C') },
  { check: 'northwest_stove', findCause: createSectorCheck('NW') },
];
