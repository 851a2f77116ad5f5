export {
  BED_SIZES,
  addPiece,
  placePieceInRoom,
  resizePiece,
  translatePiece,
  turnPiece,
} from './edit-furniture';
export {
  MIN_OPENING_WIDTH,
  addOpening,
  alignFacingWithDoor,
  flipDoor,
  moveOpening,
  moveOpeningToNextWall,
  replaceOpening,
} from './edit-openings';
export * from './edit-rooms';
export { addResident, removeResident, togglePieceUser } from './household';
export * from './items';
export { PLAN_TEMPLATES, type PlanTemplate, type RoomSpec } from './template-layouts';
export * from './templates';
