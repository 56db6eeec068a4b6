import {type Role, rolesFor, userInput} from '@mmt/domain';
import type {ReactElement} from 'react';
import {FormText} from '@/components/plant/FormFields';
import {FormPage} from '@/components/plant/FormFrames';
import type {PushedProps} from '@/components/plant/routing';
import {useForm} from '@/components/plant/useForm';
import {GlassPanel} from '@/components/ui/Glass';
import {Toggle} from '@/components/ui/Toggles';
import {useDraft} from '@/data/draftHooks';
import {useAddUser} from '@/data/userHooks';
import {RoleFields, withRate} from './components/RoleFields';

export function AddUserScreen({navigation}: PushedProps<'AddUser'>): ReactElement {
  const addUser = useAddUser();
  const form = useForm({
    initial: {name: '', shared: false, role: 'requester' as Role, hourlyRate: ''},
    schema: userInput,
    toInput: values => withRate(values.shared ? {...values, role: 'requester'} : values),
    draft: useDraft('user:new'),
    onSubmit: input => addUser(input),
    onDone: ({id}) => navigation.replace('SignInLink', {id}),
    failedTitle: 'The user was not added',
  });
  const {shared} = form.values;
  return (
    <FormPage
      needsConnection
      title="Add without e-mail"
      form={form}
      submitLabel="Add and show QR code"
    >
      <GlassPanel>
        <FormText
          required
          form={form}
          name="name"
          label="Name"
          hint={
            shared ? 'Such as “Line 2 tablet”.' : 'They sign in by scanning a QR code from you.'
          }
          autoCapitalize="words"
        />
        <Toggle
          label="Shared tablet"
          hint="A whole line uses it. It asks who is reporting."
          value={shared}
          onChange={on => form.set('shared', on)}
        />
        {!shared && <RoleFields form={form} roles={rolesFor({email: null, shared})} />}
      </GlassPanel>
    </FormPage>
  );
}
