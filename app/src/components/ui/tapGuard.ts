const listeners = new Set<() => void>();

const noteTouch = (): void => listeners.forEach(listener => listener());

/** Props for a view around guarded buttons, which hear nothing themselves while they are off. */
export const hearsTouches = {onPointerDown: noteTouch, onTouchStart: noteTouch};

/** Calls back after `ms` without a touch, so that no run of quick taps outlasts a guard. */
export function afterPause(ms: number, callback: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function cancel(): void {
    clearTimeout(timer);
    listeners.delete(restart);
  }
  function restart(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      cancel();
      callback();
    }, ms);
  }
  listeners.add(restart);
  restart();
  return cancel;
}
