import type {ReactElement} from 'react';
import {DateInput} from '../../device/DateInput';
import {FieldFrame, fieldLook, type FieldProps} from './FieldFrame';

export interface DateBoxProps extends FieldProps {
  value: Date | null;
  mode: 'date' | 'datetime';
  onChange(date: Date): void;
}

export function DateBox({value, mode, onChange, ...field}: DateBoxProps): ReactElement {
  return (
    <FieldFrame {...field}>
      <DateInput
        label={field.label}
        value={value}
        mode={mode}
        onChange={onChange}
        style={[fieldLook.box, Boolean(field.error) && fieldLook.invalid]}
        textStyle={fieldLook.text}
      />
    </FieldFrame>
  );
}
