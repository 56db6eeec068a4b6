import {CATEGORIES, type Category, LIMITS} from '@mmt/domain';
import type {ReactElement} from 'react';
import {choicesOf} from '../../format/words';
import {colors} from '../../theme/tokens';
import {Chip, ChipStrip} from '../ui/Chips';
import {Column} from '../ui/Flex';
import {Toggle} from '../ui/Toggles';
import {FormPicker, FormText} from './FormFields';
import type {Form} from './useForm';

export interface RequestText {
  title: string;
  description: string;
  category: Category;
  machineDown: boolean;
}

type Part = {form: Form<RequestText>};

const SYMPTOMS: [title: string, category: Category][] = [
  ['Won’t start', 'electrical'],
  ['Unusual noise', 'mechanical'],
  ['Leaking', 'hydraulic'],
  ['Jammed', 'mechanical'],
  ['Overheating', 'other'],
  ['Vibration', 'mechanical'],
  ['Error on display', 'electrical'],
  ['Low pressure', 'hydraulic'],
];

/** A symptom takes the place of another, and is added to words that the person typed. */
function withSymptom(values: RequestText, title: string, category: Category): Partial<RequestText> {
  const typed = values.title.trim();
  const own = typed !== '' && !SYMPTOMS.some(([symptom]) => symptom === typed);
  return own ? {title: `${typed}, ${title.toLowerCase()}`} : {title, category};
}

/** What is wrong and how badly. */
export function ProblemFields({form}: Part): ReactElement {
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
        {SYMPTOMS.map(([title, category]) => (
          <Chip
            key={title}
            label={title}
            onPress={() => form.setMany(withSymptom(form.values, title, category))}
          />
        ))}
      </ChipStrip>
      <Toggle
        label="Machine is down"
        hint="It can’t run until this is fixed."
        color={colors.error}
        value={form.values.machineDown}
        onChange={down => form.set('machineDown', down)}
      />
    </Column>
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
