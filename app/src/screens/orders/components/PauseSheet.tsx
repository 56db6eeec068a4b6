import type {ReactElement} from 'react';
import {noteInput, QuickNotes} from '@/components/plant/entries/NoteSheet';
import {FormText} from '@/components/plant/FormFields';
import {FormSheet} from '@/components/plant/FormFrames';
import {useForm} from '@/components/plant/useForm';
import {useMe} from '@/data/sessionHooks';
import type {OrderActions} from '@/screens/orders/useOrderActions';

const HOLD_REASONS = ['Waiting for parts', 'Waiting for access'];

const WORDS = {
  hold: {title: 'Why is it on hold?', submitLabel: 'Put on hold', field: {label: 'Reason'}},
  handover: {
    title: 'Hand over this job',
    submitLabel: 'Hand it over',
    field: {
      label: 'What should the next person know?',
      hint: 'It goes on hold, and the other technicians can take it.',
    },
  },
};

interface PauseSheetProps {
  action: keyof typeof WORDS;
  actions: OrderActions;
}

/** Asks for the note of a Hold or a Hand over. */
export function PauseSheet({action, actions}: PauseSheetProps): ReactElement {
  const {techniciansTakeWork} = useMe().settings;
  const {field, ...sheet} = WORDS[action];
  const form = useForm({
    initial: {note: ''},
    schema: noteInput(),
    onSubmit: ({note}) => actions.perform(action, note),
    onDone: actions.dismiss,
  });
  // Where work can be handed over, a hold for that reason would reach no one.
  const reasons = techniciansTakeWork ? HOLD_REASONS : [...HOLD_REASONS, 'Shift handover'];
  return (
    <FormSheet {...sheet} form={form} onClose={actions.dismiss}>
      {action === 'hold' && <QuickNotes form={form} notes={reasons} />}
      <FormText form={form} name="note" required multiline {...field} />
    </FormSheet>
  );
}
