import {
  createNavigatorFactory,
  type DefaultNavigatorOptions,
  type ParamListBase,
  type TabNavigationState,
  useNavigationBuilder,
} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useWide} from '@/components/ui/Flex';
import {Scene} from '@/device/Scene';
import {BottomTabs} from './BottomTabs';
import {SectionRouter} from './SectionRouter';

type Props = DefaultNavigatorOptions<
  ParamListBase,
  undefined,
  TabNavigationState<ParamListBase>,
  object,
  Record<string, never>,
  unknown
>;

/** A section mounts when first shown, and then keeps its place. */
function Tabs(props: Props): ReactElement {
  const {state, descriptors, NavigationContent} = useNavigationBuilder(SectionRouter, {
    ...props,
    backBehavior: 'fullHistory',
  });
  const wide = useWide();
  const current = state.routes[state.index];
  const [visited, setVisited] = useState<string[]>([]);
  if (current && !visited.includes(current.key)) {
    setVisited([...visited, current.key]);
  }
  return (
    <NavigationContent>
      <View style={styles.scenes}>
        {visited.map(key => (
          <Scene key={key} shown={key === current?.key}>
            {descriptors[key]?.render()}
          </Scene>
        ))}
      </View>
      {!wide && state.routes.length > 1 && <BottomTabs current={current?.name ?? ''} />}
    </NavigationContent>
  );
}

export const SectionTabsNavigator = createNavigatorFactory(Tabs)();

const styles = StyleSheet.create({scenes: {flex: 1}});
