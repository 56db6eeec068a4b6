import {CATEGORIES, LIMITS} from '@mmt/domain';
import type {ReactElement} from 'react';
import type {RequestDraft} from '@/data/requestDrafts';
import {choicesOf} from '@/format/words';
import {colors} from '@/theme/tokens';
import {Chip, ChipStrip} from '@/components/ui/Chips';
import {Column} from '@/components/ui/Flex';
import {Toggle, type ToggleProps} from '@/components/ui/Toggles';
import {FormPicker, FormText} from './FormFields';
import {namesSymptom, SYMPTOMS, toggleSymptom} from './symptoms';
import type {Form} from './useForm';

type Part = {form: Form<Pick<RequestDraft, 'title' | 'description' | 'category' | 'machineDown'>>};

export function TitleField({form}: Part): ReactElement {
  return (
    <Column gap="xs">
      <FormText
        form={form}
        name="title"
        label="Title"
        required
        placeholder="What is wrong?"
        onSubmitEditing={undefined}
      />
      <ChipStrip>
        {[...SYMPTOMS.keys()].map(symptom => (
          <Chip
            key={symptom}
            label={symptom}
            checked={namesSymptom(form.values.title, symptom)}
            onPress={() => form.setMany(toggleSymptom(form.values, symptom))}
          />
        ))}
      </ChipStrip>
    </Column>
  );
}

export function MachineDownField({form, ...toggle}: Part & Partial<ToggleProps>): ReactElement {
  return (
    <Toggle
      label="Machine is down"
      hint="It can’t run until this is fixed."
      color={colors.error}
      value={form.values.machineDown}
      onChange={down => form.set('machineDown', down)}
      {...toggle}
    />
  );
}

export function DetailFields({form}: Part): ReactElement {
  const left = LIMITS.longText - form.values.description.length;
  return (
    <>
      <FormPicker form={form} name="category" label="Category" choices={choicesOf(CATEGORIES)} />
      <FormText
        form={form}
        name="description"
        label="Description"
        multiline
        placeholder="Anything that helps the technician"
        hint={
          left < 200 ? `${Math.abs(left)} characters ${left < 0 ? 'too many' : 'left'}` : undefined
        }
      />
    </>
  );
}
