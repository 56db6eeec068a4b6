import type {Role} from '@mmt/domain';
import type {AnyRoute, ModuleRoutes} from '../components/plant/routing';
import {analyticsRoutes} from '../screens/analytics/analyticsRoutes';
import {assetRoutes} from '../screens/assets/assetRoutes';
import {homeRoutes} from '../screens/home/homeRoutes';
import {inboxRoutes} from '../screens/inbox/inboxRoutes';
import {labelRoutes} from '../screens/labels/labelRoutes';
import {orderRoutes} from '../screens/orders/orderRoutes';
import {partRoutes} from '../screens/parts/partRoutes';
import {peopleRoutes} from '../screens/people/peopleRoutes';
import {planRoutes} from '../screens/plans/planRoutes';
import {scanRoutes} from '../screens/scan/scanRoutes';
import {settingsRoutes} from '../screens/settings/settingsRoutes';
import {syncRoutes} from '../screens/sync/syncRoutes';

const MODULES: ModuleRoutes[] = [
  homeRoutes,
  orderRoutes,
  scanRoutes,
  assetRoutes,
  labelRoutes,
  planRoutes,
  partRoutes,
  peopleRoutes,
  analyticsRoutes,
  inboxRoutes,
  syncRoutes,
  settingsRoutes,
];

export function routesFor(role: Role, kind: keyof ModuleRoutes): AnyRoute[] {
  return MODULES.flatMap((module): AnyRoute[] => module[kind] ?? []).filter(
    route => route.roles?.includes(role) ?? true,
  );
}
