import {
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';

import {type ComponentType, type ReactElement, type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {AnyRoute} from '@/components/plant/routing';
import {useWide} from '@/components/ui/Flex';
import {useFixesOfOwnJobs} from '@/data/assetHooks';
import {useJobPhotos} from '@/data/useJobPhotos';
import {ScreenStore} from '@/data/ScreenStore';
import {useMe} from '@/data/sessionHooks';
import {Stack} from '@/device/pushStack';
import {CallAlerts} from '@/screens/calls/CallAlerts';
import {linksFor} from './links';
import {type Audience, componentOf, routesFor, sectionOver} from './routeTable';
import {ScreenPreloader} from './ScreenPreloader';
import {SectionTabsNavigator as Tabs} from './SectionNavigator';
import {Sidebar} from './Sidebar';

const screenOf = (
  route: AnyRoute,
): {name: string; component: ComponentType<object>; options: {title: string}} => ({
  name: route.name,
  component: componentOf(route),
  options: {title: route.title},
});

const withStore = ({children}: {children: ReactNode}): ReactElement => (
  <ScreenStore>{children}</ScreenStore>
);

function useAudience(): Audience {
  const {role, guest} = useMe();
  return guest ? 'guest' : role;
}

function Sections(): ReactElement {
  return (
    <Tabs.Navigator screenLayout={withStore}>
      {routesFor(useAudience(), 'sections').map(route => (
        <Tabs.Screen key={route.name} {...screenOf(route)} />
      ))}
    </Tabs.Navigator>
  );
}

/** Draws nothing, so that keeping these up to date redraws no screen. */
function OwnJobsOnDevice(): null {
  useJobPhotos();
  useFixesOfOwnJobs();
  return null;
}

/** Around the whole stack, so that the sidebar stays while screens are pushed. */
function Shell({state, children}: {state: NavigationState; children: ReactNode}): ReactElement {
  const {guest} = useMe();
  const [sections] = state.routes;
  const beneath = (sections && getFocusedRouteNameFromRoute(sections)) ?? 'Home';
  const section = sectionOver(state.routes[state.index]?.name) ?? beneath;
  return (
    <CallAlerts>
      <View style={styles.shell}>
        {useWide() && !guest && <Sidebar current={section} />}
        <View style={styles.stack}>{children}</View>
      </View>
    </CallAlerts>
  );
}

const shell = ({state, children}: Parameters<typeof Shell>[0]): ReactElement => (
  <Shell state={state}>{children}</Shell>
);

export function PlantNavigator(): ReactElement {
  const audience = useAudience();
  const links = useMemo(() => linksFor(audience), [audience]);
  return (
    <NavigationContainer
      key={audience}
      linking={links}
      documentTitle={{formatter: options => `${options?.title ?? 'Home'} · Machine Maintenance`}}
    >
      <Stack.Navigator layout={shell} screenLayout={withStore} screenOptions={{headerShown: false}}>
        <Stack.Screen name="Sections" component={Sections} />
        {routesFor(audience, 'pushed').map(route => (
          <Stack.Screen key={route.name} {...screenOf(route)} />
        ))}
      </Stack.Navigator>
      {audience !== 'guest' && <OwnJobsOnDevice />}
      <ScreenPreloader audience={audience} />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  shell: {flex: 1, flexDirection: 'row'},
  stack: {flex: 1, minWidth: 0},
});
