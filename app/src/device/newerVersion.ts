/** A phone app holds all of its code, and is updated by its store. */
export const findNewerVersion = async (): Promise<(() => void) | undefined> => undefined;
