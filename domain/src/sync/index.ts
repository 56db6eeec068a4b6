export * from './live';
export * from './records';
