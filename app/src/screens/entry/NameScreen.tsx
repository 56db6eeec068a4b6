import {type Profile, profilePatch} from '@mmt/domain';
import type {ReactElement} from 'react';
import {FormText} from '@/components/plant/FormFields';
import {useForm} from '@/components/plant/useForm';
import {Button} from '@/components/ui/Buttons';
import {useChangeProfile} from '@/data/accountHooks';
import {useSignOut} from '@/data/sessionHooks';
import {EntryFrame} from './EntryFrame';
import {EntryPanel} from './EntryPanel';

export function NameScreen({profile: {organization, user}}: {profile: Profile}): ReactElement {
  const changeProfile = useChangeProfile();
  const signOut = useSignOut();
  const form = useForm({
    initial: {name: ''},
    schema: profilePatch,
    onSubmit: input => changeProfile(input),
  });
  const joined = organization ? `You have joined ${organization.name} as a ${user.role}. ` : '';
  return (
    <EntryFrame
      title="Welcome"
      message={`${joined}Your name appears on the requests and jobs that you work on.`}
    >
      <EntryPanel form={form} submitLabel="Continue">
        <FormText
          form={form}
          name="name"
          label="Your name"
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
        />
      </EntryPanel>
      <Button look="link" label="Sign out" onPress={signOut} />
    </EntryFrame>
  );
}
