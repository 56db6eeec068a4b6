import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, shadows, space} from '@/theme/tokens';
import {Column, type FlexProps} from './Flex';
import {Touchable, type TouchableProps} from './Touchable';

export const glass = StyleSheet.create({
  surface: {
    backgroundColor: colors.glass,
    borderColor: colors.glassBorder,
    borderWidth: 1,
    boxShadow: shadows.glass,
  },
  panel: {borderRadius: radii.card, padding: space.lg},
  stacked: {gap: space.md},
});

export function GlassPanel({style, ...rest}: FlexProps): ReactElement {
  return <Column {...rest} style={[glass.surface, glass.panel, style]} />;
}

/** A glass panel that opens something. */
export function GlassTouchable({style, ...rest}: TouchableProps): ReactElement {
  return <Touchable {...rest} style={[glass.surface, glass.panel, glass.stacked, style]} />;
}
