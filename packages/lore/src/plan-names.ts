import type { FurnitureKind, OpeningKind, PlanRoomType } from '@fsf/metaphysics/home';

export const PLAN_ROOM_NAMES: Record<PlanRoomType, string> = {
  bedroom: 'Bedroom',
  living_room: 'Living room',
  kitchen: 'Kitchen',
  bathroom: 'Bathroom',
  study: 'Study',
  dining_room: 'Dining room',
  hall: 'Hall',
  storage: 'Storeroom',
  balcony: 'Balcony',
};

export const OPENING_NAMES: Record<OpeningKind, string> = {
  front_door: 'Front door',
  door: 'Door',
  archway: 'Archway',
  window: 'Window',
};

export const FURNITURE_NAMES: Record<FurnitureKind, string> = {
  bed: 'Bed',
  desk: 'Desk',
  sofa: 'Sofa',
  wardrobe: 'Wardrobe',
  bookcase: 'Bookcase',
  table: 'Table',
  stove: 'Stove',
  sink: 'Sink',
  bath: 'Bath',
  mirror: 'Mirror',
};
