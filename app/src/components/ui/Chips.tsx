import {type ReactElement, type ReactNode, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {colors, radii, sizes, space, textWidth} from '@/theme/tokens';
import {IconButton} from './Buttons';
import {Row, useWide} from './Flex';
import {glass} from './Glass';
import {AppIcon, type IconShape} from './AppIcon';
import {Check, ChevronDown, X} from './icons';
import {Touchable} from './Touchable';
import {AppText} from './AppText';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Given, the chip is a tick that is on or off. */
  checked?: boolean;
  icon?: IconShape;
  disabled?: boolean;
}

/** A one-tap answer. It looks smaller than the area that takes the tap. */
export function Chip({label, onPress, checked, icon, disabled}: ChipProps): ReactElement {
  const shape = checked ? Check : icon;
  const color = checked ? colors.primary : colors.ink;
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      style={styles.capped}
      {...(checked !== undefined && {role: 'checkbox', 'aria-checked': checked})}
    >
      <Row gap="xs" style={[styles.chip, styles.outlined, checked && styles.on]}>
        {shape && <AppIcon shape={shape} size={16} color={color} />}
        <AppText kind="small" color={color} numberOfLines={1}>
          {label}
        </AppText>
      </Row>
    </Touchable>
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
  // However long the value, the button that clears it stays on the screen.
  const maxWidth = Math.min(useWindowDimensions().width - 2 * space.lg, sizes.dialog);
  return (
    <View style={{maxWidth}}>
      <Touchable onPress={onOpen}>
        <Row gap="xs" style={[glass.surface, styles.chip, on && styles.on, on && styles.clearable]}>
          <AppText kind="small" color={on ? colors.primary : colors.ink} numberOfLines={1}>
            {on ? `${label} · ${value}` : label}
          </AppText>
          {!on && <AppIcon shape={ChevronDown} size={16} color={colors.secondary} />}
        </Row>
      </Touchable>
      {on && (
        <IconButton
          bare
          label={`Clear ${label}`}
          icon={X}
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
  rewindOn,
  children,
}: {
  inset?: keyof typeof space;
  /** How many chips have moved to the front. It scrolls back to show them. */
  rewindOn?: number;
  children: ReactNode;
}): ReactElement {
  const strip = useRef<ScrollView>(null);
  useEffect(() => {
    if (rewindOn) {
      strip.current?.scrollTo({x: 0});
    }
  }, [rewindOn]);
  return useWide() ? (
    <ChipCloud>{children}</ChipCloud>
  ) : (
    <ScrollView
      ref={strip}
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
