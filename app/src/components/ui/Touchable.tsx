import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {PressTarget} from '@/device/PressTarget';
import type {PressTargetProps as TouchableProps} from '@/device/twinProps';
import {sizes} from '@/theme/tokens';

export type {TouchableProps};

/** Anything that can be pressed: large enough for a glove, and it shows the press. */
export function Touchable({style, role = 'button', ...rest}: TouchableProps): ReactElement {
  return <PressTarget {...rest} role={role} style={[styles.target, style]} />;
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center'},
});
