import {Picker} from '@react-native-picker/picker';
import {type ReactElement, useState} from 'react';
import {Platform, type StyleProp, StyleSheet, type TextStyle, View} from 'react-native';
import {colors, sizes, space} from '../../theme/tokens';
import type {Choice} from './ChoiceSheet';
import {FieldFrame, fieldLook, type FieldProps} from './FieldFrame';
import {Glyph} from './Glyph';
import {ChevronDown} from './glyphs';
import {OpenerBox} from './OpenerBox';

export interface PickerBoxProps<T extends string> extends FieldProps {
  value: T;
  choices: readonly Choice<T>[];
  onChange(value: T): void;
}

/** The platform's picker, dressed as a field. On iOS it is a wheel, which unfolds on a tap. */
export function PickerBox<T extends string>({
  value,
  choices,
  onChange,
  ...field
}: PickerBoxProps<T>): ReactElement {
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
        <OpenerBox {...field} value={chosen?.label} onPress={() => setUnfolded(!unfolded)} />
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
            <Glyph shape={ChevronDown} color={colors.secondary} />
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
