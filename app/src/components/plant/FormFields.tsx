import type {ReactElement} from 'react';
import {readingHint} from '@/format/numbers';
import {Banner} from '@/components/ui/Banner';
import {PickerField, type PickerFieldProps} from '@/components/ui/PickerField';
import {InputField, type InputFieldProps} from '@/components/ui/InputField';
import type {Form} from './useForm';

/** The names of a form's values that are of one type. */
type NameOf<Values, Type> = {
  [Name in keyof Values]: Values[Name] extends Type ? Name : never;
}[keyof Values] &
  string;

interface Bound<Values> {
  form: Form<Values>;
  name: NameOf<Values, string>;
}

/** Enter submits the form from any field of one line. */
export function FormText<Values>({
  form,
  name,
  ...box
}: Bound<Values> & InputFieldProps): ReactElement {
  return (
    <InputField
      ref={form.anchor(name)}
      value={form.values[name] as string}
      error={form.errors[name]}
      onChangeText={text => form.set(name, text as Values[typeof name])}
      onSubmitEditing={box.multiline ? undefined : form.submit}
      {...box}
    />
  );
}

/** Holds text, so nothing typed is cut short. `typedValue` reads it for the schema. */
export function FormNumber<Values>({
  whole,
  ...field
}: Bound<Values> & InputFieldProps & {whole?: boolean}): ReactElement {
  const hint = readingHint(field.form.values[field.name] as string) ?? field.hint;
  return (
    <FormText inputMode={whole ? 'numeric' : 'decimal'} selectTextOnFocus {...field} hint={hint} />
  );
}

type PickerSetup<T extends string> = Omit<PickerFieldProps<T>, 'value' | 'onChange'>;

export function FormPicker<Values, T extends string>({
  form,
  name,
  ...box
}: Bound<Values> & PickerSetup<T>): ReactElement {
  return (
    <PickerField<T>
      value={form.values[name] as T}
      error={form.errors[name]}
      onChange={value => form.set(name, value as Values[typeof name])}
      {...box}
    />
  );
}

export function FormProblem({form}: {form: Pick<Form<unknown>, 'problem'>}): ReactElement | null {
  return form.problem ? <Banner tone="red" title={form.problem} /> : null;
}
