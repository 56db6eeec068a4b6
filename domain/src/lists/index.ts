export * from './orderFilter';
export * from './schemas';
export * from './search';
