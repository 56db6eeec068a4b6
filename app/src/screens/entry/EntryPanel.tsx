import type {ReactElement, ReactNode} from 'react';
import {FormProblem} from '@/components/plant/FormFields';
import type {Form} from '@/components/plant/useForm';
import {Button} from '@/components/ui/Buttons';
import {GlassPanel} from '@/components/ui/Glass';

interface EntryPanelProps {
  form: Pick<Form<unknown>, 'problem' | 'busy' | 'submit'>;
  submitLabel: string;
  children: ReactNode;
}

export function EntryPanel({form, submitLabel, children}: EntryPanelProps): ReactElement {
  return (
    <GlassPanel gap="lg">
      {children}
      <FormProblem form={form} />
      <Button
        large
        label={form.problem ? 'Retry' : submitLabel}
        busy={form.busy}
        onPress={form.submit}
      />
    </GlassPanel>
  );
}
