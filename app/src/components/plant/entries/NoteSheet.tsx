import {LIMITS, textField} from '@mmt/domain';
import type {ReactElement} from 'react';
import * as z from 'zod';
import {Chip, ChipCloud} from '@/components/ui/Chips';
import {FormText} from '@/components/plant/FormFields';
import {FormSheet} from '@/components/plant/FormFrames';
import {useForm} from '@/components/plant/useForm';

const noteInput = z.object({note: textField('A note', 1, LIMITS.longText)});

interface NoteSheetProps {
  title: string;
  label: string;
  submitLabel: string;
  initial?: string;
  /** Common notes, each of which submits on one tap. */
  quickNotes?: readonly string[];
  onSave(note: string): Promise<unknown>;
  onClose(): void;
}

export function NoteSheet({
  label,
  initial = '',
  quickNotes,
  onSave,
  ...sheet
}: NoteSheetProps): ReactElement {
  const form = useForm({
    initial: {note: initial},
    schema: noteInput,
    onSubmit: ({note}) => onSave(note),
  });
  return (
    <FormSheet {...sheet} form={form}>
      {quickNotes && (
        <ChipCloud>
          {quickNotes.map(note => (
            <Chip
              key={note}
              label={note}
              onPress={() =>
                form.submitWith({note: [note, form.values.note.trim()].filter(Boolean).join('. ')})
              }
            />
          ))}
        </ChipCloud>
      )}
      <FormText form={form} name="note" label={label} required multiline />
    </FormSheet>
  );
}
