export * from './costs';
export * from './ranges';
export * from './reporting';
export * from './schemas';
export * from './stops';
