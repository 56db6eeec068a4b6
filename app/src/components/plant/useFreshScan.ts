import {MINUTE_MS, type VerifyInput} from '@mmt/domain';
import {useEffect, useState} from 'react';
import {useOnChange} from '@/components/ui/useOnChange';

/** After this, the person may well be standing at another machine. */
const FRESH_FOR_MS = 5 * MINUTE_MS;

export type FreshScan = Pick<VerifyInput, 'tag' | 'method'>;

interface ScannedScreen {
  navigation: {setParams(params: Partial<FreshScan>): void};
  route: {path?: string; params?: Partial<FreshScan>};
}

/** The scan that opened this screen or came back to it a moment ago. `spend` uses it up. */
export function useFreshScan({navigation, route}: ScannedScreen): {
  scan?: FreshScan;
  spend(): void;
} {
  const {tag, method} = route.params ?? {};
  const hold = (): {scan: FreshScan; until: number} | undefined =>
    tag && method ? {scan: {tag, method}, until: Date.now() + FRESH_FOR_MS} : undefined;
  // Only a route that was made from a URL has a path, and a URL never verifies a machine.
  const [held, setHeld] = useState(() => (route.path === undefined ? hold() : undefined));
  useOnChange(tag, () => tag && setHeld(hold()));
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
  return {scan: held?.scan, spend: () => setHeld(undefined)};
}
