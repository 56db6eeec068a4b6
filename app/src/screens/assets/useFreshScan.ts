import {MINUTE_MS} from '@mmt/domain';
import {useEffect, useState} from 'react';
import type {PushedProps} from '@/components/plant/routing';
import type {Proof} from '@/screens/scan/proof';

/** After this, the person may well be standing at another machine. */
const FRESH_FOR_MS = 5 * MINUTE_MS;

/** The scan that opened this screen a moment ago, if one did. */
export function useFreshScan({navigation, route}: PushedProps<'Asset'>): Proof | undefined {
  const {tag, method} = route.params;
  // Only a route that was made from a URL has a path, and a URL never verifies a machine.
  const [held, setHeld] = useState(() =>
    tag && method && route.path === undefined
      ? {scan: {tag, method}, until: Date.now() + FRESH_FOR_MS}
      : undefined,
  );
  // Out of the route, it cannot come back through the browser's history either.
  useEffect(() => {
    if (tag !== undefined) {
      navigation.setParams({tag: undefined, method: undefined});
    }
  }, [navigation, tag]);
  // Timers stand still while a phone sleeps, so this looks at the clock.
  useEffect(() => {
    const timer = held && setInterval(() => Date.now() > held.until && setHeld(undefined), 1000);
    return () => clearInterval(timer);
  }, [held]);
  return held?.scan;
}
