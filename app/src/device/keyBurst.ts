import type {RefObject} from 'react';

/** What a handheld scanner typed, and what the same keys mean on the US keyboard that most imitate. */
export interface HandheldRead {
  typed: string;
  byPosition: string;
}

export interface HandheldSetup<Field> {
  field: RefObject<Field | null>;
  /** Whether keys that are pressed outside any field count. */
  listening: boolean;
  onRead(read: HandheldRead): void;
  /** A person pressed Enter in the field. */
  onEnter(): void;
}

/** Keys that came without a pause. */
export interface Burst extends HandheldRead {
  keys: number;
  startedAt: number;
  lastAt: number;
}

export const PAUSE_MS = 150;

/** 240 words a minute, which a slow Bluetooth scanner manages and no typist does. */
const SCANNER_MS_A_KEY = 50;

export function withKey(burst: Burst | undefined, key: HandheldRead, at: number): Burst {
  return burst && at - burst.lastAt <= PAUSE_MS
    ? {
        typed: burst.typed + key.typed,
        byPosition: burst.byPosition + key.byPosition,
        keys: burst.keys + 1,
        startedAt: burst.startedAt,
        lastAt: at,
      }
    : {...key, keys: 1, startedAt: at, lastAt: at};
}

/** Whether a scanner typed a burst that Enter or Tab ends at this time. Fingers can roll a few keys. */
export const isScanned = (burst: Burst, wholeText: string, at: number): boolean =>
  at - burst.startedAt <= burst.keys * SCANNER_MS_A_KEY &&
  at - burst.lastAt <= PAUSE_MS &&
  (burst.typed.length > 3 || burst.typed === wholeText);
