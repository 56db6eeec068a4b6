export * from './caller';
export * from './serverProcess';
export * from './testPlant';
