import type {ReactElement} from 'react';
import {FormText} from '@/components/plant/FormFields';
import type {Form} from '@/components/plant/useForm';
import {Segments} from '@/components/ui/Toggles';

export interface AnswerValues {
  techniciansTakeWork: boolean;
  phone: string;
}

const CHOICES = [
  {value: 'managers', label: 'A manager'},
  {value: 'technicians', label: 'Technicians on shift'},
] as const;

/** Who answers a breakdown, and whom to ring when no one does. */
export function AnswerFields({form}: {form: Form<AnswerValues>}): ReactElement {
  const {techniciansTakeWork} = form.values;
  return (
    <>
      <Segments
        label="A breakdown goes to"
        choices={CHOICES}
        value={techniciansTakeWork ? 'technicians' : 'managers'}
        onChange={who => form.set('techniciansTakeWork', who === 'technicians')}
        hint={
          techniciansTakeWork
            ? 'They are called as well as managers. They see every open request and past fixes, take jobs, and hand them to the next shift.'
            : 'Managers are called and assign each job. Technicians see only their own.'
        }
      />
      <FormText
        form={form}
        name="phone"
        label="Phone number"
        inputMode="tel"
        hint="Whoever reports a breakdown can ring it while no one has answered."
      />
    </>
  );
}
