export * from './live';
export * from './records';
export * from './RecordPacker';
export * from './schemas';
