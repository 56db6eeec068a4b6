import {profilePatch} from '@mmt/domain';
import type {ReactElement} from 'react';
import {FormText} from '@/components/plant/FormFields';
import {FormSheet} from '@/components/plant/FormFrames';
import {useForm} from '@/components/plant/useForm';
import {useChangeProfile} from '@/data/accountHooks';
import {useDraft} from '@/data/draftHooks';
import {useMe} from '@/data/sessionHooks';

export function NameSheet({onClose}: {onClose(): void}): ReactElement {
  const changeProfile = useChangeProfile();
  const form = useForm({
    initial: {name: useMe().name},
    schema: profilePatch,
    draft: useDraft('profile'),
    onSubmit: (_input, {changes}) => changeProfile(changes),
    onDone: onClose,
    failedTitle: 'Your name was not saved',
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
