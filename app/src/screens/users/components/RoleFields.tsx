import {type Role, ROLES} from '@mmt/domain';
import type {ReactElement} from 'react';
import {FormNumber, FormPicker} from '@/components/plant/FormFields';
import type {Form} from '@/components/plant/useForm';
import {useOrganization} from '@/data/sessionHooks';
import {typedValue} from '@/format/numbers';
import {choicesOf} from '@/format/words';

export interface RoleValues {
  role: Role;
  hourlyRate: string;
}

const DUTIES: Record<Role, string> = {
  requester: 'Reports problems and follows their own requests.',
  technician: 'Does the jobs assigned to them, and logs time and parts.',
  manager: 'Sees and assigns all work, and manages the plant and its users.',
};

/** A technician needs a rate, a manager may have one, and a requester is not asked. */
export const withRate = <Values extends RoleValues>(values: Values): object => ({
  ...values,
  hourlyRate: {
    requester: undefined,
    technician: typedValue(values.hourlyRate) ?? NaN,
    manager: typedValue(values.hourlyRate) ?? 0,
  }[values.role],
});

export function RoleFields<Values extends RoleValues>(props: {
  form: Form<Values>;
  roles?: Role[];
}): ReactElement {
  const form = props.form as unknown as Form<RoleValues>;
  const {currency} = useOrganization();
  const {role} = form.values;
  return (
    <>
      <FormPicker
        form={form}
        name="role"
        label="Role"
        choices={choicesOf(props.roles ?? ROLES)}
        hint={DUTIES[role]}
      />
      {role !== 'requester' && (
        <FormNumber
          form={form}
          name="hourlyRate"
          label="Hourly rate"
          required={role === 'technician'}
          hint={`In ${currency}. It prices the time that they log from now on.`}
        />
      )}
    </>
  );
}
