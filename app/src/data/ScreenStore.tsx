import {useNavigation} from '@react-navigation/native';
import {type PropsWithChildren, type ReactElement, useMemo} from 'react';
import {Provider} from 'react-redux';
import {useUserSession} from './sessionHooks';

const COVERED_LAG_MS = 300;

/** The store for one screen. While covered it hears of changes late, so the one in front goes first. */
export function ScreenStore({children}: PropsWithChildren): ReactElement {
  const {store} = useUserSession();
  const navigation = useNavigation();
  const paced = useMemo(() => {
    function subscribe(listener: () => void): () => void {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function tell(): void {
        clearTimeout(timer);
        timer = undefined;
        listener();
      }
      const stops = [
        store.subscribe(() =>
          navigation.isFocused() ? tell() : (timer ??= setTimeout(tell, COVERED_LAG_MS)),
        ),
        navigation.addListener('focus', tell),
        () => clearTimeout(timer),
      ];
      return () => stops.forEach(stop => stop());
    }
    return {...store, subscribe};
  }, [store, navigation]);
  return <Provider store={paced}>{children}</Provider>;
}
