import {type UserRecord, type UserPatch, userPatch} from '@mmt/domain';
import {type ReactElement, useState} from 'react';
import {updateUser} from '@/api/users/userCalls';
import {ConfirmAction} from '@/components/plant/ConfirmAction';
import {FormText} from '@/components/plant/FormFields';
import {FormSheet} from '@/components/plant/FormFrames';
import {useForm} from '@/components/plant/useForm';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {showToast} from '@/components/ui/toasts';
import {useOverview} from '@/data/directoryHooks';
import {useMe, useUserSession} from '@/data/sessionHooks';
import {fieldText} from '@/format/numbers';
import {counted} from '@/format/words';
import {changedFields} from '@/screens/orders/changedFields';
import {RoleFields, withRate} from './RoleFields';

/** `member` is as they were when the sheet opened, so that only what is touched is sent. */
export function UserSheet({member, onClose}: {member: UserRecord; onClose(): void}): ReactElement {
  const {client, cacheSync} = useUserSession();
  const myself = useMe().id === member.id;
  const load = useOverview()?.load[member.id] ?? 0;
  const [deactivating, setDeactivating] = useState(false);

  async function save(patch: UserPatch, title: string): Promise<void> {
    const {name} = await updateUser(client, member.id, patch);
    await cacheSync.refreshQuietly(myself ? 'profile' : 'people', 'overview');
    onClose();
    showToast({tone: 'success', title, message: name});
  }

  const {name, role, active} = member;
  const form = useForm({
    initial: {name, role, hourlyRate: fieldText(member.hourlyRate), active},
    schema: userPatch,
    toInput: withRate,
    onSubmit: input =>
      save(changedFields(input, member), input.active === active ? 'User saved' : 'Reactivated'),
  });

  const flagged = load > 0 ? ` ${counted(load, 'active order')} will need reassigning.` : '';
  if (deactivating) {
    return (
      <ConfirmAction
        title={`Deactivate ${name}?`}
        message={`${myself ? 'You' : 'They'} lose access at once, and stay visible in the history.${flagged}`}
        label="Deactivate"
        call={() => save({active: false}, 'Deactivated')}
        onClose={() => setDeactivating(false)}
      />
    );
  }
  return (
    <FormSheet title="Edit user" form={form} submitLabel="Save user" onClose={onClose}>
      <FormText required form={form} name="name" label="Name" hint={member.email ?? undefined} />
      <RoleFields form={form} />
      {myself && form.values.role !== 'manager' && (
        <Banner
          tone="amber"
          title="You are changing your own role"
          message="Only another manager can make you a manager again."
        />
      )}
      {active ? (
        <Button look="caution" label="Deactivate" onPress={() => setDeactivating(true)} />
      ) : (
        <Button look="tinted" label="Reactivate" onPress={() => form.submitWith({active: true})} />
      )}
    </FormSheet>
  );
}
