import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '@/theme/tokens';
import {AppIcon} from './AppIcon';
import {Check} from './icons';
import {Touchable} from './Touchable';

export function CheckMark({checked}: {checked: boolean}): ReactElement {
  return (
    <View style={[styles.box, checked && styles.ticked]}>
      {checked && <AppIcon shape={Check} size={16} color={colors.white} />}
    </View>
  );
}

/** A tick with no words beside it. Its label is read out. */
export function Checkbox({
  label,
  checked,
  onPress,
}: {
  label: string;
  checked: boolean;
  onPress(): void;
}): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={styles.target}
    >
      <CheckMark checked={checked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {alignItems: 'center'},
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
  },
  ticked: {borderColor: colors.primary, backgroundColor: colors.primary},
});
