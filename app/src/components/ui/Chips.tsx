import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, radii, space, textWidth} from '../../theme/tokens';
import {GlyphButton} from './Buttons';
import {Row, useWide} from './Flex';
import {glass} from './Glass';
import {Glyph, type GlyphShape} from './Glyph';
import {Check, ChevronDown, X} from './glyphs';
import {Tap} from './Tap';
import {Txt} from './Txt';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Given, the chip is a tick that is on or off. */
  checked?: boolean;
  glyph?: GlyphShape;
}

/** A one-tap answer. It looks smaller than the area that takes the tap. */
export function Chip({label, onPress, checked, glyph}: ChipProps): ReactElement {
  const shape = checked ? Check : glyph;
  const color = checked ? colors.primary : colors.ink;
  return (
    <Tap
      onPress={onPress}
      style={styles.capped}
      {...(checked !== undefined && {role: 'checkbox', 'aria-checked': checked})}
    >
      <Row gap="xs" style={[styles.chip, styles.outlined, checked && styles.on]}>
        {shape && <Glyph shape={shape} size={16} color={color} />}
        <Txt kind="small" color={color} numberOfLines={1}>
          {label}
        </Txt>
      </Row>
    </Tap>
  );
}

interface FilterChipProps {
  label: string;
  /** What is chosen, in words. Undefined while the filter is off. */
  value?: string;
  onOpen(): void;
  onClear(): void;
}

export function FilterChip({label, value, onOpen, onClear}: FilterChipProps): ReactElement {
  const on = value !== undefined;
  return (
    <View>
      <Tap onPress={onOpen}>
        <Row gap="xs" style={[glass.surface, styles.chip, on && styles.on, on && styles.clearable]}>
          <Txt kind="small" color={on ? colors.primary : colors.ink}>
            {on ? `${label} · ${value}` : label}
          </Txt>
          {!on && <Glyph shape={ChevronDown} size={16} color={colors.secondary} />}
        </Row>
      </Tap>
      {on && (
        <GlyphButton
          bare
          label={`Clear ${label}`}
          glyph={X}
          color={colors.primary}
          onPress={onClear}
          style={styles.clear}
        />
      )}
    </View>
  );
}

/** Chips on as many lines as they need. */
export function ChipCloud({children}: {children: ReactNode}): ReactElement {
  return (
    <Row wrap style={styles.cloud}>
      {children}
    </Row>
  );
}

/**
 * Where there may be no finger to swipe with, a cloud. Otherwise one line that scrolls sideways,
 * out to the edges of a parent padded by `inset`.
 */
export function ChipStrip({
  inset = 'lg',
  children,
}: {
  inset?: keyof typeof space;
  children: ReactNode;
}): ReactElement {
  return useWide() ? (
    <ChipCloud>{children}</ChipCloud>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, {marginHorizontal: -space[inset]}]}
      contentContainerStyle={[styles.stripContent, {paddingHorizontal: space[inset]}]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  capped: {maxWidth: textWidth(220), flexShrink: 1},
  cloud: {rowGap: 0},
  chip: {
    minHeight: 38,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.round,
  },
  outlined: {borderWidth: 1, borderColor: colors.hairline, backgroundColor: colors.white},
  on: {borderColor: colors.tintBorder, backgroundColor: colors.tint},
  clearable: {paddingRight: 44},
  clear: {position: 'absolute', right: 0, top: 0, bottom: 0},
  strip: {flexGrow: 0, flexShrink: 0},
  stripContent: {gap: space.sm, alignItems: 'center'},
});
