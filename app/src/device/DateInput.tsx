import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useState, type ReactElement} from 'react';
import {Keyboard, Platform, Pressable, StyleSheet, Text, View} from 'react-native';
import {colors} from '@/theme/tokens';
import type {DateInputProps} from './twinProps';

export function DateInput(props: DateInputProps): ReactElement {
  const {label, value, mode, onChange, style, textStyle} = props;
  const [open, setOpen] = useState(false);
  const start = value ?? new Date(new Date().setHours(0, 0, 0, 0));
  const shown =
    value?.toLocaleString(undefined, {
      dateStyle: 'medium',
      timeStyle: mode === 'datetime' ? 'short' : undefined,
    }) ?? 'Choose a date';

  // Android has one dialog for the day and another for the time.
  const ask = (part: 'date' | 'time', from: Date): void =>
    DateTimePickerAndroid.open({
      mode: part,
      value: from,
      onValueChange: (_event, date) =>
        part === 'date' && mode === 'datetime' ? ask('time', date) : onChange(date),
    });

  const press = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      ask('date', start);
      return;
    }
    // The calendar shows `start` as chosen, and reports no tap on a day that already is.
    if (!value) {
      onChange(start);
    }
    setOpen(!open);
  };

  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={shown}
        onPress={press}
        style={({pressed}) => [styles.field, style, pressed && styles.pressed]}
      >
        <Text style={textStyle}>{shown}</Text>
      </Pressable>
      {open && (
        <DateTimePicker
          mode={mode}
          display="inline"
          themeVariant="light"
          accentColor={colors.primary}
          value={start}
          onValueChange={(_event, date) => onChange(date)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({field: {justifyContent: 'center'}, pressed: {opacity: 0.7}});
