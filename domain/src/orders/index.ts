export * from './inputs';
export * from './schemas';
export * from './calls';
export * from './progress';
export * from './lateEntries';
