import {type ReactElement, useEffect, useState} from 'react';
import {OfflineReadiness} from '@/components/plant/OfflineReadiness';
import type {AnyRoute} from '@/components/plant/routing';
import {preloadEverything} from '@/components/ui/lazyComponent';
import {type Audience, componentOf, routesFor} from './routeTable';

/** Long enough for the first screen and its data to have the connection to themselves. */
const PRELOAD_AFTER_MS = 1500;

const EVERYDAY: AnyRoute['name'][] = ['Orders', 'Order', 'NewRequest'];

/** A guest is likely on their own mobile data, and so fetches only the screens that they have. */
async function preloadFor(audience: Audience): Promise<void> {
  const guest = audience === 'guest';
  const first = [...routesFor(audience, 'sections'), ...routesFor(audience, 'pushed')].filter(
    ({name}) => guest || EVERYDAY.includes(name),
  );
  await Promise.allSettled(first.map(route => componentOf(route).preload()));
  if (!guest) {
    await preloadEverything();
  }
}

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
