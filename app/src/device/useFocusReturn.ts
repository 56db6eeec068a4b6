/** A phone moves the focus by itself. */
export function useFocusReturn(): void {}
