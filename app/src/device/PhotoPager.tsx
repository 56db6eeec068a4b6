import {useEffect, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {boundShift, boundZoom, indexAfterSwipe, TAP_ZOOM} from './photos/zoomRules';
import type {PhotoPagerProps} from './twinProps';

function Pages({count, index, onIndex, renderPhoto}: PhotoPagerProps): ReactElement {
  const {width, height} = useWindowDimensions();
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  useEffect(() => {
    zoom.set(1);
    x.set(0);
    y.set(0);
  }, [index, zoom, x, y]);

  const settleAt = (target: number): void => {
    'worklet';
    zoom.set(withTiming(target));
    x.set(withTiming(boundShift(x.get(), width, target)));
    y.set(withTiming(boundShift(y.get(), height, target)));
  };

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange}) => {
      'worklet';
      zoom.set(boundZoom(zoom.get() * scaleChange));
    },
    onDeactivate: () => {
      'worklet';
      settleAt(zoom.get());
    },
  });
  const drag = usePanGesture({
    maxPointers: 1,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      const moved = x.get() + changeX;
      x.set(zoom.get() > 1 ? boundShift(moved, width, zoom.get()) : moved);
      y.set(boundShift(y.get() + changeY, height, zoom.get()));
    },
    onDeactivate: () => {
      'worklet';
      const next = zoom.get() > 1 ? index : indexAfterSwipe(index, count, x.get());
      if (next === index) {
        settleAt(zoom.get());
      } else {
        scheduleOnRN(onIndex, next);
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: () => {
      'worklet';
      settleAt(zoom.get() > 1 ? 1 : TAP_ZOOM);
    },
  });

  const placed = useAnimatedStyle(() => ({
    transform: [{translateX: x.get()}, {translateY: y.get()}, {scale: zoom.get()}],
  }));

  return (
    <GestureDetector gesture={useSimultaneousGestures(pinch, drag, doubleTap)}>
      <Animated.View style={styles.frame} collapsable={false}>
        <Animated.View style={[styles.frame, placed]}>{renderPhoto(index)}</Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

/** Has a gesture root of its own, because on Android a Modal lies outside the app's. */
export function PhotoPager(props: PhotoPagerProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.frame}>
      <Pages {...props} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({frame: {flex: 1, overflow: 'hidden'}});
