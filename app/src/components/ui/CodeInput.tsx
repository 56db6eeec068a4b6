import {type ReactElement, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {colors, type} from '@/theme/tokens';
import {fieldLook} from './FieldFrame';
import {Row} from './Flex';
import {AppText} from './AppText';

interface CodeInputProps {
  label: string;
  length: number;
  value: string;
  invalid: boolean;
  onChange(digits: string): void;
}

/** A box for each digit, under one real input, so that paste and autofill work. */
export function CodeInput({label, length, value, invalid, onChange}: CodeInputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View>
      <Row aria-hidden>
        {Array.from({length}, (_, place) => (
          <View
            key={place}
            style={[
              fieldLook.box,
              styles.box,
              focused && place === value.length && fieldLook.focused,
              invalid && fieldLook.invalid,
            ]}
          >
            <AppText kind="greeting">{value[place]}</AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, length))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 56,
    paddingHorizontal: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // iOS sends no touch to a view that is wholly see-through, so the text is hidden instead.
  input: {
    ...type.input,
    position: 'absolute',
    inset: 0,
    width: '100%',
    color: colors.clear,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
