import {LIMITS, textField} from '@mmt/domain';
import type {ReactElement} from 'react';
import * as z from 'zod';
import {FormText} from '@/components/plant/FormFields';
import {FormSheet} from '@/components/plant/FormFrames';
import {useForm} from '@/components/plant/useForm';
import {AppText} from '@/components/ui/AppText';
import {Chip, ChipCloud} from '@/components/ui/Chips';

const COMMON_REASONS = [
  'Label missing',
  'Label unreadable',
  'Label out of reach',
  'Camera not working',
];

const reasonInput = z.object({reason: textField('The reason', 1, LIMITS.reason)});

interface TypedReasonSheetProps {
  onReason(reason: string): void;
  onClose(): void;
}

/** Where a plant requires the scan, a typed tag counts only with a reason. */
export function TypedReasonSheet({onReason, onClose}: TypedReasonSheetProps): ReactElement {
  const form = useForm({
    initial: {reason: ''},
    schema: reasonInput,
    onSubmit: async ({reason}) => reason,
    onDone(reason) {
      onClose();
      onReason(reason);
    },
  });
  return (
    <FormSheet title="Why was the tag typed?" form={form} submitLabel="Continue" onClose={onClose}>
      <AppText quiet centred>
        This plant asks for a scan. Your reason shows on the order.
      </AppText>
      <ChipCloud>
        {COMMON_REASONS.map(reason => (
          <Chip key={reason} label={reason} onPress={() => form.submitWith({reason})} />
        ))}
      </ChipCloud>
      <FormText form={form} name="reason" label="Reason" required />
    </FormSheet>
  );
}
