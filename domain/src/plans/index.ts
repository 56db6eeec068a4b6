export * from './advance';
export * from './edit';
export * from './schedule';
export * from './schemas';
export * from './search';
