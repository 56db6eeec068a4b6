import {LIMITS, textField} from '@mmt/domain';
import type {ReactElement} from 'react';
import * as z from 'zod';
import {Chip, ChipCloud} from '@/components/ui/Chips';
import {FormText} from '@/components/plant/FormFields';
import {FormSheet} from '@/components/plant/FormFrames';
import {type Form, useForm} from '@/components/plant/useForm';

export const noteInput = (most: number = LIMITS.longText): z.ZodObject<{note: z.ZodString}> =>
  z.object({note: textField('A note', 1, most)});

/** Common notes, each of which submits on one tap, with whatever is already typed. */
export function QuickNotes({
  form,
  notes,
}: {
  form: Form<{note: string}>;
  notes: readonly string[];
}): ReactElement {
  return (
    <ChipCloud>
      {notes.map(note => (
        <Chip
          key={note}
          label={note}
          onPress={() =>
            form.submitWith({note: [note, form.values.note.trim()].filter(Boolean).join('. ')})
          }
        />
      ))}
    </ChipCloud>
  );
}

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
      {quickNotes && <QuickNotes form={form} notes={quickNotes} />}
      <FormText form={form} name="note" label={label} hint={hint} required multiline />
    </FormSheet>
  );
}
