export * from './inputs';
export * from './schemas';
export * from './rates';
export * from './roles';
export * from './settings';
