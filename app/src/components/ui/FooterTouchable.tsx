import {type ReactElement, useId, useSyncExternalStore} from 'react';
import {afterPause} from './tapGuard';
import {Touchable, type TouchableProps} from './Touchable';

const DOUBLE_TAP_MS = 600;

const listeners = new Set<() => void>();
let justTapped: string | undefined;
let stopWaiting: (() => void) | undefined;

function noteTap(id: string | undefined): void {
  justTapped = id;
  stopWaiting?.();
  stopWaiting = id ? afterPause(DOUBLE_TAP_MS, () => noteTap(undefined)) : undefined;
  listeners.forEach(listener => listener());
}

function watchTaps(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * For the main buttons at the foot of screens and sheets, which take each other's place. Just after
 * one is tapped the others are off, so the second half of a double tap does nothing. A button whose
 * `label` has changed counts as another.
 */
export function FooterTouchable({
  disabled,
  label = '',
  ...tap
}: TouchableProps & {label?: string}): ReactElement {
  const id = useId() + label;
  const off = useSyncExternalStore(watchTaps, () => justTapped !== undefined && justTapped !== id);
  return <Touchable {...tap} disabled={disabled || off} onTapEnd={() => noteTap(id)} />;
}
