export * from './geometry';
export * from './plan';
export * from './sector-grid';
export * from './shapes';
export * from './summary';
