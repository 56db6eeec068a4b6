import {LIMITS, textField} from '@mmt/domain';
import type {ReactElement} from 'react';
import * as z from 'zod';
import {FormText} from '@/components/plant/FormFields';
import {FormSheet} from '@/components/plant/FormFrames';
import {type Form, useForm} from '@/components/plant/useForm';
import {QuickAnswers} from '@/components/ui/QuickAnswers';

export const noteInput = (most: number = LIMITS.longText): z.ZodObject<{note: z.ZodString}> =>
  z.object({note: textField('A note', 1, most)});

/** Submits a common note on one tap, with whatever is already typed. */
export const submitNote = (form: Form<{note: string}>, note: string): void =>
  form.submitWith({note: [note, form.values.note.trim()].filter(Boolean).join('. ')});

interface NoteSheetProps {
  title: string;
  label: string;
  hint?: string;
  submitLabel: string;
  initial?: string;
  /** In characters. */
  most?: number;
  quickNotes?: readonly string[];
  /** The sheet closes once this is done. */
  onSave(note: string): Promise<unknown>;
  onClose(): void;
}

export function NoteSheet({
  label,
  hint,
  initial = '',
  most,
  quickNotes,
  onSave,
  ...sheet
}: NoteSheetProps): ReactElement {
  const form = useForm({
    initial: {note: initial},
    schema: noteInput(most),
    onSubmit: ({note}) => onSave(note),
    onDone: sheet.onClose,
  });
  return (
    <FormSheet {...sheet} form={form}>
      {quickNotes && (
        <QuickAnswers answers={quickNotes} onChoose={note => submitNote(form, note)} />
      )}
      <FormText form={form} name="note" label={label} hint={hint} required multiline />
    </FormSheet>
  );
}
