/**
 * The almanac entries that the app shows. Medical entries are omitted on purpose, as are those
 * about hunting, husbandry and funerals. The generated listings refer to these by index.
 */
// prettier-ignore
export const ALMANAC_ACTIVITIES = [
  'wedding', 'betrothal', 'moving', 'relocating', 'opening', 'signing', 'trading', 'travel',
  'renovation', 'socializing', 'collecting', 'property', 'job', 'study', 'bed', 'clearing',
  'cleansing', 'groundbreaking', 'dismantling', 'demolition', 'roofing', 'door', 'stove',
  'planting', 'felling', 'animals', 'haircut', 'bathing', 'tailoring', 'ancestors', 'blessings',
  'consecration',
] as const;
export type AlmanacActivity = (typeof ALMANAC_ACTIVITIES)[number];

/** A day's blanket warning: against whatever it does not list (馀事勿取), or everything (诸事不宜). */
export const RESTRICTIONS = ['none', 'unlisted', 'everything'] as const;
export type Restriction = (typeof RESTRICTIONS)[number];
