import type {Role} from '@mmt/domain';
import type {ComponentType} from 'react';
import type {AnyRoute, ModuleRoutes} from '@/components/plant/routing';
import {type LazyComponent, lazyComponent} from '@/components/ui/lazyComponent';
import {analyticsRoutes} from '@/screens/analytics/analyticsRoutes';
import {assetRoutes} from '@/screens/assets/assetRoutes';
import {GUEST_SCREENS, GUEST_SECTIONS} from '@/screens/guest/guestRoutes';
import {homeRoutes} from '@/screens/home/homeRoutes';
import {importRoutes} from '@/screens/imports/importRoutes';
import {inboxRoutes} from '@/screens/inbox/inboxRoutes';
import {labelRoutes} from '@/screens/labels/labelRoutes';
import {lateEntryRoutes} from '@/screens/lateEntries/lateEntryRoutes';
import {orderRoutes} from '@/screens/orders/orderRoutes';
import {partRoutes} from '@/screens/parts/partRoutes';
import {userRoutes} from '@/screens/users/userRoutes';
import {planRoutes} from '@/screens/plans/planRoutes';
import {posterRoutes} from '@/screens/posters/posterRoutes';
import {printRoutes} from '@/screens/print/printRoutes';
import {scanRoutes} from '@/screens/scan/scanRoutes';
import {settingsRoutes} from '@/screens/settings/settingsRoutes';
import {syncRoutes} from '@/screens/sync/syncRoutes';

const MODULES: ModuleRoutes[] = [
  homeRoutes,
  orderRoutes,
  lateEntryRoutes,
  scanRoutes,
  assetRoutes,
  labelRoutes,
  posterRoutes,
  planRoutes,
  partRoutes,
  userRoutes,
  analyticsRoutes,
  printRoutes,
  importRoutes,
  inboxRoutes,
  syncRoutes,
  settingsRoutes,
];

const ROUTES = MODULES.flatMap(({sections = [], pushed = []}): AnyRoute[] => [
  ...sections,
  ...pushed,
]);

/** The screen whose path begins that of another: Orders for an order, Assets for an asset. */
export function sectionOver(name: string | undefined): string | undefined {
  const top = ROUTES.find(route => route.name === name)?.path.split('/')[0];
  return ROUTES.find(route => route.path === top)?.name;
}

/** Whom a set of screens is for. */
export type Audience = Role | 'guest';

export function routesFor(audience: Audience, kind: keyof ModuleRoutes): AnyRoute[] {
  const routes = MODULES.flatMap((module): AnyRoute[] => module[kind] ?? []);
  if (audience !== 'guest') {
    return routes.filter(route => route.roles?.includes(audience) ?? true);
  }
  return kind === 'sections'
    ? GUEST_SECTIONS
    : routes.filter(route => GUEST_SCREENS.some(name => name === route.name));
}

const components = new Map<AnyRoute, LazyComponent<object>>();

export function componentOf(route: AnyRoute): LazyComponent<object> {
  const component =
    components.get(route) ?? lazyComponent(route.load as () => ComponentType<object>);
  components.set(route, component);
  return component;
}

/** Starts fetching the code of the screen at a path, before it is known who will see it. */
export function preloadScreenAt(path: string): void {
  const pattern = (route: AnyRoute): RegExp =>
    new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`);
  const route = ROUTES.find(each => pattern(each).test(path));
  // The screen itself shows a failure, and tries again.
  void (
    route &&
    componentOf(route)
      .preload()
      .catch(() => undefined)
  );
}
