import {isOnShift, rolesFor, type UserRecord, userPatch, wayInOf} from '@mmt/domain';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {ConfirmAction} from '@/components/plant/ConfirmAction';
import {FormText} from '@/components/plant/FormFields';
import {FormSheet} from '@/components/plant/FormFrames';
import {useForm} from '@/components/plant/useForm';
import {Banner} from '@/components/ui/Banner';
import {Button} from '@/components/ui/Buttons';
import {Row} from '@/components/ui/Flex';
import {showToast} from '@/components/ui/toasts';
import {QrCode} from '@/components/ui/icons';
import {useDraft} from '@/data/draftHooks';
import {useOverview} from '@/data/overviewHooks';
import {useMe} from '@/data/sessionHooks';
import {useNow} from '@/data/useNow';
import {useChangeUser, useSignOutUser} from '@/data/userHooks';
import {fieldText} from '@/format/numbers';
import {counted} from '@/format/words';
import {RoleFields, withRate} from './RoleFields';

/** `member` is as they were when the sheet opened. */
export function UserSheet({member, onClose}: {member: UserRecord; onClose(): void}): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const changeUser = useChangeUser();
  const signOutUser = useSignOutUser();
  const {id, name, role, active, email} = member;
  const load = useOverview()?.load[id] ?? 0;
  const onShift = isOnShift(member, useNow());
  const [asking, setAsking] = useState<'deactivate' | 'signOut'>();
  const who = me.id === id ? 'You' : 'They';

  function finish(title: string): void {
    onClose();
    showToast({tone: 'success', title, message: name});
  }

  const form = useForm({
    initial: {name, role, hourlyRate: fieldText(member.hourlyRate), active, onShift},
    schema: userPatch,
    toInput: withRate,
    draft: useDraft(`user:${id}`),
    async onSubmit(_input, {changes}) {
      const saved = await changeUser({id, ...changes});
      showToast({
        tone: 'success',
        title: changes.active ? 'Reactivated' : 'User saved',
        message: saved.name,
      });
    },
    onDone: onClose,
    failedTitle: `${name} was not saved`,
  });

  if (asking === 'deactivate') {
    const flagged = load > 0 ? ` ${counted(load, 'active order')} will need reassigning.` : '';
    return (
      <ConfirmAction
        title={`Deactivate ${name}?`}
        message={`${who} lose access at once, and stay visible in the history.${flagged}`}
        label="Deactivate"
        call={() => changeUser({id, active: false})}
        onDone={() => finish('Deactivated')}
        onClose={() => setAsking(undefined)}
      />
    );
  }
  if (asking === 'signOut') {
    return (
      <ConfirmAction
        title={`Sign ${name} out everywhere?`}
        message={`Every device loses access at once, a lost one too. ${who} get back in with a new ${email ? 'e-mail' : 'QR'} code.`}
        label="Sign out"
        call={() => signOutUser(id)}
        onDone={() => finish('Signed out everywhere')}
        onClose={() => setAsking(undefined)}
      />
    );
  }
  return (
    <FormSheet title="Edit user" form={form} submitLabel="Save user" onClose={onClose}>
      <FormText required form={form} name="name" label="Name" hint={wayInOf(member)} />
      {!member.shared && <RoleFields form={form} roles={rolesFor(member)} />}
      {me.id === id && form.values.role !== 'manager' && (
        <Banner
          tone="amber"
          title="You are changing your own role"
          message="Only another manager can make you a manager again."
        />
      )}
      {active && !email && (
        <Button
          look="tinted"
          icon={QrCode}
          label="Show sign-in code"
          onPress={() => {
            onClose();
            navigation.navigate('SignInLink', {id});
          }}
        />
      )}
      {active && role === 'technician' && me.settings.techniciansTakeWork && (
        <Button
          look="tinted"
          label={onShift ? 'End shift' : 'Start shift'}
          onPress={() => form.submitWith({onShift: !onShift})}
        />
      )}
      {active ? (
        <Row wrap>
          <Button
            grow
            look="caution"
            label="Sign out everywhere"
            onPress={() => setAsking('signOut')}
          />
          <Button grow look="caution" label="Deactivate" onPress={() => setAsking('deactivate')} />
        </Row>
      ) : (
        <Button look="tinted" label="Reactivate" onPress={() => form.submitWith({active: true})} />
      )}
    </FormSheet>
  );
}
