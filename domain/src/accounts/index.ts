export * from './inputs';
export * from './links';
export * from './posters';
export * from './schemas';
export * from './rates';
export * from './roles';
export * from './search';
export * from './settings';
