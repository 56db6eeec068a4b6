import {createNavigatorFactory, StackRouter, useNavigationBuilder} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useEffect, useRef} from 'react';
import {Scene} from './Scene';
import {useFocusReturn} from './useFocusReturn';

const FILL = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  outline: 'none',
} as const;

/** Takes the keyboard's focus as it comes, and gives it back as it goes. */
function Pushed({children}: {children: ReactNode}): ReactElement {
  const screen = useRef<HTMLDivElement>(null);
  useFocusReturn();
  useEffect(() => {
    if (!screen.current?.contains(document.activeElement)) {
      screen.current?.focus({preventScroll: true});
    }
  }, []);
  return (
    <div ref={screen} tabIndex={-1} style={FILL}>
      {children}
    </div>
  );
}

/**
 * In a browser native-stack hides covered screens with `display: none`. Here they keep their size, so
 * that a list keeps its place, and their sheets close and the keyboard's focus follows.
 */
function WebStack(props: Parameters<typeof useNavigationBuilder>[1]): ReactElement {
  const {state, descriptors, NavigationContent} = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({key}, index) => (
        <Scene key={key} shown={index === state.index}>
          {index === 0 ? descriptors[key]?.render() : <Pushed>{descriptors[key]?.render()}</Pushed>}
        </Scene>
      ))}
    </NavigationContent>
  );
}

export const Stack = createNavigatorFactory(WebStack)();
