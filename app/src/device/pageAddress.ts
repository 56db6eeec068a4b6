/** A phone app has no address bar, and is never reloaded. */
export function forgetAddress(_instead?: string): void {}

export const pageUrl = (): string => '';

export const watchFragment =
  (_onChange: () => void): (() => void) =>
  () =>
    undefined;

export function useReloadWarning(_unsaved: boolean): void {}
