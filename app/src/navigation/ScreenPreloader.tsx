import {type ReactElement, useEffect, useState} from 'react';
import {OfflineReadiness} from '@/components/plant/OfflineReadiness';
import {preloadEverything} from '@/components/ui/lazyComponent';
import {type Audience, componentOf, routesFor} from './routeTable';

/** Long enough for the first screen and its data to have the connection to themselves. */
const PRELOAD_AFTER_MS = 1500;

/** A guest is likely on their own mobile data, and so fetches only the screens that they have. */
const preloadFor = (audience: Audience): Promise<unknown> =>
  audience === 'guest'
    ? Promise.allSettled(routesFor(audience, 'pushed').map(route => componentOf(route).preload()))
    : preloadEverything();

/** Where there is no service worker, this is what lets every screen open after the Wi-Fi drops. */
export function ScreenPreloader({audience}: {audience: Audience}): ReactElement {
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    const preload = (): Promise<void> => preloadFor(audience).then(() => setLoaded(true));
    const timer = setTimeout(preload, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [audience]);
  return <OfflineReadiness screensLoaded={loaded} />;
}
