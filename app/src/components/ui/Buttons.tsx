import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors, radii, ramps, shadows, sizes, space, tones} from '@/theme/tokens';
import {FooterTouchable} from './FooterTouchable';
import {glass} from './Glass';
import {AppIcon, type IconShape} from './AppIcon';
import {Plus} from './icons';
import {RampFill} from './Gradients';
import {Touchable, type TouchableProps} from './Touchable';
import {AppText} from './AppText';
import {useArmed} from './useArmed';

const LOOKS = {
  primary: {text: colors.white, fill: colors.primary, border: colors.primary},
  success: {text: colors.white, fill: colors.success, border: colors.success},
  danger: tones.alarm,
  caution: tones.red,
  tinted: tones.blue,
  grey: tones.grey,
  white: {text: colors.primary, fill: colors.white, border: colors.tintBorder},
  onHero: {text: colors.white, fill: colors.onHero, border: colors.onHeroBorder},
  link: {text: colors.primary, fill: colors.clear, border: colors.clear},
};

export type ButtonLook = keyof typeof LOOKS;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  look?: ButtonLook;
  icon?: IconShape;
  /** The screen's one main action. */
  large?: boolean;
  /** Shares the width of its row. */
  grow?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** It cannot be undone, so it takes no press in its first moment. Every red button is final. */
  final?: boolean;
}

export function Button({
  label,
  look = 'primary',
  icon,
  large,
  grow,
  busy,
  final = look === 'danger',
  onPress,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const {text, fill, border} = LOOKS[look];
  const armed = useArmed(final);
  const Target = large ? FooterTouchable : Touchable;
  return (
    <Target
      aria-busy={busy}
      disabled={!armed}
      {...(large && {label})}
      {...rest}
      onPress={() => !busy && onPress()}
      style={[
        styles.button,
        {backgroundColor: fill, borderColor: border},
        look === 'link' && styles.link,
        large && styles.large,
        grow && styles.grow,
        !armed && styles.unarmed,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        icon && <AppIcon shape={icon} color={text} size={large ? 22 : 18} />
      )}
      <AppText kind={large ? 'lead' : 'strong'} color={text} centred>
        {label}
      </AppText>
    </Target>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  /** Read out in place of the icon. */
  label: string;
  icon: IconShape;
  color?: string;
  /** Without the glass square behind it. */
  bare?: boolean;
  count?: number;
}

export function IconButton({
  label,
  icon,
  color,
  bare,
  count = 0,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...rest} style={[styles.square, !bare && glass.surface, style]}>
      <AppIcon shape={icon} color={color} />
      {count > 0 && (
        <View style={styles.count}>
          <AppText kind="pill" fixed="small" color={colors.white}>
            {count > 99 ? '99+' : count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

/** Room that a list leaves at its foot, so that its last row clears the floating button. */
export const FLOATING_CLEARANCE = 96;

export function FloatingButton({label, onPress}: {label: string; onPress(): void}): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.halo}>
      <View style={styles.floating}>
        <RampFill ramp={ramps.button} diagonal />
        <AppIcon shape={Plus} size={28} color={colors.white} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  link: {paddingHorizontal: space.sm},
  large: {minHeight: sizes.mainButton, borderRadius: radii.button},
  grow: {flexGrow: 1},
  unarmed: {opacity: 0.65},
  square: {alignItems: 'center', borderRadius: radii.control},
  count: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.error,
  },
  halo: {
    position: 'absolute',
    right: space.lg - 5,
    bottom: space.md,
    padding: 5,
    borderRadius: radii.card + 5,
    backgroundColor: colors.halo,
  },
  floating: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.hero,
  },
});
