import {LIMITS, type LogInput, logInput} from '@mmt/domain';
import type {ReactElement, ReactNode} from 'react';
import {fieldText, typedValue} from '@/format/numbers';
import {Button} from '@/components/ui/Buttons';
import type {Choice} from '@/components/ui/ChoiceSheet';
import type {SheetAction} from '@/components/ui/Sheet';
import {FormNumber, FormPicker, FormText} from '@/components/plant/FormFields';
import {FormSheet} from '@/components/plant/FormFrames';
import {useForm} from '@/components/plant/useForm';
import {MinuteChips} from './MinuteChips';

interface LogSheetProps {
  title: string;
  initial?: Partial<LogInput>;
  /** Given, the sheet asks whose time it is. */
  workers?: Choice<string>[];
  /** The sheet closes once this is done. */
  onSave(log: LogInput, changes: Partial<LogInput>): Promise<unknown>;
  /** Given, a time that is too long for one log can be saved as several. */
  onSplit?(logs: LogInput[]): void;
  onClose(): void;
  /** Takes the place of `onClose` after saving. */
  onDone?(): void;
  dismiss?: SheetAction;
  children?: ReactNode;
}

const splitMinutes = (minutes: number): number[] =>
  Array.from({length: Math.ceil(minutes / LIMITS.logMinutes)}, (_, index) =>
    Math.min(LIMITS.logMinutes, minutes - index * LIMITS.logMinutes),
  );

export function LogSheet({
  initial,
  workers,
  onSave,
  onSplit,
  onDone,
  children,
  ...sheet
}: LogSheetProps): ReactElement {
  const form = useForm({
    initial: {
      minutes: fieldText(initial?.minutes),
      note: initial?.note ?? '',
      technicianId: initial?.technicianId ?? workers?.[0]?.value ?? '',
    },
    schema: logInput,
    toInput: values => ({
      ...values,
      minutes: typedValue(values.minutes),
      technicianId: values.technicianId || undefined,
    }),
    onSubmit: (log, {changes}) => onSave(log, changes),
    onDone: onDone ?? sheet.onClose,
    failedTitle: 'The time was not saved',
  });
  const typed = typedValue(form.values.minutes) ?? 0;
  const pieces =
    Number.isInteger(typed) && typed <= (initial?.minutes ?? 0) ? splitMinutes(typed) : [];
  return (
    <FormSheet {...sheet} form={form} submitLabel="Save time">
      {workers && (
        <FormPicker form={form} name="technicianId" label="Whose time" choices={workers} />
      )}
      <FormNumber
        whole
        form={form}
        name="minutes"
        label="Minutes"
        required
        hint={`From 1 to ${LIMITS.logMinutes}.`}
      />
      {onSplit && pieces.length > 1 ? (
        <Button
          look="tinted"
          label={`Split into ${pieces.length} logs`}
          onPress={() =>
            onSplit(
              pieces.map(minutes => ({
                minutes,
                note: form.values.note.trim().slice(0, LIMITS.longText) || null,
              })),
            )
          }
        />
      ) : (
        <MinuteChips onChoose={minutes => form.set('minutes', minutes)} />
      )}
      <FormText form={form} name="note" label="Note" multiline />
      {children}
    </FormSheet>
  );
}
