export * from './choices';
export * from './orderFilter';
export * from './recordSearch';
export * from './schemas';
export * from './search';
export * from './words';
