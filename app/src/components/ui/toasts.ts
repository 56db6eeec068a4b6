export interface ToastMessage {
  tone: 'success' | 'info' | 'pending' | 'error';
  title: string;
  message?: string;
  action?: {label: string; onPress(): void};
}

export interface ShownToast extends ToastMessage {
  key: number;
}

const MOST_AT_ONCE = 2;
const listeners = new Set<() => void>();
let shown: readonly ShownToast[] = [];
let lastKey = 0;

function publish(next: readonly ShownToast[]): void {
  shown = next;
  listeners.forEach(listener => listener());
}

/** A newer toast replaces older ones, except that an error stays its full time. */
export function showToast(toast: ToastMessage): void {
  const errors = shown.filter(
    each => each.tone === 'error' && (each.title !== toast.title || each.message !== toast.message),
  );
  publish([...errors, {...toast, key: ++lastKey}].slice(-MOST_AT_ONCE));
}

export const hideToast = (key: number): void => publish(shown.filter(each => each.key !== key));

export const hideAllToasts = (): void => publish([]);

export const shownToasts = (): readonly ShownToast[] => shown;

export function watchToasts(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
