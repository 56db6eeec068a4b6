import {useEffect, useState} from 'react';
import {Animated, Easing, Platform} from 'react-native';

export const useNativeDriver = Platform.OS !== 'web';

/** Runs from 0 to 1 as a sheet or toast appears. */
export function useEntrance(): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    const slide = Animated.timing(progress, {toValue: 1, duration: 240, easing, useNativeDriver});
    slide.start();
    return () => slide.stop();
  }, [progress]);
  return progress;
}

export const slideFrom = (
  progress: Animated.Value,
  distance: number,
): Animated.WithAnimatedObject<{transform: {translateY: number}[]}> => ({
  transform: [{translateY: progress.interpolate({inputRange: [0, 1], outputRange: [distance, 0]})}],
});
