import type {LucideIcon} from 'lucide-react-native';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, sizes, type Tone, tones} from '@/theme/tokens';

export type IconShape = LucideIcon;

interface AppIconProps {
  shape: IconShape;
  size?: number;
  color?: string;
}

export const AppIcon = memo(
  ({shape: Shape, size = 20, color = colors.ink}: AppIconProps): ReactElement => (
    <View aria-hidden>
      <Shape size={size} color={color} strokeWidth={sizes.iconStroke} />
    </View>
  ),
);

interface TileProps {
  shape: IconShape;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted, rounded square. */
export function IconTile({shape, tone = 'blue', size = 40}: TileProps): ReactElement {
  const {fill, text} = tones[tone];
  const box = {width: size, height: size, borderRadius: size * 0.3, backgroundColor: fill};
  return (
    <View style={[styles.tile, box]}>
      <AppIcon shape={shape} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({tile: {alignItems: 'center', justifyContent: 'center'}});
