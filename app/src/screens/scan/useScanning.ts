import type {Asset, VerifyInput} from '@mmt/domain';
import {useEffect, useRef, useState} from 'react';
import {failureText} from '@/api/ApiClient';
import {useUserSession} from '@/data/sessionHooks';
import {vibrate} from '@/device/vibrate';
import {assetWithTag} from '@/sync/lookups';
import type {Verdict} from './verdicts';

export type Method = VerifyInput['method'];

/** One frame's codes, one photo's, or one typed tag, and the ways to answer it. */
export interface Scan {
  texts: string[];
  method: Method;
  /** The asset on this device that a text stands for. */
  held(text: string): Asset | undefined;
  /** True once a newer scan has begun or the screen has closed. */
  outdated(): boolean;
  say(verdict: Verdict): void;
  /** Takes this scan as the last: later ones are ignored, unless judging it then fails. */
  accept(): void;
}

export type Judge = (scan: Scan) => Promise<void> | void;

export interface Scanning {
  verdict?: Verdict;
  accepted: boolean;
  take(texts: string[], method: Method): void;
  say(verdict: Verdict): void;
}

/** Runs `judge` on each scan. The newest wins, so a slow look-up never holds up the next label. */
export function useScanning(judge: Judge): Scanning {
  const {store} = useUserSession();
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

  const shut = (now: boolean): void => {
    gate.shut = now;
    setAccepted(now);
  };
  const say = (next: Verdict): void => {
    setVerdict(next);
    if (next.tone === 'wrong' || next.tone === 'unsure') {
      vibrate(false);
    }
  };

  async function take(texts: string[], method: Method): Promise<void> {
    if (gate.shut) {
      return;
    }
    const turn = ++gate.latest;
    try {
      await judge({
        texts: texts.map(text => text.trim()),
        method,
        held: text => assetWithTag(store.getState(), text),
        outdated: () => turn !== gate.latest,
        say,
        accept() {
          shut(true);
          vibrate(true);
        },
      });
    } catch (error) {
      shut(false);
      say({tone: 'wrong', title: 'Not saved', message: failureText(error)});
    }
  }

  return {verdict, accepted, take, say: next => gate.shut || say(next)};
}
