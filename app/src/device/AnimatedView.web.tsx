import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ENTRANCE_MS, ENTRANCES, type AnimatedViewProps, SHIMMER} from './motions';

// CSS animations keep running while the main thread draws the content that they bring in.
const entrances = Object.entries(ENTRANCES).map(([name, {offset, opacity}]) => [
  name,
  {
    animationKeyframes: {from: {opacity, transform: `translateY(${offset}px)`}},
    animationDuration: `${ENTRANCE_MS}ms`,
    animationTimingFunction: 'cubic-bezier(0.2, 0.6, 0.35, 1)',
  },
]);

const styles: Record<AnimatedViewProps['motion'], object> = StyleSheet.create({
  ...Object.fromEntries(entrances),
  shimmer: {
    animationKeyframes: {from: {opacity: SHIMMER.opacity}},
    animationDuration: `${SHIMMER.ms}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});

export function AnimatedView({motion, style, ...view}: AnimatedViewProps): ReactElement {
  return <View {...view} style={[style, styles[motion]]} />;
}
