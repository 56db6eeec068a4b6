import {useState, type ReactElement, type SyntheticEvent} from 'react';
import {StyleSheet} from 'react-native';
import {unstable_createElement as createElement} from 'react-native-web';
import type {DateInputProps} from './twinProps';

/** Its text can neither wrap nor scroll, so large type stops growing at the screen's width. */
const FITTED = {fontSize: 'min(1rem, 5.5vw)'};

const localText = (date: Date): string =>
  new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 16);

export function DateInput(props: DateInputProps): ReactElement {
  const {label, value, mode, onChange, onNoDate, style, textStyle} = props;
  // A year of one to three digits is not a date yet, and must not be overwritten while it is typed.
  const [typed, setTyped] = useState('');
  const whole = value ? localText(value) : typed;
  const shown = mode === 'date' ? whole.slice(0, 10) : whole;

  function report({
    currentTarget: {value: text, validity},
  }: SyntheticEvent<HTMLInputElement>): void {
    if (!/^[1-9]\d{3}-/.test(text)) {
      setTyped(text);
      onNoDate(text === '' && !validity.badInput);
    } else if (text !== shown) {
      onChange(new Date(mode === 'date' ? `${text}T12:00` : text));
    }
  }

  return createElement('input', {
    type: mode === 'date' ? 'date' : 'datetime-local',
    'aria-label': label,
    max: mode === 'date' ? '9999-12-31' : '9999-12-31T23:59',
    value: shown,
    style: [styles.input, style, textStyle, FITTED],
    onChange: report,
    // Between empty and half-typed a browser reports no change.
    onKeyUp: report,
  });
}

const styles = StyleSheet.create({
  input: {boxSizing: 'border-box', width: '100%', borderStyle: 'solid', borderWidth: 0},
});
