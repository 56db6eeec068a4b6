import {warningInput} from '@mmt/domain';
import {type ReactElement, useRef} from 'react';
import {noteInput, submitNote} from '@/components/plant/entries/NoteSheet';
import {FormText} from '@/components/plant/FormFields';
import {FormSheet} from '@/components/plant/FormFrames';
import {NO_LOCK} from '@/components/plant/machine/MachineWarning';
import {useForm} from '@/components/plant/useForm';
import {QuickAnswers} from '@/components/ui/QuickAnswers';
import {Toggle} from '@/components/ui/Toggles';
import {useWarning} from '@/data/assetHooks';
import {useMe} from '@/data/sessionHooks';
import type {OrderActions} from '@/screens/orders/useOrderActions';

const pauseInput = noteInput().extend({warning: warningInput.shape.text.optional()});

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
  assetId: string;
}

/** Asks for the note of a Hold or a Hand over, and offers to warn of the state that the machine is left in. */
export function PauseSheet({action, actions, assetId}: PauseSheetProps): ReactElement {
  const {techniciansTakeWork} = useMe().settings;
  const {field, ...sheet} = WORDS[action];
  const {warning, set} = useWarning(assetId);
  const seen = useRef(warning);
  const form = useForm({
    initial: {note: '', warns: false, warning: warning?.text ?? ''},
    schema: pauseInput,
    toInput: values => ({...values, warning: values.warns ? values.warning : undefined}),
    async onSubmit(input) {
      // The warning is true even if the order has moved on, so it goes first.
      if (input.warning && input.warning !== warning?.text) {
        const replaced = seen.current;
        // Whoever is told of a newer warning can then replace it.
        seen.current = warning;
        await set(input.warning, replaced);
      }
      await actions.perform(action, input.note);
    },
    onDone: actions.dismiss,
  });
  // Where work can be handed over, a hold for that reason would reach no one.
  const reasons = techniciansTakeWork ? HOLD_REASONS : [...HOLD_REASONS, 'Shift handover'];
  return (
    <FormSheet {...sheet} form={form} onClose={actions.dismiss}>
      {action === 'hold' && (
        <QuickAnswers answers={reasons} onChoose={note => submitNote(form, note)} />
      )}
      <FormText form={form} name="note" required multiline {...field} />
      <Toggle
        label={warning ? 'Change the machine’s warning' : 'Put a warning on the machine'}
        hint={warning?.text ?? 'Everyone who scans or reports it will read it.'}
        value={form.values.warns}
        onChange={warns => form.set('warns', warns)}
      />
      {form.values.warns && (
        <FormText
          form={form}
          name="warning"
          label="Warning"
          required
          multiline
          placeholder="Guards are off. Do not start."
          hint={NO_LOCK}
        />
      )}
    </FormSheet>
  );
}
