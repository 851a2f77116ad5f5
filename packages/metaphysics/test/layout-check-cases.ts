import type { PlanRoomType } from '../src/home';
import type { LayoutCheck } from '../src/home/advice';
import type { RoomSpec } from '../src/home/editing';

/** A plan with one variable length: `failing` trips the check, and the nearby `passing` does not. */
interface CheckCase {
  failing: number;
  passing: number;
  build: (value: number) => RoomSpec[];
}

function buildRoom(type: PlanRoomType, contents: Omit<RoomSpec, 'type' | 'rect'>): RoomSpec {
  return { type, rect: [0, 0, 400, 400], ...contents };
}

function buildHall(contents: Pick<RoomSpec, 'furniture'> = {}): RoomSpec {
  return buildRoom('hall', { openings: [['front_door', 'bottom', 100, 90]], ...contents });
}

// prettier-ignore
export const CHECK_CASES: Record<LayoutCheck, CheckCase> = {
  door_onto_bed: { failing: 70, passing: 71, build: (x) => [
    buildRoom('bedroom', { openings: [['door', 'bottom', 10, 80]], furniture: [['bed', x, 0, 'top']] })] },
  unsupported_headboard: { failing: 16, passing: 15, build: (y) => [
    buildRoom('bedroom', { furniture: [['bed', 100, y, 'top']] })] },
  straight_through: { failing: 145, passing: 146, build: (offset) => [
    buildHall(),
    { type: 'living_room', rect: [0, -400, 400, 400], openings: [['archway', 'bottom', 50, 250], ['window', 'top', offset, 120]] }] },
  head_under_window: { failing: 220, passing: 221, build: (offset) => [
    buildRoom('bedroom', { openings: [['window', 'top', offset, 120]], furniture: [['bed', 100, 0, 'top']] })] },
  mirror_on_bed: { failing: 137, passing: 138, build: (y) => [
    buildRoom('bedroom', { furniture: [['bed', 100, 0, 'top'], ['mirror', 390, y, 'right']] })] },
  stove_behind_head: { failing: 110, passing: 109, build: (y) => [
    buildRoom('bedroom', { furniture: [['bed', 100, 0, 'top']] }),
    { type: 'kitchen', rect: [0, -200, 400, 200], furniture: [['stove', 150, y, 'bottom']] }] },
  bathroom_onto_bed: { failing: 180, passing: 181, build: (offset) => [
    buildRoom('bedroom', { furniture: [['bed', 100, 0, 'top']] }),
    { type: 'bathroom', rect: [400, 0, 200, 400], openings: [['door', 'left', offset, 70]] }] },
  exposed_stove: { failing: 150, passing: 140, build: (x) => [
    buildHall({ furniture: [['stove', 115, 0, 'top'], ['bookcase', x, 200, 'top']] })] },
  central_bathroom: { failing: 330, passing: 360, build: (x) => [
    { type: 'living_room', rect: [0, 0, 600, 250] },
    { type: 'hall', rect: [0, 250, x, 100] },
    { type: 'bathroom', rect: [x, 250, 100, 100] },
    { type: 'storage', rect: [x + 100, 250, 500 - x, 100] },
    { type: 'bedroom', rect: [0, 350, 600, 250] }] },
  entrance_faces_bathroom: { failing: 150, passing: 151, build: (offset) => [
    buildHall(),
    { type: 'bathroom', rect: [0, -200, 400, 200], openings: [['door', 'bottom', offset, 80]] }] },
  blind_bed: { failing: 49, passing: 47, build: (x) => [
    buildRoom('bedroom', { openings: [['door', 'bottom', 10, 80]], furniture: [['bed', 200, 0, 'top'], ['wardrobe', x, 200, 'top', 100]] })] },
  back_to_door: { failing: 246, passing: 245, build: (offset) => [
    buildRoom('study', { openings: [['door', 'left', offset, 80]], furniture: [['desk', 250, 200, 'top']] })] },
  bathroom_behind_head: { failing: 220, passing: 221, build: (x) => [
    buildRoom('bedroom', { furniture: [['bed', 100, 0, 'top']] }),
    { type: 'bathroom', rect: [x, -200, 200, 200] }] },
  fire_faces_water: { failing: 210, passing: 211, build: (y) => [
    buildRoom('kitchen', { furniture: [['stove', 100, 0, 'top'], ['sink', 100, y, 'bottom']] })] },
  fire_beside_water: { failing: 219, passing: 220, build: (x) => [
    buildRoom('kitchen', { furniture: [['stove', 100, 0, 'top'], ['sink', x, 0, 'top']] })] },
  unsupported_stove: { failing: 147, passing: 148, build: (offset) => [
    buildRoom('kitchen', { openings: [['window', 'top', offset, 120]], furniture: [['stove', 100, 0, 'top']] })] },
  door_onto_stove: { failing: 40, passing: 39, build: (y) => [
    buildRoom('kitchen', { openings: [['door', 'bottom', 100, 80]], furniture: [['stove', 100, y, 'top']] }),
    { type: 'hall', rect: [0, 400, 400, 200] }] },
  central_stove: { failing: 104, passing: 103, build: (x) => [
    buildRoom('kitchen', { furniture: [['stove', x, 170, 'top']] })] },
  northwest_stove: { failing: 237, passing: 236, build: (x) => [
    buildRoom('kitchen', { furniture: [['stove', x, 340, 'bottom']] })] },
  bathroom_faces_room: { failing: 250, passing: 251, build: (hallWidth) => [
    buildRoom('bedroom', { openings: [['door', 'right', 100, 80]] }),
    { type: 'hall', rect: [400, 0, hallWidth, 400] },
    { type: 'bathroom', rect: [400 + hallWidth, 0, 200, 400], openings: [['door', 'left', 100, 80]] }] },
  missing_corner: { failing: 233, passing: 234, build: (width) => [
    { type: 'living_room', rect: [0, 200, 600, 400] },
    { type: 'bedroom', rect: [0, 0, 300, 200] },
    { type: 'study', rect: [300, 0, width, 200] }] },
  unsupported_chair: { failing: 169, passing: 170, build: (y) => [
    buildRoom('study', { furniture: [['desk', 100, y, 'top']] })] },
  bed_in_current: { failing: 20, passing: 40, build: (offset) => [
    buildRoom('bedroom', { openings: [['door', 'left', offset, 80], ['window', 'right', offset, 80]], furniture: [['bed', 150, 0, 'top']] })] },
  mirror_faces_entrance: { failing: 160, passing: 161, build: (x) => [
    buildHall({ furniture: [['mirror', x, 0, 'top']] })] },
  entrance_faces_bedroom: { failing: 150, passing: 151, build: (offset) => [
    buildHall(),
    { type: 'bedroom', rect: [0, -300, 400, 300], openings: [['door', 'bottom', offset, 80]] }] },
  floating_sofa: { failing: 41, passing: 40, build: (y) => [
    buildRoom('living_room', { furniture: [['sofa', 100, y, 'top']] })] },
  door_onto_seat: { failing: 10, passing: 9, build: (y) => [
    buildRoom('living_room', { openings: [['door', 'bottom', 100, 80]], furniture: [['sofa', 100, y, 'top']] })] },
  pointing_corner: { failing: 255, passing: 205, build: (y) => [
    { type: 'bathroom', rect: [0, 0, 200, 200] },
    { type: 'dining_room', rect: [0, 200, 200, 300] },
    { type: 'living_room', rect: [200, 0, 400, 500], openings: [['archway', 'left', 200, 300]], furniture: [['desk', 80, y, 'top']] }] },
  one_sided_bed: { failing: 44, passing: 45, build: (x) => [
    buildRoom('bedroom', { furniture: [['bed', x, 0, 'top']] })] },
  cramped_entrance: { failing: 251, passing: 250, build: (y) => [
    buildHall({ furniture: [['bookcase', 100, y, 'top']] })] },
};
