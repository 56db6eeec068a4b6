import {createNavigatorFactory, StackRouter, useNavigationBuilder} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Scene} from './Scene';

/**
 * What native-stack does in a browser, which is to show the top screen and hide the rest, without
 * the headers and animation code that it would add to the first download.
 */
function WebStack(props: Parameters<typeof useNavigationBuilder>[1]): ReactElement {
  const {state, descriptors, NavigationContent} = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({key}, index) => (
        <Scene key={key} shown={index === state.index}>
          {descriptors[key]?.render()}
        </Scene>
      ))}
    </NavigationContent>
  );
}

export const Stack = createNavigatorFactory(WebStack)();
