import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import type {PressTargetProps} from './twinProps';

export function PressTarget({style, onPress, onTapEnd, ...rest}: PressTargetProps): ReactElement {
  return (
    <Pressable
      {...rest}
      onPress={() => onPress()}
      // A press by key has no place on the page.
      onPressOut={({nativeEvent}) => nativeEvent.pageX && onTapEnd?.()}
      style={({pressed}) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.65}});
