/** A phone runs one copy of the app, so there is no one to tell. */
export const tellOtherTabs = (_topic: string): void => undefined;

export const watchOtherTabs =
  (_topic: string, _listener: () => void): (() => void) =>
  () =>
    undefined;
