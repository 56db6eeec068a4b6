import type {ReactElement, ReactNode, Ref} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import {sizes} from '@/theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

interface KeyPress {
  key: string;
  preventDefault(): void;
}

/** Anything that can be pressed: large enough for a glove, and it shows the press. */
export function Touchable({
  style,
  role = 'button',
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  // The web gives the space bar to buttons alone, and people expect it on ticks and switches too.
  const spaceBar = 'aria-checked' in rest &&
    !rest.disabled && {
      onKeyDown: (event: KeyPress) => {
        if (event.key === ' ') {
          event.preventDefault();
          onPress();
        }
      },
    };
  return (
    <Pressable
      {...(spaceBar as object)}
      {...rest}
      role={role}
      onPress={() => onPress()}
      style={state => [styles.target, style, state.pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center'},
  pressed: {opacity: 0.65},
});
