export * from './inputs';
export * from './schemas';
export * from './rates';
export * from './settings';
