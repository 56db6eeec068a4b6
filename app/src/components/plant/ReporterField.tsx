import type {Actor} from '@mmt/domain';
import type {ReactElement} from 'react';
import {Chip, ChipStrip} from '@/components/ui/Chips';
import {Column} from '@/components/ui/Flex';
import {useRecent} from '@/data/draftHooks';
import {useMe} from '@/data/sessionHooks';
import {FormText} from './FormFields';
import type {Form} from './useForm';

/** The account does not say who is using it. */
export const asksForName = ({shared, guest}: Actor): boolean => Boolean(shared || guest);

export const missingName = (name: string): string | undefined =>
  name.trim() ? undefined : 'Enter your name, so that maintenance knows whom to ask.';

export function ReporterField({form}: {form: Form<{reporterName: string}>}): ReactElement {
  const {shared} = useMe();
  const [recent] = useRecent('recentNames');
  return (
    <Column gap="xs">
      <FormText
        form={form}
        name="reporterName"
        label={shared ? 'Who is reporting?' : 'Your name'}
        required
        autoComplete={shared ? 'off' : 'name'}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={undefined}
      />
      {shared && recent.length > 0 && (
        <ChipStrip>
          {recent.map(name => (
            <Chip
              key={name}
              label={name}
              checked={name === form.values.reporterName.trim()}
              onPress={() => form.set('reporterName', name)}
            />
          ))}
        </ChipStrip>
      )}
    </Column>
  );
}
