import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {colors, fixedType, type} from '@/theme/tokens';

export interface AppTextProps extends TextProps {
  kind?: keyof typeof type;
  color?: string;
  /** Secondary text. */
  quiet?: boolean;
  centred?: boolean;
  /** Takes the spare width of its row. */
  fill?: boolean;
  /** Keeps this size whatever the person's text size. */
  fixed?: keyof typeof fixedType;
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

const faces = StyleSheet.create(type);

export function AppText({
  kind = 'body',
  color,
  quiet,
  centred,
  fill,
  fixed,
  heading,
  style,
  ...rest
}: AppTextProps): ReactElement {
  return (
    <Text
      {...(heading && {role: 'heading', 'aria-level': heading})}
      allowFontScaling={!fixed}
      {...rest}
      style={[
        faces[kind],
        fixed && fixedType[fixed],
        quiet ? styles.quiet : styles.ink,
        color !== undefined && {color},
        centred && styles.centred,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

/** The smallest line of secondary text, such as a time or a count. */
export function Caption(text: AppTextProps): ReactElement {
  return <AppText kind="meta" quiet {...text} />;
}

/** A sentence of help, in secondary text. */
export function Hint(text: AppTextProps): ReactElement {
  return <AppText kind="small" quiet {...text} />;
}

const styles = StyleSheet.create({
  ink: {color: colors.ink, flexShrink: 1},
  quiet: {color: colors.secondary, flexShrink: 1},
  centred: {textAlign: 'center'},
  fill: {flex: 1, minWidth: 0},
});
