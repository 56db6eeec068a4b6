import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View, type ViewProps} from 'react-native';
import {colors, sizes, space} from '@/theme/tokens';

export interface FlexProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the spare room of its parent. */
  fill?: boolean;
}

interface RowProps extends FlexProps {
  wrap?: boolean;
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
  top?: boolean;
}

export function Column({gap = 'md', fill, style, ...rest}: FlexProps): ReactElement {
  return <View {...rest} style={[gaps[gap], fill && styles.fill, style]} />;
}

export function Row({gap = 'sm', wrap, spread, top, style, ...rest}: RowProps): ReactElement {
  const row = [styles.row, wrap && styles.wrap, spread && styles.spread, top && styles.top];
  return <Column {...rest} gap={gap} style={[row, style]} />;
}

export function Hairline(): ReactElement {
  return <View style={styles.hairline} />;
}

/** From this width on there is a sidebar, lists are tables and sheets are dialogs. */
export const useWide = (): boolean => useWindowDimensions().width >= sizes.wideFrom;

const gaps = StyleSheet.create({
  none: {},
  xs: {gap: space.xs},
  sm: {gap: space.sm},
  md: {gap: space.md},
  lg: {gap: space.lg},
  xl: {gap: space.xl},
  xxl: {gap: space.xxl},
});

const styles = StyleSheet.create({
  fill: {flex: 1, minWidth: 0},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
  top: {alignItems: 'flex-start'},
  hairline: {height: 1, backgroundColor: colors.hairline},
});
