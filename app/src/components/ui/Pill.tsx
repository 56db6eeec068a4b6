import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, space, type Tone, tones} from '../../theme/tokens';
import {Row} from './Flex';
import {Glyph, type GlyphShape} from './Glyph';
import {Txt, type TxtProps} from './Txt';

export function Pill({
  label,
  tone,
  glyph,
}: {
  label: string;
  tone: Tone;
  glyph?: GlyphShape;
}): ReactElement {
  const {text, fill, border} = tones[tone];
  // The outer row keeps the pill as narrow as its words inside a column.
  return (
    <Row style={styles.fit}>
      <Row gap="xs" style={[styles.pill, styles.fit, {backgroundColor: fill, borderColor: border}]}>
        {glyph && <Glyph shape={glyph} size={14} color={text} />}
        <Txt kind="pill" color={text}>
          {label}
        </Txt>
      </Row>
    </Row>
  );
}

/** A line of small text behind an icon of the same colour. */
export function GlyphLine({
  glyph,
  color = colors.secondary,
  ...text
}: TxtProps & {glyph: GlyphShape}): ReactElement {
  return (
    <Row style={styles.fit}>
      <Glyph shape={glyph} size={16} color={color} />
      <Txt kind="small" color={color} {...text} />
    </Row>
  );
}

export function Avatar({name, size = 36}: {name: string; size?: number}): ReactElement {
  const letters = name
    .split(/\s+/)
    .slice(0, size < 30 ? 1 : 2)
    .map(word => [...word][0] ?? '');
  return (
    <View aria-hidden style={[styles.avatar, {minWidth: size, minHeight: size}]}>
      <Txt kind="pill" fixed={size > 40 ? 'large' : 'small'} color={colors.white}>
        {letters.join('').toUpperCase()}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  fit: {flexShrink: 1, maxWidth: '100%'},
  pill: {
    paddingHorizontal: 10,
    paddingVertical: space.xs - 1,
    borderWidth: 1,
    borderRadius: radii.round,
  },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});
