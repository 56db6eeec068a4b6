import {type Profile, profilePatch} from '@mmt/domain';
import type {ReactElement} from 'react';
import {changeSelf} from '@/api/account/profileCalls';
import {FormText} from '@/components/plant/FormFields';
import {useForm} from '@/components/plant/useForm';
import {Button} from '@/components/ui/Buttons';
import {useSignedIn} from '@/data/sessionHooks';
import {EntryFrame} from './EntryFrame';
import {EntryPanel} from './EntryPanel';

export function NameScreen({profile: {organization, user}}: {profile: Profile}): ReactElement {
  const {session, signOut} = useSignedIn();
  const form = useForm({
    initial: {name: ''},
    schema: profilePatch,
    onSubmit: async input => session.cacheSync.takeProfile(await changeSelf(session.client, input)),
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
