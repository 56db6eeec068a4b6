import {type RefObject, useEffect, useRef} from 'react';
import type {ScrollView, ScrollViewProps} from 'react-native';

const listeners = new Set<(grownBy: number) => void>();
let bandHeight = 0;

/** The toasts now push the page this far down. */
export function noteBandHeight(height: number): void {
  const grownBy = height - bandHeight;
  bandHeight = height;
  if (grownBy !== 0) {
    listeners.forEach(listener => listener(grownBy));
  }
}

/** Props for a page's scroll view. Once it is scrolled, a toast moves nothing from under a finger. */
export function useSteadyScroll(): ScrollViewProps & {ref: RefObject<ScrollView | null>} {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  useEffect(() => {
    function follow(grownBy: number): void {
      if (offset.current > 0) {
        offset.current = Math.max(0, offset.current + grownBy);
        ref.current?.scrollTo({y: offset.current, animated: false});
      }
    }
    listeners.add(follow);
    return () => void listeners.delete(follow);
  }, []);
  return {
    ref,
    scrollEventThrottle: 1,
    onScroll: ({nativeEvent}) => (offset.current = nativeEvent.contentOffset.y),
  };
}
