import {Picker} from '@react-native-picker/picker';
import {type ReactElement, useState} from 'react';
import {Platform, type StyleProp, StyleSheet, type TextStyle, View} from 'react-native';
import {colors, sizes, space} from '@/theme/tokens';
import type {Choice} from './ChoiceSheet';
import {FieldFrame, fieldLook, type FieldProps} from './FieldFrame';
import {AppIcon} from './AppIcon';
import {ChevronDown} from './icons';
import {SelectField} from './SelectField';

export interface PickerFieldProps<T extends string> extends FieldProps {
  value: T;
  choices: readonly Choice<T>[];
  onChange(value: T): void;
}

/** The platform's picker, dressed as a field. On iOS it is a wheel, which unfolds on a tap. */
export function PickerField<T extends string>({
  value,
  choices,
  onChange,
  ...field
}: PickerFieldProps<T>): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const picker = (
    <Picker<T>
      accessibilityLabel={field.label}
      selectedValue={value}
      onValueChange={chosen => onChange(chosen)}
      mode="dropdown"
      dropdownIconColor={colors.secondary}
      itemStyle={fieldLook.text}
      style={Platform.select<StyleProp<TextStyle>>({
        web: [fieldLook.box, fieldLook.text, styles.select],
        android: styles.spinner,
      })}
    >
      {choices.map(choice => (
        <Picker.Item key={choice.value} {...choice} />
      ))}
    </Picker>
  );
  if (Platform.OS === 'ios') {
    const chosen = choices.find(choice => choice.value === value);
    return (
      <View>
        <SelectField {...field} value={chosen?.label} onPress={() => setUnfolded(!unfolded)} />
        {unfolded && picker}
      </View>
    );
  }
  return (
    <FieldFrame {...field}>
      <View style={Platform.OS === 'android' && [fieldLook.box, styles.spinnerBox]}>
        {picker}
        {Platform.OS === 'web' && (
          <View style={styles.chevron}>
            <AppIcon shape={ChevronDown} color={colors.secondary} />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  select: {width: '100%', paddingRight: sizes.touch - space.md},
  spinner: {color: colors.ink},
  spinnerBox: {paddingHorizontal: 0, justifyContent: 'center'},
  chevron: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: space.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
