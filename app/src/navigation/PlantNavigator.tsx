import {
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';

import {type ComponentType, type ReactElement, type ReactNode, useEffect, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {AnyRoute} from '@/components/plant/routing';
import {useWide} from '@/components/ui/Flex';
import {preloadEverything} from '@/components/ui/lazyComponent';
import {useFixesOfOwnJobs} from '@/data/assetHooks';
import {useJobPhotos} from '@/data/useJobPhotos';
import {useMe} from '@/data/sessionHooks';
import {Stack} from '@/device/pushStack';
import {CallAlerts} from '@/screens/calls/CallAlerts';
import {linksFor} from './links';
import {type Audience, componentOf, routesFor, sectionOver} from './routeTable';
import {SectionTabsNavigator as Tabs} from './SectionNavigator';
import {Sidebar} from './Sidebar';

/** Long enough for the first screen and its data to have the connection to themselves. */
const PRELOAD_AFTER_MS = 1500;

const screenOf = (
  route: AnyRoute,
): {name: string; component: ComponentType<object>; options: {title: string}} => ({
  name: route.name,
  component: componentOf(route),
  options: {title: route.title},
});

function useAudience(): Audience {
  const {role, guest} = useMe();
  return guest ? 'guest' : role;
}

/** A guest is likely on their own mobile data, and so fetches only the screens that they have. */
const preloadFor = (audience: Audience): Promise<unknown> =>
  audience === 'guest'
    ? Promise.allSettled(routesFor(audience, 'pushed').map(route => componentOf(route).preload()))
    : preloadEverything();

function Sections(): ReactElement {
  return (
    <Tabs.Navigator>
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
      {!guest && <OwnJobsOnDevice />}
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
  // Where there is no service worker, this is what lets every screen open after the Wi-Fi drops.
  useEffect(() => {
    const timer = setTimeout(() => preloadFor(audience), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [audience]);
  return (
    <NavigationContainer
      key={audience}
      linking={links}
      documentTitle={{formatter: options => `${options?.title ?? 'Home'} · Machine Maintenance`}}
    >
      <Stack.Navigator layout={shell} screenOptions={{headerShown: false}}>
        <Stack.Screen name="Sections" component={Sections} />
        {routesFor(audience, 'pushed').map(route => (
          <Stack.Screen key={route.name} {...screenOf(route)} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  shell: {flex: 1, flexDirection: 'row'},
  stack: {flex: 1, minWidth: 0},
});
