import type {ReactElement} from 'react';
import {DateInput} from '@/device/DateInput';
import {dayOf, noonOn} from '@/format/dates';
import {FieldFrame, fieldLook, type FieldProps} from './FieldFrame';

export interface DateInputFieldProps extends FieldProps {
  /** YYYY-MM-DD, or an instant in `datetime` mode. Empty for none. */
  value: string;
  mode: 'date' | 'datetime';
  /** What is typed but is no date, such as 31 April, comes as text that no schema takes. */
  onChange(value: string): void;
}

const NO_DATE = '?';

const FAULTS: Record<string, string> = {
  '': 'Enter a date.',
  [NO_DATE]: 'This is not a whole date. Check the day, and give the year in four digits.',
};

const SPELLINGS = {
  date: {read: noonOn, write: dayOf},
  datetime: {read: (text: string) => new Date(text), write: (date: Date) => date.toISOString()},
};

export function DateInputField({
  value,
  mode,
  onChange,
  error,
  ...field
}: DateInputFieldProps): ReactElement {
  const {read, write} = SPELLINGS[mode];
  const change = (text: string): void => (text === value ? undefined : onChange(text));
  return (
    <FieldFrame {...field} error={error && (FAULTS[value] ?? error)}>
      <DateInput
        label={field.label}
        value={value in FAULTS ? null : read(value)}
        mode={mode}
        onChange={date => change(write(date))}
        onNoDate={empty => change(empty ? '' : NO_DATE)}
        style={[fieldLook.box, Boolean(error) && fieldLook.invalid]}
        textStyle={fieldLook.text}
      />
    </FieldFrame>
  );
}
