export * from './inputs';
export * from './schemas';
