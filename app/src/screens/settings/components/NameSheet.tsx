import {profilePatch} from '@mmt/domain';
import type {ReactElement} from 'react';
import {changeSelf} from '@/api/account/profileCalls';
import {FormText} from '@/components/plant/FormFields';
import {FormSheet} from '@/components/plant/FormFrames';
import {useForm} from '@/components/plant/useForm';
import {useMe, useUserSession} from '@/data/sessionHooks';

export function NameSheet({onClose}: {onClose(): void}): ReactElement {
  const {client, cacheSync} = useUserSession();
  const form = useForm({
    initial: {name: useMe().name},
    schema: profilePatch,
    async onSubmit(patch) {
      cacheSync.takeProfile(await changeSelf(client, patch));
      onClose();
    },
  });
  return (
    <FormSheet title="Your profile" form={form} submitLabel="Save name" onClose={onClose}>
      <FormText
        required
        autoFocus
        form={form}
        name="name"
        label="Name"
        hint="Others see it on work orders."
        autoComplete="name"
      />
    </FormSheet>
  );
}
