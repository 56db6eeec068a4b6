import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {AppText, type AppTextProps} from '@/components/ui/AppText';

/** The board is drawn for a screen 1920 wide. This is what one of those points is on this screen. */
export const useWallScale = (): number => Math.max(0.4, useWindowDimensions().width / 1920);

/** One line, whose size follows the screen's width. */
export function WallText({size, ...text}: AppTextProps & {size: number}): ReactElement {
  const fontSize = size * useWallScale();
  return (
    <AppText
      kind="title"
      numberOfLines={1}
      {...text}
      style={[styles.digits, {fontSize, lineHeight: fontSize * 1.2}]}
    />
  );
}

const styles = StyleSheet.create({digits: {fontVariant: ['tabular-nums']}});
