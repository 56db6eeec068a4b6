import {useState, type ChangeEvent, type ComponentType, type ReactElement} from 'react';
import * as ReactNativeWeb from 'react-native';
import type {DateInputProps} from './twinProps';

/** Makes a DOM element that takes React Native styles. The phone's types don't know of it. */
const {unstable_createElement: createElement} = ReactNativeWeb as unknown as {
  unstable_createElement: (tag: string | ComponentType, props: object) => ReactElement;
};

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

const styles = ReactNativeWeb.StyleSheet.create({
  input: {boxSizing: 'border-box', width: '100%', borderStyle: 'solid', borderWidth: 0},
});
