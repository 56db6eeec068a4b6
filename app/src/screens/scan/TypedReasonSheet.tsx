import {LIMITS} from '@mmt/domain';
import type {ReactElement} from 'react';
import {NoteSheet} from '@/components/plant/entries/NoteSheet';

const COMMON_REASONS = [
  'Label missing',
  'Label unreadable',
  'Label out of reach',
  'Camera not working',
];

interface TypedReasonSheetProps {
  onSave(reason: string): Promise<unknown>;
  onClose(): void;
}

/** Where a plant requires the scan, a typed tag counts only with a reason. */
export function TypedReasonSheet(props: TypedReasonSheetProps): ReactElement {
  return (
    <NoteSheet
      title="Why was the tag typed?"
      label="Reason"
      hint="This plant asks for a scan. Your reason shows on the order."
      submitLabel="Continue"
      most={LIMITS.reason}
      quickNotes={COMMON_REASONS}
      {...props}
    />
  );
}
