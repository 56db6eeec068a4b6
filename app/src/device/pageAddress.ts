/** A phone app has no address bar, and is never reloaded. */
export function forgetAddress(): void {}

export function useReloadWarning(_unsaved: boolean): void {}
