export * from './kinds';
export * from './recipients';
export * from './schemas';
