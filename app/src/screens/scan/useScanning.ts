import {isOwnLink, type VerifyMethod, withoutLinkKey} from '@mmt/domain';
import {useEffect, useRef, useState} from 'react';
import {useTagLookup} from '@/data/assetHooks';
import {failureText} from '@/data/failures';
import type {HandheldRead} from '@/device/keyBurst';
import {vibrate} from '@/device/vibrate';
import type {Verdict} from './verdicts';

/** One frame's codes, one photo's, or one tag from a keyboard. No link among them has its key. */
export interface Scan {
  texts: string[];
  method: VerifyMethod;
  /** True once a newer scan has begun or the screen has closed. */
  outdated(): boolean;
}

export interface Scanning {
  verdict?: Verdict;
  accepted: boolean;
  take(texts: string[], method: VerifyMethod): void;
  takeKeys(read: HandheldRead): void;
  /** A `refined` verdict adds to the one that is showing, and does not vibrate again. */
  say(verdict: Verdict, options?: {refined?: boolean}): void;
  /** Acts on a scan and takes no more of them, unless `act` fails. */
  accept(act: () => Promise<Verdict> | void): Promise<void>;
}

/** Runs `judge` on each scan. The newest wins, so a slow look-up never holds up the next label. */
export function useScanning(judge: (scan: Scan) => Promise<void> | void): Scanning {
  const tags = useTagLookup();
  const [verdict, setVerdict] = useState<Verdict>();
  const [accepted, setAccepted] = useState(false);
  // Frames arrive faster than renders, so the gate is a ref.
  const gate = useRef({latest: 0, shut: false}).current;
  useEffect(
    () => () => {
      gate.latest++;
    },
    [gate],
  );

  function shut(now: boolean): void {
    gate.shut = now;
    setAccepted(now);
  }

  function say(next: Verdict, {refined = false} = {}): void {
    if (!gate.shut) {
      setVerdict(next);
      if (next.tone !== 'waiting' && !refined) {
        vibrate(false);
      }
    }
  }

  function take(texts: string[], method: VerifyMethod): void {
    if (!gate.shut) {
      const turn = ++gate.latest;
      void judge({texts: texts.map(withoutLinkKey), method, outdated: () => turn !== gate.latest});
    }
  }

  /** The handheld may well be set to this computer's layout, so what it typed comes first. */
  function takeKeys({typed, byPosition}: HandheldRead): void {
    const known = (text: string): unknown => tags.onDevice(text) ?? isOwnLink(text);
    take([[typed, byPosition].find(known) ?? typed], 'scanned');
  }

  const accept: Scanning['accept'] = async act => {
    if (gate.shut) {
      return;
    }
    shut(true);
    setVerdict(undefined);
    vibrate(true);
    try {
      setVerdict((await act()) ?? undefined);
    } catch (error) {
      shut(false);
      say({tone: 'wrong', title: 'Not saved', message: failureText(error)});
    }
  };

  return {verdict, accepted, take, takeKeys, say, accept};
}
