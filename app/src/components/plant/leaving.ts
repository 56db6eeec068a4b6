import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef} from 'react';

/** The browser's Back then closes what is on top, as Android's does. */
export function useBackCloses(onClose: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({data: {action}}) =>
    ['GO_BACK', 'RESET'].includes(action.type) ? onClose() : navigation.dispatch(action),
  );
}

/** Whoever leaves the screen while `busy` does so as soon as that ends. */
export function useLeaveWhenDone(busy: boolean): void {
  const navigation = useNavigation();
  const wayOut = useRef<NavigationAction>(undefined);
  usePreventRemove(busy, ({data}) => (wayOut.current = data.action));
  useEffect(() => {
    const action = wayOut.current;
    if (!busy && action) {
      wayOut.current = undefined;
      navigation.dispatch(action);
    }
  }, [busy, navigation]);
}
