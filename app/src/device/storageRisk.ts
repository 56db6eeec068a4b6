/** A phone app's storage is cleared only by its user. */
export const useStorageAtRisk = (): boolean => false;
