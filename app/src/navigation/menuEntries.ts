import type {Role} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {useGoToSection} from '@/components/plant/routing';
import type {IconShape} from '@/components/ui/AppIcon';
import {
  CalendarClock,
  ChartColumn,
  ClipboardList,
  Factory,
  House,
  Package,
  ScanLine,
  Settings,
  Users,
} from '@/components/ui/icons';
import {useMe} from '@/data/sessionHooks';
import {routesFor} from './routeTable';

type Destination = keyof SectionParams | 'Scan';

export interface MenuEntry {
  name: Destination;
  label: string;
  icon: IconShape;
  /** On a phone it has a tab of its own. The rest are behind "More". */
  tab: boolean;
  open(): void;
}

const MENU: [Destination, string, IconShape][] = [
  ['Home', 'Home', House],
  ['Orders', 'Orders', ClipboardList],
  ['Scan', 'Scan', ScanLine],
  ['Assets', 'Assets', Factory],
  ['Plans', 'Plans', CalendarClock],
  ['Parts', 'Parts', Package],
  ['Users', 'Users', Users],
  ['Analytics', 'Analytics', ChartColumn],
  ['Settings', 'Settings', Settings],
];

const TABS: Record<Role, Destination[]> = {
  requester: ['Home', 'Orders', 'Scan'],
  technician: ['Home', 'Orders', 'Scan', 'Assets'],
  manager: ['Home', 'Orders', 'Scan', 'Assets'],
};

const ORDERS_LABEL: Record<Role, string> = {
  requester: 'Requests',
  technician: 'Jobs',
  manager: 'Orders',
};

export function useMenu(): MenuEntry[] {
  const {role} = useMe();
  const navigation = useNavigation();
  const goToSection = useGoToSection();
  const sections = routesFor(role, 'sections').map(route => route.name);
  return MENU.filter(([name]) => name === 'Scan' || sections.includes(name)).map(
    ([name, label, icon]) => ({
      name,
      label: name === 'Orders' ? ORDERS_LABEL[role] : label,
      icon,
      tab: TABS[role].includes(name),
      open: () => (name === 'Scan' ? navigation.navigate('Scan') : goToSection(name)),
    }),
  );
}
