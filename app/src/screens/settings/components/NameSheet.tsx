import {selfPatch} from '@mmt/domain';
import type {ReactElement} from 'react';
import {changeSelf} from '../../../api/account/profileCalls';
import {FormText} from '../../../components/plant/FormFields';
import {FormSheet} from '../../../components/plant/FormFrames';
import {useForm} from '../../../components/plant/useForm';
import {useMe, useWorkspace} from '../../../data/workspaceHooks';

export function NameSheet({onClose}: {onClose(): void}): ReactElement {
  const {http, mirror} = useWorkspace();
  const form = useForm({
    initial: {name: useMe().name},
    schema: selfPatch,
    async onSubmit(patch) {
      mirror.takeProfile(await changeSelf(http, patch));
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
