export const SEVERITIES = ['high', 'medium', 'low'] as const;
export type Severity = (typeof SEVERITIES)[number];

/** The layout checks, most serious first. `isFree` is true if the remedy needs no purchase. */
export const LAYOUT_CHECKS = {
  door_onto_bed: { severity: 'high', isFree: true },
  unsupported_headboard: { severity: 'high', isFree: true },
  straight_through: { severity: 'high', isFree: true },
  head_under_window: { severity: 'high', isFree: true },
  mirror_on_bed: { severity: 'high', isFree: true },
  stove_behind_head: { severity: 'high', isFree: true },
  bathroom_onto_bed: { severity: 'high', isFree: true },
  exposed_stove: { severity: 'high', isFree: false },
  central_bathroom: { severity: 'high', isFree: true },
  entrance_faces_bathroom: { severity: 'high', isFree: true },
  blind_bed: { severity: 'medium', isFree: true },
  back_to_door: { severity: 'medium', isFree: true },
  bathroom_behind_head: { severity: 'medium', isFree: true },
  fire_faces_water: { severity: 'medium', isFree: false },
  fire_beside_water: { severity: 'medium', isFree: false },
  unsupported_stove: { severity: 'medium', isFree: true },
  door_onto_stove: { severity: 'medium', isFree: true },
  central_stove: { severity: 'medium', isFree: true },
  northwest_stove: { severity: 'medium', isFree: false },
  bathroom_faces_room: { severity: 'medium', isFree: true },
  missing_corner: { severity: 'medium', isFree: false },
  unsupported_chair: { severity: 'medium', isFree: true },
  bed_in_current: { severity: 'medium', isFree: true },
  mirror_faces_entrance: { severity: 'medium', isFree: true },
  entrance_faces_bedroom: { severity: 'medium', isFree: false },
  floating_sofa: { severity: 'low', isFree: false },
  door_onto_seat: { severity: 'low', isFree: true },
  pointing_corner: { severity: 'low', isFree: false },
  one_sided_bed: { severity: 'low', isFree: true },
  cramped_entrance: { severity: 'low', isFree: true },
} as const satisfies Record<string, { severity: Severity; isFree: boolean }>;

export type LayoutCheck = keyof typeof LAYOUT_CHECKS;
