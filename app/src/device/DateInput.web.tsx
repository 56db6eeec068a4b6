import {useState, type ChangeEvent, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
// @ts-expect-error react-native-web has no types. This makes a DOM element that takes its styles.
import {unstable_createElement as createElement} from 'react-native-web';
import type {DateInputProps} from './twinProps';

const localText = (date: Date): string =>
  new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 16);

export function DateInput(props: DateInputProps): ReactElement {
  const {label, value, mode, onChange, style, textStyle} = props;
  // Half-typed text is not a date yet, and must not be overwritten while the person types.
  const [typing, setTyping] = useState<string>();
  const whole = value ? localText(value) : '';

  return createElement('input', {
    type: mode === 'date' ? 'date' : 'datetime-local',
    'aria-label': label,
    max: mode === 'date' ? '9999-12-31' : '9999-12-31T23:59',
    value: typing ?? (mode === 'date' ? whole.slice(0, 10) : whole),
    style: [styles.input, style, textStyle],
    onBlur: () => setTyping(undefined),
    onChange: ({target}: ChangeEvent<HTMLInputElement>) => {
      const complete = /^[1-9]\d{3}-/.test(target.value);
      setTyping(complete ? undefined : target.value);
      if (complete) {
        const time = mode === 'date' ? whole.slice(10) || 'T00:00' : '';
        onChange(new Date(target.value + time));
      }
    },
  });
}

const styles = StyleSheet.create({
  input: {boxSizing: 'border-box', width: '100%', borderStyle: 'solid', borderWidth: 0},
});
