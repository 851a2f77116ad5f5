import type { LayoutCheck } from '@fsf/metaphysics/home/advice';

interface LayoutCheckLore {
  observation: string;
  reason: string;
  remedy: string;
}

export const LAYOUT_CHECK_LORE: Record<LayoutCheck, LayoutCheckLore> = {
  door_onto_bed: {
    observation: 'The door opens straight onto the bed',
    reason:
      'Light, noise and draughts travel in a line from a doorway, and the bed lies in that line.',
    remedy: 'Slide the bed aside, or close the door at night.',
  },
  unsupported_headboard: {
    observation: 'The headboard has no solid wall behind it',
    reason:
      'Tradition wants a mountain at your back. Indoors, that is a plain wall within 15 cm of the headboard.',
    remedy: 'Push the headboard against a solid wall.',
  },
  straight_through: {
    observation: 'The front door lines up with a way out',
    reason:
      'Qi that enters is said to run straight out of the opposite window or door, without settling.',
    remedy: 'Lower the blind, or move a bookcase into the line while keeping the way clear.',
  },
  head_under_window: {
    observation: 'The headboard is under a window',
    reason: 'Glass lets in cold, light and street noise just where your head needs shelter.',
    remedy: 'Move the bed to another wall, or draw the curtains fully at night.',
  },
  mirror_on_bed: {
    observation: 'A mirror reflects the bed',
    reason:
      'From the pillow you can see the bed in it, and movement caught in a mirror is said to unsettle sleep.',
    remedy: 'Turn the mirror away, or cover it at night.',
  },
  stove_behind_head: {
    observation: 'The stove is behind the headboard',
    reason:
      'Only a wall separates your head from the home’s strongest Fire, with its heat and clatter.',
    remedy: 'Shift the bed along the wall, or to another one.',
  },
  bathroom_onto_bed: {
    observation: 'A bathroom door opens onto the bed',
    reason: 'Damp air and night-time light come straight from that door to the bed.',
    remedy: 'Keep the bathroom door and the lid closed.',
  },
  exposed_stove: {
    observation: 'The stove can be seen from the front door',
    reason:
      'The stove stands for what feeds the household, and tradition keeps it out of a caller’s view.',
    remedy: 'Add a screen or a tall plant near the entrance, clear of the way out.',
  },
  central_bathroom: {
    observation: 'A bathroom is at the centre of the home',
    reason:
      'The centre belongs to Earth and steadies the other sectors. Running water is said to wear it away.',
    remedy: 'Keep it dry and aired, with the door closed.',
  },
  entrance_faces_bathroom: {
    observation: 'The front door faces a bathroom door',
    reason: 'The first thing that arriving qi meets is a room made for draining things away.',
    remedy: 'Keep the bathroom door shut.',
  },
  blind_bed: {
    observation: 'The door can’t be seen from the pillow',
    reason: 'Most people rest more easily when they can see who comes in without turning round.',
    remedy: 'Move the bed diagonally opposite the door.',
  },
  back_to_door: {
    observation: 'The door can’t be seen from the desk',
    reason: 'With the entrance out of sight, part of your attention stays on what is behind you.',
    remedy: 'Turn the desk so that the door is in view.',
  },
  bathroom_behind_head: {
    observation: 'A bathroom is behind the headboard',
    reason: 'Pipes carry sound and damp, so tradition counts this wall as poor support.',
    remedy: 'Move the bed to another wall, or pad the headboard.',
  },
  fire_faces_water: {
    observation: 'The stove faces the sink',
    reason:
      'Fire and Water meet head-on across a narrow aisle. Wood, whose colour is green, reconciles them.',
    remedy: 'Lay a non-slip green mat between them.',
  },
  fire_beside_water: {
    observation: 'The stove is right beside the sink',
    reason:
      'Fire and Water are less than 60 cm apart. A little Wood between them reconciles the two.',
    remedy: 'Keep a pot of herbs at the sink end, away from the heat.',
  },
  unsupported_stove: {
    observation: 'The stove has no solid wall behind it',
    reason: 'A window or open floor behind a stove lets draughts scatter its heat.',
    remedy: 'Stop draughts while you cook, and run the extractor.',
  },
  door_onto_stove: {
    observation: 'A door opens straight onto the stove',
    reason: 'Traffic and draughts from the doorway run at the cook and the flame.',
    remedy: 'Close that door while you cook.',
  },
  central_stove: {
    observation: 'The stove is at the centre of the home',
    reason: 'The centre is meant to be still, and Fire stirs it. Earth absorbs the excess.',
    remedy: 'Bring out your earthenware, and move red things elsewhere.',
  },
  northwest_stove: {
    observation: 'The stove is in the north-west',
    reason:
      'Tradition calls this Fire at Heaven’s Gate: the north-west is Metal, which Fire melts. Earth stands between them.',
    remedy: 'Add some yellow ceramics to the kitchen.',
  },
  bathroom_faces_room: {
    observation: 'A bathroom door faces this room’s door',
    reason:
      'The two doors line up closely, so damp air passes straight into a room for sleep or food.',
    remedy: 'Keep one of the two doors shut.',
  },
  missing_corner: {
    observation: 'Part of this sector is missing',
    reason:
      'Over a third of the sector lies outside your walls, so its life area has less room. Some schools give this no weight.',
    remedy: 'Light the wall beside the gap with a lamp.',
  },
  unsupported_chair: {
    observation: 'The desk chair has no wall behind it',
    reason:
      'A solid wall close behind you is the indoor mountain: nothing can approach from there.',
    remedy: 'Turn the desk so that a wall is behind you, or use a high-backed chair.',
  },
  bed_in_current: {
    observation: 'A pillow lies between the door and a window',
    reason: 'Air moves from door to window, and that current passes over your head.',
    remedy: 'Shift the bed out of the line, or draw the curtains at night.',
  },
  mirror_faces_entrance: {
    observation: 'A mirror faces the front door',
    reason: 'It is said to turn arriving qi straight back out.',
    remedy: 'Rehang the mirror on a side wall.',
  },
  entrance_faces_bedroom: {
    observation: 'The front door faces a bedroom door',
    reason: 'The most public door looks straight into the most private room.',
    remedy: 'Hang a light curtain over the bedroom door.',
  },
  floating_sofa: {
    observation: 'The sofa has no solid wall behind it',
    reason: 'People settle more readily in a seat with something solid at its back.',
    remedy: 'Put a low cabinet behind the sofa.',
  },
  door_onto_seat: {
    observation: 'A door opens straight onto a seat',
    reason: 'Whoever sits there takes the draught and the bustle from the doorway.',
    remedy: 'Slide the seat out of the door’s line.',
  },
  pointing_corner: {
    observation: 'A wall corner points at a pillow or seat',
    reason:
      'A sharp edge aimed at where you rest is called a hidden arrow. Anything soft blunts it.',
    remedy: 'Stand a plant at that corner.',
  },
  one_sided_bed: {
    observation: 'The double bed is hemmed in on one side',
    reason: 'With less than 45 cm on one side, one sleeper has to climb over the other.',
    remedy: 'Move the bed so that both sides are free.',
  },
  cramped_entrance: {
    observation: 'The entrance is cramped',
    reason: 'Tradition wants an open space inside the front door, where qi and people can pause.',
    remedy: 'Clear the floor by the door, and keep it well lit.',
  },
};
