import type { Side } from '../geometry';
import type { FurnitureKind, OpeningKind, PlanRoomType } from '../plan';

export const PLAN_TEMPLATES = [
  'studio',
  'one_bedroom',
  'two_bedroom',
  'three_bedroom',
  'l_shaped',
  'empty',
] as const;
export type PlanTemplate = (typeof PLAN_TEMPLATES)[number];

/** A room with its contents, in centimetres. Furniture is positioned from the room's top left. */
export interface RoomSpec {
  type: PlanRoomType;
  rect: [x: number, y: number, width: number, height: number];
  openings?: [kind: OpeningKind, side: Side, offset: number, width: number][];
  furniture?: [kind: FurnitureKind, x: number, y: number, backSide: Side, width?: number][];
}

/** Every template has its front door at the bottom of the drawing. */
// prettier-ignore
export const TEMPLATE_ROOMS: Record<PlanTemplate, RoomSpec[]> = {
  studio: [
    { type: 'living_room', rect: [0, 0, 620, 420],
      openings: [['window', 'top', 60, 140], ['window', 'top', 420, 140]],
      furniture: [['bed', 0, 110, 'left'], ['desk', 430, 0, 'top'], ['sofa', 530, 200, 'right']] },
    { type: 'kitchen', rect: [0, 420, 250, 220],
      openings: [['archway', 'right', 20, 100]],
      furniture: [['stove', 0, 40, 'left'], ['sink', 130, 160, 'bottom']] },
    { type: 'hall', rect: [250, 420, 160, 220],
      openings: [['front_door', 'bottom', 30, 90], ['archway', 'top', 20, 120]] },
    { type: 'bathroom', rect: [410, 420, 210, 220],
      openings: [['door', 'left', 130, 70]],
      furniture: [['bath', 140, 20, 'right']] },
  ],
  one_bedroom: [
    { type: 'living_room', rect: [0, 0, 420, 460],
      openings: [['window', 'top', 60, 160], ['window', 'left', 40, 100]],
      furniture: [['sofa', 0, 220, 'left'], ['desk', 280, 0, 'top']] },
    { type: 'bedroom', rect: [420, 0, 340, 460],
      openings: [['door', 'left', 360, 80], ['window', 'top', 110, 120]],
      furniture: [['bed', 100, 0, 'top'], ['wardrobe', 210, 400, 'bottom']] },
    { type: 'kitchen', rect: [0, 460, 260, 240],
      openings: [['archway', 'top', 120, 120], ['window', 'bottom', 130, 100]],
      furniture: [['stove', 0, 50, 'left'], ['sink', 150, 180, 'bottom']] },
    { type: 'hall', rect: [260, 460, 260, 240],
      openings: [['front_door', 'bottom', 40, 90], ['archway', 'top', 20, 120]] },
    { type: 'bathroom', rect: [520, 460, 240, 240],
      openings: [['door', 'left', 20, 70]],
      furniture: [['bath', 170, 40, 'right']] },
  ],
  two_bedroom: [
    { type: 'living_room', rect: [0, 0, 500, 440],
      openings: [['window', 'top', 60, 140], ['window', 'left', 40, 100]],
      furniture: [['sofa', 0, 210, 'left'], ['desk', 330, 0, 'top']] },
    { type: 'bedroom', rect: [500, 0, 380, 440],
      openings: [['door', 'left', 340, 80], ['window', 'top', 130, 120]],
      furniture: [['bed', 120, 0, 'top'], ['wardrobe', 250, 380, 'bottom']] },
    { type: 'bedroom', rect: [0, 440, 340, 400],
      openings: [['door', 'right', 20, 80], ['window', 'bottom', 170, 120]],
      furniture: [['bed', 0, 200, 'bottom', 100], ['desk', 200, 340, 'bottom']] },
    { type: 'hall', rect: [340, 440, 160, 400],
      openings: [['front_door', 'bottom', 30, 90], ['archway', 'top', 20, 120]] },
    { type: 'bathroom', rect: [500, 440, 380, 180],
      openings: [['door', 'left', 100, 70]],
      furniture: [['bath', 200, 0, 'top']] },
    { type: 'kitchen', rect: [500, 620, 380, 220],
      openings: [['archway', 'left', 20, 90], ['window', 'right', 60, 100]],
      furniture: [['stove', 130, 160, 'bottom'], ['sink', 320, 80, 'right']] },
  ],
  three_bedroom: [
    { type: 'bedroom', rect: [0, 0, 400, 400],
      openings: [['door', 'bottom', 300, 80], ['window', 'top', 140, 120]],
      furniture: [['bed', 130, 0, 'top'], ['wardrobe', 10, 340, 'bottom']] },
    { type: 'living_room', rect: [0, 520, 520, 440],
      openings: [['archway', 'top', 260, 220], ['window', 'bottom', 60, 160], ['front_door', 'bottom', 400, 90]],
      furniture: [['sofa', 0, 200, 'left'], ['desk', 60, 0, 'top']] },
    { type: 'bedroom', rect: [400, 0, 300, 400],
      openings: [['door', 'bottom', 200, 80], ['window', 'top', 150, 120]],
      furniture: [['bed', 0, 0, 'top', 100], ['desk', 170, 0, 'top']] },
    { type: 'bedroom', rect: [700, 0, 320, 400],
      openings: [['door', 'bottom', 10, 80], ['window', 'top', 50, 120]],
      furniture: [['bed', 220, 0, 'top', 100], ['wardrobe', 190, 340, 'bottom']] },
    { type: 'storage', rect: [0, 400, 220, 120], openings: [['door', 'right', 20, 70]] },
    { type: 'hall', rect: [220, 400, 580, 120] },
    { type: 'bathroom', rect: [800, 400, 220, 260],
      openings: [['door', 'left', 30, 70]],
      furniture: [['bath', 150, 70, 'right']] },
    { type: 'dining_room', rect: [520, 520, 280, 440],
      openings: [['archway', 'left', 60, 200], ['window', 'bottom', 80, 120]],
      furniture: [['table', 90, 250, 'top']] },
    { type: 'kitchen', rect: [800, 660, 220, 300],
      openings: [['archway', 'left', 10, 90], ['window', 'bottom', 30, 100]],
      furniture: [['stove', 160, 110, 'right'], ['sink', 50, 240, 'bottom']] },
  ],
  l_shaped: [
    { type: 'bedroom', rect: [0, 0, 400, 400],
      openings: [['door', 'bottom', 300, 80], ['window', 'top', 140, 120]],
      furniture: [['bed', 130, 0, 'top'], ['wardrobe', 10, 340, 'bottom']] },
    { type: 'bathroom', rect: [0, 400, 260, 200],
      openings: [['door', 'right', 110, 70]],
      furniture: [['bath', 0, 10, 'left']] },
    { type: 'kitchen', rect: [0, 600, 260, 260],
      openings: [['archway', 'right', 20, 100], ['window', 'left', 60, 100]],
      furniture: [['stove', 150, 200, 'bottom'], ['sink', 0, 80, 'left']] },
    { type: 'hall', rect: [260, 400, 140, 460], openings: [['front_door', 'bottom', 20, 90]] },
    { type: 'living_room', rect: [400, 400, 500, 460],
      openings: [['archway', 'left', 200, 140], ['window', 'top', 280, 160], ['window', 'right', 280, 120]],
      furniture: [['sofa', 170, 370, 'bottom'], ['desk', 300, 0, 'top']] },
    { type: 'study', rect: [400, 0, 220, 400],
      openings: [['door', 'bottom', 20, 80], ['window', 'right', 200, 120]],
      furniture: [['desk', 50, 0, 'top']] },
  ],
  empty: [],
};
