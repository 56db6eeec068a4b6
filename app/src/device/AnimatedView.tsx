import {type ReactElement, useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {ENTRANCE_MS, ENTRANCES, type AnimatedViewProps, SHIMMER} from './motions';

/** A view that makes an entrance, or shimmers. */
export function AnimatedView({motion, style, ...view}: AnimatedViewProps): ReactElement {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const towards = (toValue: number, duration: number): Animated.CompositeAnimation =>
      Animated.timing(progress, {
        toValue,
        duration,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      });
    const animation =
      motion === 'shimmer'
        ? Animated.loop(Animated.sequence([towards(1, SHIMMER.ms), towards(0, SHIMMER.ms)]))
        : towards(1, ENTRANCE_MS);
    animation.start();
    return () => animation.stop();
  }, [motion, progress]);
  const start = motion === 'shimmer' ? {offset: 0, opacity: SHIMMER.opacity} : ENTRANCES[motion];
  const between = (from: number, to: number): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({inputRange: [0, 1], outputRange: [from, to]});
  return (
    <Animated.View
      {...view}
      style={[
        style,
        {opacity: between(start.opacity, 1), transform: [{translateY: between(start.offset, 0)}]},
      ]}
    />
  );
}
