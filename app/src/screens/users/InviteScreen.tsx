import {inviteInput, type Role} from '@mmt/domain';
import {type ReactElement, useRef} from 'react';
import {sendInvite} from '@/api/users/userCalls';
import {isKeptRefusal} from '@/api/RecordWriter';
import {FormText} from '@/components/plant/FormFields';
import {FormPage} from '@/components/plant/FormFrames';
import type {PushedProps} from '@/components/plant/routing';
import {useForm} from '@/components/plant/useForm';
import {GlassPanel} from '@/components/ui/Glass';
import {showToast} from '@/components/ui/toasts';
import {useUserSession} from '@/data/sessionHooks';
import {newId} from '@/device/ids';
import {RoleFields, withRate} from './components/RoleFields';

export function InviteScreen({navigation}: PushedProps<'Invite'>): ReactElement {
  const {client, cacheSync} = useUserSession();
  const lastTry = useRef({sent: '', key: ''});
  const form = useForm({
    initial: {email: '', role: 'technician' as Role, hourlyRate: ''},
    schema: inviteInput,
    toInput: withRate,
    async onSubmit(input) {
      // The same invite keeps its key, so a retry sends no second mail.
      const sent = JSON.stringify(input);
      if (sent !== lastTry.current.sent) {
        lastTry.current = {sent, key: newId()};
      }
      const {email} = await sendInvite(client, input, lastTry.current.key).catch(error => {
        if (isKeptRefusal(error)) {
          lastTry.current.sent = '';
        }
        throw error;
      });
      void cacheSync.refreshQuietly('people');
      navigation.goBack();
      showToast({
        tone: 'success',
        title: 'Invited',
        message: `${email} can now sign in at ${client.address}`,
      });
    },
  });
  return (
    <FormPage needsConnection title="Invite someone" form={form} submitLabel="Send invite">
      <GlassPanel>
        <FormText
          required
          form={form}
          name="email"
          label="E-mail"
          hint="They join by signing in with this address."
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <RoleFields form={form} />
      </GlassPanel>
    </FormPage>
  );
}
