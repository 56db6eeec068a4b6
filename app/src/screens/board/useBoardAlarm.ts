import {useEffect, useRef, useState} from 'react';
import type {BoardFeed} from '@/data/boardHooks';
import {armAlarm, soundAlarm} from '@/device/alarm';

/** Sounds for each new call and when the server is lost. `arm` is there until the browser allows it. */
export function useBoardAlarm({state, board}: BoardFeed): {arm?(): void} {
  const [armed, setArmed] = useState(false);
  const heard = useRef<string[]>([]);

  useEffect(() => {
    const calls = board?.items.flatMap(({number, calledAt}) => (calledAt ? number + calledAt : []));
    const causes = [...(calls ?? []), ...(state === 'lost' ? [state] : [])];
    if (causes.some(cause => !heard.current.includes(cause))) {
      soundAlarm();
    }
    heard.current = causes;
  }, [state, board]);

  // A kiosk's browser can be set to allow sound with no tap. Elsewhere this waits for one.
  useEffect(() => {
    armAlarm().then(
      () => setArmed(true),
      () => undefined,
    );
  }, []);

  return armed ? {} : {arm: () => void armAlarm().then(soundAlarm)};
}
