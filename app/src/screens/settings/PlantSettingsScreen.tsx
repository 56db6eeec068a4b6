import {MOST_REMINDERS, organizationPatch} from '@mmt/domain';
import type {ReactElement} from 'react';
import {FormNumber, FormText} from '@/components/plant/FormFields';
import {FormPage} from '@/components/plant/FormFrames';
import type {PushedProps} from '@/components/plant/routing';
import {useForm} from '@/components/plant/useForm';
import {GlassPanel} from '@/components/ui/Glass';
import {Toggle} from '@/components/ui/Toggles';
import {useChangeOrganization} from '@/data/accountHooks';
import {useDraft} from '@/data/draftHooks';
import {useOrganization} from '@/data/sessionHooks';
import {fieldText, typedValue} from '@/format/numbers';
import {AnswerFields} from './components/AnswerFields';

const SWITCHES = [
  {
    name: 'requireScan',
    label: 'Require a scan to start',
    hint: 'A typed tag counts only with a reason, such as a missing label.',
  },
  {
    name: 'requireChecklist',
    label: 'Require the checklist to resolve',
    hint: 'Each item is ticked, or skipped with a reason.',
  },
  {
    name: 'requestersSeeCosts',
    label: 'Requesters see costs',
    hint: 'That includes the hourly rates of the technicians on their orders.',
  },
] as const;

export function PlantSettingsScreen({navigation}: PushedProps<'PlantSettings'>): ReactElement {
  const {id: _id, currency: _currency, createdAt: _createdAt, ...settings} = useOrganization();
  const changeOrganization = useChangeOrganization();
  const form = useForm({
    initial: {
      ...settings,
      phone: settings.phone ?? '',
      remindAfterMinutes: fieldText(settings.remindAfterMinutes),
    },
    schema: organizationPatch,
    toInput: values => ({
      ...values,
      remindAfterMinutes: typedValue(values.remindAfterMinutes) ?? NaN,
    }),
    draft: useDraft('plantSettings'),
    onSubmit: (_input, {changes}) => changeOrganization(changes),
    onDone: navigation.goBack,
    savedTitle: 'Settings saved',
    failedTitle: 'The plant’s settings were not saved',
  });
  return (
    <FormPage needsConnection title="Plant settings" form={form} submitLabel="Save settings">
      <GlassPanel>
        <FormText required form={form} name="name" label="Organization name" />
        <FormText
          required
          form={form}
          name="timeZone"
          label="Time zone"
          hint="Such as America/Chicago. Reports count their days and months by it."
          verbatim
        />
      </GlassPanel>
      <GlassPanel>
        <AnswerFields form={form} />
        <FormNumber
          whole
          required
          form={form}
          name="remindAfterMinutes"
          label="Minutes between reminders"
          hint={`An unanswered call is repeated up to ${MOST_REMINDERS} times. Enter 0 for no reminders.`}
        />
      </GlassPanel>
      <GlassPanel>
        {SWITCHES.map(({name, ...words}) => (
          <Toggle
            key={name}
            {...words}
            value={form.values[name]}
            onChange={on => form.set(name, on)}
          />
        ))}
      </GlassPanel>
    </FormPage>
  );
}
