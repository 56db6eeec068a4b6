import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, space} from '@/theme/tokens';
import {Column} from './Flex';
import {AppIcon} from './AppIcon';
import {CheckMark} from './Checkbox';
import {ChevronRight} from './icons';
import {Touchable} from './Touchable';
import {AppText, Caption} from './AppText';

export interface OptionRowProps {
  label: string;
  detail?: string | null;
  onPress(): void;
  /** An avatar or icon tile before the words. */
  leading?: ReactNode;
  /** A pill or figure after them. */
  trailing?: ReactNode;
  /** Given, the row is a tick that is on or off. Otherwise it leads somewhere. */
  checked?: boolean;
  disabled?: boolean;
  /** Lines its content up with the text around it. */
  flush?: boolean;
}

export function OptionRow({
  label,
  detail,
  leading,
  trailing,
  checked,
  flush,
  ...tap
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      {...tap}
      {...(checked !== undefined && {role: 'checkbox', 'aria-checked': checked})}
      style={[styles.row, checked && styles.on, flush && styles.flush]}
    >
      {leading}
      <Column gap="none" fill>
        <AppText>{label}</AppText>
        {detail ? <Caption>{detail}</Caption> : null}
      </Column>
      {trailing}
      {checked === undefined ? (
        <AppIcon shape={ChevronRight} color={colors.secondary} />
      ) : (
        <CheckMark checked={checked} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: radii.field,
  },
  flush: {marginHorizontal: -space.sm, paddingVertical: space.xs},
  on: {backgroundColor: colors.tint},
});
