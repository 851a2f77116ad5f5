export {
  BED_SIZES,
  DEFAULT_FURNITURE_SIZES,
  addPiece,
  resizePiece,
  turnPiece,
} from './edit-furniture';
export {
  addOpening,
  alignFacingWithDoor,
  flipDoor,
  moveOpeningToNextWall,
  replaceOpening,
} from './edit-openings';
export { addRoom, moveWall, replaceRoom } from './edit-rooms';
export { addResident, removeResident, setPieceUsers } from './household';
export {
  GRID_STEP,
  findItem,
  getItemRect,
  getItemRoom,
  getNextItemId,
  removeItem,
  type PlanItem,
} from './items';
export { moveItem, moveItemToRoom } from './move-item';
export { PLAN_TEMPLATES, type PlanTemplate, type RoomSpec } from './template-layouts';
export { createLayout, createPlan, createTemplateLayout } from './templates';
