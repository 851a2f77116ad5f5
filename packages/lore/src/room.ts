import { SECTORS } from '@fsf/metaphysics';
import { SECTOR_NAMES } from './names';

/** One section for each of a room's priorities, in order. */
export const PRIORITY_SECTIONS = [
  { key: 'first', title: 'The first thing to do' },
  { key: 'second', title: 'The second thing to do' },
  { key: 'third', title: 'The third thing to do' },
];

export const ROOM_SECTIONS = [
  { key: 'overview', title: 'Your room' },
  ...PRIORITY_SECTIONS,
  { key: 'palette', title: 'Colours and elements' },
  ...SECTORS.map((sector) => ({ key: sector, title: SECTOR_NAMES[sector] })),
];

export const PHOTO_ROOM_NAMES = {
  bedroom: 'Bedroom',
  living_room: 'Living room',
  kitchen: 'Kitchen',
  dining_room: 'Dining room',
  office: 'Study',
  bathroom: 'Bathroom',
  entrance: 'Hall',
};

export const FURNISHING_NAMES = {
  bed: 'Bed',
  sofa: 'Sofa',
  chair: 'Chair',
  table: 'Table',
  screen: 'Screen',
  plant: 'Plant',
  stove: 'Stove',
  sink: 'Sink',
  fridge: 'Fridge',
  toilet: 'Toilet',
  desk: 'Desk',
  mirror: 'Mirror',
  window: 'Window',
  door: 'Door',
};

export const CLUTTER_NAMES = { tidy: 'Calm', lived_in: 'Lived-in', crowded: 'Busy' };
