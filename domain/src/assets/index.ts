export {usCharacter} from './keyboards';
export * from './locations';
export * from './names';
export * from './schemas';
export * from './state';
export * from './tags';
export * from './warningInputs';
export * from './warnings';
