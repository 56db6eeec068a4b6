export const TAP_ZOOM = 2.5;
const MOST_ZOOM = 5;
const SWIPE_POINTS = 60;

export function boundZoom(zoom: number): number {
  'worklet';
  return Math.min(MOST_ZOOM, Math.max(1, zoom));
}

/** Keeps a zoomed photo's edges from coming inside its frame. */
export function boundShift(shift: number, frame: number, zoom: number): number {
  'worklet';
  const slack = (frame * (zoom - 1)) / 2;
  return Math.min(slack, Math.max(-slack, shift));
}

export function indexAfterSwipe(index: number, count: number, dragged: number): number {
  'worklet';
  const step = Math.abs(dragged) < SWIPE_POINTS ? 0 : -Math.sign(dragged);
  return Math.min(count - 1, Math.max(0, index + step));
}
