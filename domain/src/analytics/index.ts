export * from './reporting';
export * from './schemas';
