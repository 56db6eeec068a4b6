export * from './board';
export * from './kinds';
export * from './links';
export * from './recipients';
export * from './schemas';
export * from './shifts';
export * from './timing';
export * from './words';
